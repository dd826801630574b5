import { formatInlineDay } from '../calendar/dayLabels';
import type { Day } from '../calendar/days';
import type { CommandResult } from '../commands';
import { type Cents, formatCents } from '../money/cents';
import type { SpendingState } from './decision';
import { describeDecline, describeRemedy } from './declineText';

type CheckResult = CommandResult<'checkPurchase'>;
type DeclinedResult = Extract<CheckResult, { approved: false }>;

interface CheckText {
  headline: string;
  explanation: string;
  advice: string | null;
}

function describeApprovalDay(approvalDay: Day, exceedsBalance: boolean, today: Day): string {
  const condition = exceedsBalance ? 'if you save your allowance' : 'when your limit starts over';
  return `It would work ${formatInlineDay(approvalDay, today)}, ${condition}.`;
}

function describeAdvice(result: DeclinedResult, { kid, today }: SpendingState): string {
  const { approvalDay, decline, nextSteps } = result;
  const exceedsBalance = decline.attemptedCents > kid.spendCents;
  if (approvalDay) return describeApprovalDay(approvalDay, exceedsBalance, today);

  const needsPass = nextSteps.some(({ type }) => type === 'request_pass');
  if (!needsPass) return `${describeRemedy(decline, kid.vaultCents)}.`;
  return exceedsBalance
    ? 'You need more money, and a one-time pass from a parent.'
    : 'A parent can give you a one-time pass for it.';
}

/** Describes the `checkPurchase` result for `amountCents` to the kid. */
export function describeCheckResult(
  result: CheckResult,
  amountCents: Cents,
  state: SpendingState,
): CheckText {
  if (!result.approved) {
    return {
      headline: result.nextSteps.length > 0 ? 'Not yet' : "No, it won't work",
      explanation: `${describeDecline(result.decline)}.`,
      advice: describeAdvice(result, state),
    };
  }

  const { blockedMerchants } = state.limits;
  const caveats = [
    result.pass && 'It will use your one-time pass.',
    blockedMerchants.length > 0 && `Your card is still blocked at ${blockedMerchants.join(', ')}.`,
  ];
  return {
    headline: 'Yes, you can!',
    explanation: `You would have ${formatCents(state.kid.spendCents - amountCents)} left to spend.`,
    advice: caveats.filter(Boolean).join(' ') || null,
  };
}
