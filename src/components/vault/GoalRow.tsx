import type { ReactElement } from 'react';
import type { ForecastedGoal } from '../../../domain/vault/goalForecast';
import { describeGoalProgress } from '../../../domain/vault/vaultText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useClock';
import { IconButton } from '../IconButton';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { ProgressBar } from '../ProgressBar';
import { GOAL_ICONS } from './goalIcons';

interface GoalRowProps {
  goal: ForecastedGoal;
  onSave: () => void;
}

export function GoalRow({ goal, onSave }: GoalRowProps): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const tone = goal.done ? 'success' : 'saving';
  return (
    <ListRow
      icon={GOAL_ICONS[goal.icon].name}
      tone={tone}
      title={goal.name}
      subtitle={describeGoalProgress(goal, today)}
      onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}
      trailing={
        goal.done ? (
          <IconTile icon="celebration" tone="success" size={44} />
        ) : (
          <IconButton
            icon="add"
            label={`Save toward ${goal.name}`}
            requiresConnection
            onPress={onSave}
          />
        )
      }
      footer={
        <ProgressBar label={goal.name} value={goal.savedCents} max={goal.targetCents} tone={tone} />
      }
    />
  );
}
