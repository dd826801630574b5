import { type ReactElement, useState } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { getUnassignedCents, type Goal } from '../../../domain/vault/goal';
import { useForecastedGoals } from '../../hooks/vault/useGoals';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { QueryFallback } from '../QueryView';
import { GoalReachedSheet } from './GoalReachedSheet';
import { GoalRow } from './GoalRow';
import { GoalSheet } from './GoalSheet';
import { SaveToGoalSheet } from './SaveToGoalSheet';

interface GoalListProps {
  kid: Kid;
  maxRowCount?: number;
}

/** The kid's goals, unfinished ones first, with the sheets that its rows open. */
export function GoalList({ kid, maxRowCount }: GoalListProps): ReactElement {
  const [selectedGoalId, setSelectedGoalId] = useState<string | null>(null);
  const [reachedGoal, setReachedGoal] = useState<Goal | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const query = useForecastedGoals(kid.id);
  const goals = query.data;
  if (!goals) return <QueryFallback query={query} loadingRowCount={1} />;

  const sortedGoals = [...goals.filter((goal) => !goal.done), ...goals.filter((goal) => goal.done)];
  const selectedGoal = goals.find((goal) => goal.id === selectedGoalId);
  return (
    <Panel>
      {sortedGoals.slice(0, maxRowCount).map((goal) => (
        <GoalRow key={goal.id} goal={goal} onSave={() => setSelectedGoalId(goal.id)} />
      ))}
      {goals.length === 0 && (
        <ListRow
          icon="flag"
          tone="saving"
          title="Set a first goal"
          subtitle="Pick something to save up for"
          onPress={() => setIsAdding(true)}
        />
      )}
      {selectedGoal && (
        <SaveToGoalSheet
          kid={kid}
          goal={selectedGoal}
          unassignedCents={getUnassignedCents(kid.vaultCents, goals)}
          onGoalReached={() => setReachedGoal(selectedGoal)}
          onClose={() => setSelectedGoalId(null)}
        />
      )}
      {reachedGoal && <GoalReachedSheet goal={reachedGoal} onClose={() => setReachedGoal(null)} />}
      {isAdding && <GoalSheet kidId={kid.id} onClose={() => setIsAdding(false)} />}
    </Panel>
  );
}
