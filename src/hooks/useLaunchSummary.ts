import { useEffect, useState } from 'react';
import {
  getLaunchSummaryItem,
  getSessionItem,
  type LaunchSummary,
} from '../services/deviceStorage';

async function readLaunchSummary(profileName: string): Promise<LaunchSummary | null> {
  const session = await getSessionItem(profileName).read();
  return session && getLaunchSummaryItem(session.memberId).read();
}

/** Returns undefined while reading, and null when nothing is cached. */
export function useLaunchSummary(profileName: string): LaunchSummary | null | undefined {
  const [summary, setSummary] = useState<LaunchSummary | null>();

  useEffect(() => {
    void readLaunchSummary(profileName).then(setSummary);
  }, [profileName]);

  return summary;
}
