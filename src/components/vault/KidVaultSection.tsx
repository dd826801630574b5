import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { Kid } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import { describeUnassignedMoney } from '../../../domain/vault/vaultText';
import { useBudget } from '../../hooks/vault/useBudget';
import { useGoals } from '../../hooks/vault/useGoals';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { KidSavingsSection } from '../savings/KidSavingsSection';
import { Section } from '../Section';
import { BudgetPanel } from './BudgetPanel';
import { GoalList } from './GoalList';
import { GoalSheet } from './GoalSheet';
import { VaultMoveButtons } from './VaultMoveButtons';

/** A parent's view of a kid's vault, goals and budget. */
export function KidVaultSection({ kid }: { kid: Kid }): ReactElement {
  const [isAddingGoal, setIsAddingGoal] = useState(false);
  const { data: goals = [] } = useGoals(kid.id);
  const { data: budget } = useBudget(kid.id);
  return (
    <>
      <Section title="Vault" action={{ label: 'New goal', onPress: () => setIsAddingGoal(true) }}>
        <Panel>
          <ListRow
            icon="savings"
            tone="saving"
            title="Saved so far"
            subtitle={describeUnassignedMoney(kid.vaultCents, goals)}
            value={formatCents(kid.vaultCents)}
            footer={
              <View className="flex-row flex-wrap gap-2">
                <VaultMoveButtons kid={kid} goals={goals} size="compact" variant="secondary" />
              </View>
            }
          />
        </Panel>
        <GoalList kid={kid} />
      </Section>
      <KidSavingsSection kid={kid} />
      {budget && (
        <Section title={`${kid.firstName}'s own budget`}>
          <BudgetPanel budget={budget} />
        </Section>
      )}
      {isAddingGoal && <GoalSheet kidId={kid.id} onClose={() => setIsAddingGoal(false)} />}
    </>
  );
}
