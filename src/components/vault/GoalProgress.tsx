import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatRelativeDay } from '../../../domain/calendar/dayLabels';
import { formatCents } from '../../../domain/money/cents';
import { getRemainingGoalCents } from '../../../domain/vault/goal';
import type { ForecastedGoal } from '../../../domain/vault/goalForecast';
import { useToday } from '../../hooks/useClock';
import { AppText } from '../AppText';
import { DetailRow } from '../DetailRow';
import { DetailSummary } from '../DetailSummary';
import { Panel } from '../Panel';
import { ProgressBar } from '../ProgressBar';
import { GOAL_ICONS } from './goalIcons';

function describeFunding({ allowancePercent, forecast }: ForecastedGoal): string {
  if (allowancePercent > 0) return `${allowancePercent}% of each allowance goes to this gift.`;
  return forecast
    ? "That's if saved allowance goes to the oldest goal first."
    : 'A ready date shows here when enough allowance goes to the vault.';
}

/** The summary and forecast of an unfinished goal. */
export function GoalProgress({ goal }: { goal: ForecastedGoal }): ReactElement {
  const today = useToday();
  const { name, savedCents, targetCents, forecast } = goal;
  return (
    <>
      <DetailSummary
        icon={GOAL_ICONS[goal.icon].name}
        tone="saving"
        title={name}
        amount={formatCents(savedCents)}
      />
      <Panel>
        <View className="px-1 pb-1 pt-3.5">
          <ProgressBar label={name} value={savedCents} max={targetCents} tone="saving" />
        </View>
        <DetailRow
          label={goal.isGift ? 'Gift amount' : 'It costs'}
          value={formatCents(targetCents)}
        />
        <DetailRow label="Still to save" value={formatCents(getRemainingGoalCents(goal))} />
        {forecast && (
          <>
            <DetailRow label="Paydays to go" value={String(forecast.paydayCount)} />
            <DetailRow label="Ready" value={formatRelativeDay(forecast.expectedDay, today)} />
          </>
        )}
        <AppText variant="caption" className="px-1 pb-2.5">
          {describeFunding(goal)}
        </AppText>
      </Panel>
    </>
  );
}
