import { formatInlineDay } from '../calendar/dayLabels';
import type { Day } from '../calendar/days';
import { formatCents, formatSignedCents } from '../money/cents';
import type { Transfer } from './transfer';

type TransferState = Pick<Transfer, 'direction' | 'status'>;

const TRANSFER_TITLES: Record<Transfer['direction'], string> = {
  in: 'Load from bank',
  out: 'Transfer to bank',
};

const STATUS_LABELS: Record<Transfer['status'], string> = {
  pending: 'Pending',
  settled: 'Arrived',
  failed: 'Failed',
  cancelled: 'Canceled',
  returned: 'Returned',
};

export function getTransferTitle({ direction, isAutomatic }: Transfer): string {
  return isAutomatic ? 'Automatic top-up' : TRANSFER_TITLES[direction];
}

export function getTransferStatusLabel({
  status,
  isCancelling,
}: Pick<Transfer, 'status' | 'isCancelling'>): string {
  return status === 'pending' && isCancelling ? 'Canceling' : STATUS_LABELS[status];
}

/** Describes a pending transfer: "arrives Tue, Jan 12", or "is running late" after `expectedAt`. */
export function describeArrival(expectedAt: Day, today: Day): string {
  return expectedAt < today ? 'is running late' : `arrives ${formatInlineDay(expectedAt, today)}`;
}

/** Signs the amount only while it counts in the family balance. */
export function formatTransferAmount({
  direction,
  status,
  amountCents,
}: TransferState & Pick<Transfer, 'amountCents'>): string {
  const isPosted = status === 'settled' || (status === 'pending' && direction === 'out');
  if (!isPosted) return formatCents(amountCents);
  return formatSignedCents(direction === 'in' ? amountCents : -amountCents);
}

/** Says what a failed or returned transfer did to the family balance. */
export function describeFailureEffect({ direction, status }: TransferState): string {
  if (direction === 'out') return 'The money is back in the family balance.';
  return status === 'returned'
    ? 'Your bank took the money back, so it is not in the family balance.'
    : 'No money was moved.';
}
