import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { Kid } from '../../../domain/family/kid';
import { getUnassignedCents, type Goal } from '../../../domain/vault/goal';
import { Button } from '../Button';
import { GoalSheet } from './GoalSheet';
import { MoveOutSheet } from './MoveOutSheet';
import { SaveToGoalSheet } from './SaveToGoalSheet';

interface GoalActionsProps {
  kid: Kid;
  goal: Goal;
  goals: readonly Goal[];
}

export function GoalActions({ kid, goal, goals }: GoalActionsProps): ReactElement {
  const [activeSheet, setActiveSheet] = useState<'save' | 'moveOut' | 'edit' | null>(null);
  const closeSheet = (): void => setActiveSheet(null);
  const hasSavings = goal.savedCents > 0;

  return (
    <View className="gap-2.5">
      {!goal.done && (
        <Button
          label="Add money"
          icon="add"
          requiresConnection
          onPress={() => setActiveSheet('save')}
        />
      )}
      <View className="flex-row gap-2.5">
        {hasSavings && (
          <Button
            label="Move out"
            variant={goal.done && !goal.isGift ? 'primary' : 'secondary'}
            className="flex-1"
            requiresConnection
            onPress={() => setActiveSheet('moveOut')}
          />
        )}
        <Button
          label="Edit goal"
          variant="secondary"
          className="flex-1"
          requiresConnection
          onPress={() => setActiveSheet('edit')}
        />
      </View>
      {activeSheet === 'save' && (
        <SaveToGoalSheet
          kid={kid}
          goal={goal}
          unassignedCents={getUnassignedCents(kid.vaultCents, goals)}
          onClose={closeSheet}
        />
      )}
      {activeSheet === 'moveOut' && (
        <MoveOutSheet kid={kid} goals={goals} initialGoalId={goal.id} onClose={closeSheet} />
      )}
      {activeSheet === 'edit' && <GoalSheet kidId={kid.id} goal={goal} onClose={closeSheet} />}
    </View>
  );
}
