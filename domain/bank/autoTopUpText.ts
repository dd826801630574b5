import { formatCompactCents } from '../money/cents';
import type { AutoTopUp, PauseReason } from './autoTopUp';

export const TOP_UP_PAUSED_TITLE = 'Automatic top-up is paused';
export const RESUME_INSTRUCTIONS = 'The account owner can resume it in Settings.';

export const PAUSE_EXPLANATIONS: Record<PauseReason, string> = {
  load_failed: 'A load failed or was returned.',
  top_up_cancelled: 'A top-up was canceled.',
  withdrawal: 'It would have pulled back money that was sent to the bank.',
  account_unavailable: 'Its bank account was removed or needs to be linked again.',
};

/** "Off", "Paused" or "On · up to $200 a month". */
export function describeTopUpStatus(autoTopUp: AutoTopUp | null): string {
  if (autoTopUp === null) return 'Off';
  if (autoTopUp.pauseReason !== null) return 'Paused';
  return `On · up to ${formatCompactCents(autoTopUp.monthlyCapCents)} a month`;
}
