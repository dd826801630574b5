import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatCents } from '../../../domain/money/cents';
import type { Goal } from '../../../domain/vault/goal';
import { AppText } from '../AppText';
import { Confetti } from '../Confetti';
import { IconTile } from '../IconTile';
import { GOAL_ICONS } from './goalIcons';

export function GoalCelebration({ goal }: { goal: Goal }): ReactElement {
  return (
    <View role="status" aria-live="polite" className="items-center gap-1.5 pb-2">
      <Confetti>
        <IconTile icon={GOAL_ICONS[goal.icon].name} tone="saving" size={72} />
      </Confetti>
      <AppText variant="title" className="text-center">
        Goal reached!
      </AppText>
      <AppText tone="muted" className="max-w-full text-center">
        {formatCents(goal.targetCents)} is saved for {goal.name}.
      </AppText>
    </View>
  );
}
