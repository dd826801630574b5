import type { ReactElement } from 'react';
import { formatCents } from '../../../domain/money/cents';
import type { Goal } from '../../../domain/vault/goal';
import { useCloseScreen } from '../../hooks/useAppNavigation';
import { CommandButton } from '../CommandButton';

export function DeleteGoalButton({ goal }: { goal: Goal }): ReactElement {
  const closeScreen = useCloseScreen();
  return (
    <CommandButton
      command="deleteGoal"
      input={{ kidId: goal.kidId, goalId: goal.id }}
      label="Delete goal"
      variant="danger"
      confirmation={{
        title: 'Delete this goal?',
        message:
          goal.savedCents > 0
            ? `Its ${formatCents(goal.savedCents)} stays in the vault.`
            : undefined,
        confirmLabel: 'Delete',
        isDestructive: true,
      }}
      successMessage="Goal deleted"
      onSuccess={closeScreen}
    />
  );
}
