import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import type { Goal } from '../../../domain/vault/goal';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ListRow } from '../ListRow';
import { ConfirmGiftButton } from './ConfirmGiftButton';

export function ReachedGiftRow({ goal, kid }: { goal: Goal; kid: Kid }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="favorite"
      tone="saving"
      title={goal.name}
      subtitle={`${kid.firstName}'s gift · ${formatCents(goal.savedCents)}`}
      onPress={() => navigation.navigate('GoalDetail', { goalId: goal.id })}
      trailing={<ConfirmGiftButton goal={goal} kid={kid} label="Confirm" size="compact" />}
    />
  );
}
