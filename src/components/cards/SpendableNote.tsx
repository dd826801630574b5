import type { ReactElement } from 'react';
import { getTightestSpendingCap } from '../../../domain/cards/decision';
import type { DeclineReason } from '../../../domain/cards/decline';
import type { Kid } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import { useSpendingState } from '../../hooks/cards/useSpendingState';
import { BalanceNote } from '../BalanceCardParts';

const SCOPE_LABELS: Partial<Record<DeclineReason, string>> = {
  per_purchase_limit: 'at a time',
  daily_limit: 'today',
  weekly_limit: 'this week',
};

/** A balance card note, shown only while a limit allows less than the spend balance. */
export function SpendableNote({ kid }: { kid: Kid }): ReactElement | null {
  const { data: spendingState } = useSpendingState(kid);
  if (!spendingState || kid.cardLocked) return null;

  const { reason, remainingCents } = getTightestSpendingCap(spendingState);
  if (remainingCents >= kid.spendCents) return null;
  return (
    <BalanceNote
      icon="speed"
      text={`You can spend ${formatCents(remainingCents)} ${SCOPE_LABELS[reason]}`}
    />
  );
}
