import { addHours, type Instant } from '../calendar/timeZones';
import type { Chore } from './chore';
import type { AutoApproval } from './settings';

/** Returns null when `chore` needs a parent: its reward is over the cap, or it was rejected before. */
export function getAutoApprovalInstant(
  { rewardCents, rejectReason }: Chore,
  autoApproval: AutoApproval | null,
  now: Instant,
): Instant | null {
  if (!autoApproval || rewardCents > autoApproval.maxRewardCents || rejectReason !== null)
    return null;
  return addHours(now, autoApproval.delayHours);
}
