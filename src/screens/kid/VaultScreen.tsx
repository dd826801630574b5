import { type ReactElement, useState } from 'react';
import { hasAnyIncentive } from '../../../domain/savings/plan';
import { LatestActivitySection } from '../../components/activity/LatestActivitySection';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { SavingsPlanPanel } from '../../components/savings/SavingsPlanPanel';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { BudgetSection } from '../../components/vault/BudgetSection';
import { GoalList } from '../../components/vault/GoalList';
import { GoalSheet } from '../../components/vault/GoalSheet';
import { VaultBalanceCard } from '../../components/vault/VaultBalanceCard';
import { useCurrentKid } from '../../hooks/useFamily';

export function VaultScreen(): ReactElement {
  const [isAddingGoal, setIsAddingGoal] = useState(false);
  const query = useCurrentKid();
  return (
    <Screen
      title="Vault"
      actions={
        <IconButton
          icon="add"
          label="New goal"
          requiresConnection
          onPress={() => setIsAddingGoal(true)}
        />
      }
    >
      <QueryView query={query}>
        {(kid) => (
          <>
            <VaultBalanceCard kid={kid} />
            <Section title="Goals">
              <GoalList kid={kid} />
            </Section>
            {hasAnyIncentive(kid.savings) && (
              <Section title="Savings boosts">
                <SavingsPlanPanel kid={kid} />
              </Section>
            )}
            <BudgetSection kid={kid} />
            <LatestActivitySection kidId={kid.id} filter="vault" />
            {isAddingGoal && <GoalSheet kidId={kid.id} onClose={() => setIsAddingGoal(false)} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
