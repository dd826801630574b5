import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { Kid } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import { getUnassignedCents, type Goal } from '../../../domain/vault/goal';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../Button';
import { CommandButton } from '../CommandButton';
import { GoalSheet } from './GoalSheet';
import { MoveOutSheet } from './MoveOutSheet';
import { SaveToGoalSheet } from './SaveToGoalSheet';

interface GoalActionsProps {
  kid: Kid;
  goal: Goal;
  goals: readonly Goal[];
}

export function GoalActions({ kid, goal, goals }: GoalActionsProps): ReactElement {
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<'save' | 'moveOut' | 'edit' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const hasSavings = goal.savedCents > 0;

  return (
    <View className="gap-2.5">
      {!goal.done && (
        <Button
          label="Add money"
          icon="add"
          requiresConnection
          onPress={() => setOpenSheet('save')}
        />
      )}
      <View className="flex-row gap-2.5">
        {hasSavings && (
          <Button
            label="Move out"
            variant={goal.done ? 'primary' : 'secondary'}
            className="flex-1"
            requiresConnection
            onPress={() => setOpenSheet('moveOut')}
          />
        )}
        <Button
          label="Edit goal"
          variant="secondary"
          className="flex-1"
          requiresConnection
          onPress={() => setOpenSheet('edit')}
        />
      </View>
      <CommandButton
        command="deleteGoal"
        input={{ kidId: kid.id, goalId: goal.id }}
        label="Delete goal"
        variant="danger"
        confirmation={{
          title: 'Delete this goal?',
          message: hasSavings
            ? `Its ${formatCents(goal.savedCents)} stays in the vault.`
            : undefined,
          confirmLabel: 'Delete',
          isDestructive: true,
        }}
        successMessage="Goal deleted"
        onSuccess={() => navigation.goBack()}
      />
      {openSheet === 'save' && (
        <SaveToGoalSheet
          kid={kid}
          goal={goal}
          unassignedCents={getUnassignedCents(kid.vaultCents, goals)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'moveOut' && (
        <MoveOutSheet kid={kid} goals={goals} initialGoalId={goal.id} onClose={closeSheet} />
      )}
      {openSheet === 'edit' && <GoalSheet kidId={kid.id} goal={goal} onClose={closeSheet} />}
    </View>
  );
}
