import type { ReactElement } from 'react';
import type { Allowance } from '../../../domain/allowance/allowance';
import { formatCents, splitEarnings } from '../../../domain/money/cents';
import { DetailRow } from '../DetailRow';

export function SplitRows({
  amountCents,
  vaultPercent,
}: Pick<Allowance, 'amountCents' | 'vaultPercent'>): ReactElement {
  const { spendCents, vaultCents } = splitEarnings(amountCents, vaultPercent);
  return (
    <>
      <DetailRow label="To spend" value={formatCents(spendCents)} />
      <DetailRow
        label={`To the vault (${vaultPercent}%)`}
        value={formatCents(vaultCents)}
        tone="saving"
      />
    </>
  );
}
