import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import { describeUnassignedMoney } from '../../../domain/vault/vaultText';
import { useNextPayout } from '../../hooks/savings/useSavings';
import { useGoals } from '../../hooks/vault/useGoals';
import { BalanceCard } from '../BalanceCard';
import { BalanceNote } from '../BalanceCardParts';
import { VaultMoveButtons } from './VaultMoveButtons';

export function VaultBalanceCard({ kid }: { kid: Kid }): ReactElement {
  const { data: goals = [] } = useGoals(kid.id);
  const note = describeUnassignedMoney(kid.vaultCents, goals);
  const earnedCents = useNextPayout(kid)?.totalCents ?? 0;
  return (
    <BalanceCard
      label="Saved so far"
      amount={formatCents(kid.vaultCents)}
      gradient="saving"
      notes={
        <>
          {note !== null && <BalanceNote text={note} />}
          {earnedCents > 0 && (
            <BalanceNote
              icon="trending-up"
              text={`On track to earn ${formatCents(earnedCents)} this month`}
            />
          )}
        </>
      }
    >
      <VaultMoveButtons kid={kid} goals={goals} />
    </BalanceCard>
  );
}
