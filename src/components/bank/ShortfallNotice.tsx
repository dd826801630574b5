import type { ReactElement } from 'react';
import { type Cents, formatCents, sumCents } from '../../../domain/money/cents';
import { usePendingLoads } from '../../hooks/bank/useTransfers';
import { Notice } from '../Notice';

/** Mentions pending loads, so that a parent does not cover one shortfall twice. */
export function ShortfallNotice({ shortfallCents }: { shortfallCents: Cents }): ReactElement {
  const pendingLoads = usePendingLoads().data ?? [];
  const pendingCents = sumCents(pendingLoads.map(({ amountCents }) => amountCents));
  const nextStep =
    pendingCents >= shortfallCents
      ? `${formatCents(pendingCents)} is already on its way, so you can also wait for that.`
      : 'Load the difference, then try again when it arrives.';

  return (
    <Notice
      tone="warning"
      title={`The family balance is ${formatCents(shortfallCents)} short`}
      message={`Nothing was paid. ${nextStep}`}
    />
  );
}
