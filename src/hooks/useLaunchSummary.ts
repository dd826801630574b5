import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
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
export function useLaunchSummary(): LaunchSummary | null | undefined {
  const { profileName } = useServices();
  const [summary, setSummary] = useState<LaunchSummary | null>();

  useEffect(() => {
    void readLaunchSummary(profileName).then(setSummary);
  }, [profileName]);

  return summary;
}
