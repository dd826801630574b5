import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { useForecastedGoals } from '../../hooks/vault/useGoals';
import { QueryFallback } from '../QueryView';
import { GiftStatus } from '../savings/GiftStatus';
import { WhatIfSection } from '../savings/WhatIfSection';
import { DeleteGoalButton } from './DeleteGoalButton';
import { GoalActions } from './GoalActions';
import { GoalCelebration } from './GoalCelebration';
import { GoalProgress } from './GoalProgress';

interface GoalDetailsProps {
  kid: Kid;
  goalId: string;
}

/** Loads all of the kid's goals, since one goal's forecast and moves depend on the others. */
export function GoalDetails({ kid, goalId }: GoalDetailsProps): ReactElement {
  const query = useForecastedGoals(kid.id);
  const goals = query.data ?? [];
  const goal = goals.find(({ id }) => id === goalId);
  if (!goal) return <QueryFallback query={query} />;

  return (
    <>
      {goal.done ? <GoalCelebration goal={goal} /> : <GoalProgress goal={goal} />}
      {goal.isGift && <GiftStatus goal={goal} kid={kid} />}
      <GoalActions kid={kid} goal={goal} goals={goals} />
      {!goal.done && <WhatIfSection kid={kid} goal={goal} goals={goals} />}
      <DeleteGoalButton goal={goal} />
    </>
  );
}
