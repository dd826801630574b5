import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { formatInlineDay } from '../../../domain/calendar/dayLabels';
import { countDaysBetween, type Day } from '../../../domain/calendar/days';
import { CENTS_PER_DOLLAR, formatCents, formatCompactCents } from '../../../domain/money/cents';
import { hasMonthlyPayout } from '../../../domain/savings/plan';
import {
  MAX_PROJECTION_YEARS,
  projectGoal,
  type ProjectionInput,
  type ProjectionPoint,
} from '../../../domain/savings/projection';
import { AppText } from '../AppText';
import { FieldFrame } from '../form/FieldFrame';
import { Panel } from '../Panel';
import { SliderControl } from '../SliderControl';
import { ProjectionChart } from './ProjectionChart';

const INITIAL_WEEKLY_DOLLARS = 2;
const SMALL_GOAL_CENTS = 20_000;
const MAX_WEEKLY_DOLLARS = { smallGoal: 20, largeGoal: 100 };

function formatDollars(dollars: number): string {
  return formatCompactCents(dollars * CENTS_PER_DOLLAR);
}

function describeOutcome({ day, earnedCents }: ProjectionPoint, today: Day): string {
  const weekCount = Math.ceil(countDaysBetween(today, day) / 7);
  const duration = weekCount <= 1 ? 'Within a week' : `In about ${weekCount} weeks`;
  return earnedCents > 0 ? `${duration}, with ${formatCents(earnedCents)} from boosts` : duration;
}

function describeAssumptions({ allowance, plan }: ProjectionInput): string {
  const sentences = [
    allowance?.enabled && 'This is extra, on top of saved allowance.',
    hasMonthlyPayout(plan) && 'We count every boost toward this goal.',
  ];
  return sentences.filter(Boolean).join(' ');
}

export function ProjectionPanel({ input }: { input: ProjectionInput }): ReactElement {
  const { goal, today } = input;
  const [weeklyDollars, setWeeklyDollars] = useState(INITIAL_WEEKLY_DOLLARS);
  const projection = projectGoal(input, weeklyDollars * CENTS_PER_DOLLAR);
  const { reachedPoint } = projection;
  const goalSize = goal.targetCents <= SMALL_GOAL_CENTS ? 'smallGoal' : 'largeGoal';

  return (
    <Panel padding="content">
      <View className="gap-3.5">
        <View role="status" aria-live="polite" className="px-1">
          <AppText variant="heading">
            {reachedPoint
              ? `Reach it ${formatInlineDay(reachedPoint.day, today)}`
              : `More than ${MAX_PROJECTION_YEARS} years`}
          </AppText>
          <AppText variant="caption">
            {reachedPoint ? describeOutcome(reachedPoint, today) : 'Try a little more each week'}
          </AppText>
        </View>
        <ProjectionChart projection={projection} targetCents={goal.targetCents} today={today} />
        <FieldFrame
          label={`Move in ${formatDollars(weeklyDollars)} each week`}
          hint={describeAssumptions(input)}
        >
          <SliderControl
            label="Weekly saving"
            value={weeklyDollars}
            maxValue={MAX_WEEKLY_DOLLARS[goalSize]}
            buttonStep={1}
            formatValue={formatDollars}
            onChange={setWeeklyDollars}
          />
        </FieldFrame>
      </View>
    </Panel>
  );
}
