import type { ReactElement } from 'react';
import type { Goal } from '../../../domain/vault/goal';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { GoalCelebration } from './GoalCelebration';

interface GoalReachedSheetProps {
  goal: Goal;
  onClose: () => void;
}

export function GoalReachedSheet({ goal, onClose }: GoalReachedSheetProps): ReactElement {
  return (
    <Sheet title={goal.name} onClose={onClose}>
      <GoalCelebration goal={goal} />
      <Button label="Hooray!" onPress={onClose} />
    </Sheet>
  );
}
