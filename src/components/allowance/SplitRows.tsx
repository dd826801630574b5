import type { ReactElement } from 'react';
import type { Allowance } from '../../../domain/allowance/allowance';
import { type Cents, formatCents, splitEarnings } from '../../../domain/money/cents';
import { DetailRow } from '../DetailRow';

interface SplitRowsProps {
  terms: Pick<Allowance, 'amountCents' | 'vaultPercent'>;
  givingCents: Cents;
}

export function SplitRows({ terms, givingCents }: SplitRowsProps): ReactElement {
  const { spendCents, vaultCents } = splitEarnings(terms.amountCents, terms.vaultPercent);
  return (
    <>
      <DetailRow label="To spend" value={formatCents(spendCents - givingCents)} />
      <DetailRow
        label={`To the vault (${terms.vaultPercent}%)`}
        value={formatCents(vaultCents)}
        tone="saving"
      />
      {givingCents > 0 && (
        <DetailRow label="To give" value={formatCents(givingCents)} tone="saving" />
      )}
    </>
  );
}
