import { budgetsCollection } from '../../../domain/vault/budget';
import { buildGoalsQuery, getUnassignedCents } from '../../../domain/vault/goal';
import {
  HISTORY_DAY_COUNT,
  type HistoryStep,
  listDayOffsets,
  type StepContext,
} from '../HistoryStep';
import { fetchKid, fetchRecords, saveClientDocuments } from '../records';

const RETAINED_SPEND_CENTS = 640;

async function createMainGoals({ ava, leo, mia }: StepContext): Promise<void> {
  for (const [kid, goal] of [
    [ava, { name: 'Concert ticket', icon: 'music', targetCents: 9500 }],
    [leo, { name: 'Skateboard', icon: 'skateboard', targetCents: 18_000 }],
    [mia, { name: 'Stuffed dragon', icon: 'toy', targetCents: 900 }],
  ] as const) {
    await kid.sendCommand('saveGoal', { ...goal, kidId: kid.memberId });
  }
}

function createSecondGoal({ mia }: StepContext): Promise<unknown> {
  const goal = { name: 'Bike bell', icon: 'bike', targetCents: 1500 } as const;
  return mia.sendCommand('saveGoal', { ...goal, kidId: mia.memberId });
}

function createGiftGoal({ parent, leo }: StepContext): Promise<unknown> {
  return parent.sendCommand('saveGoal', {
    kidId: leo.memberId,
    name: 'Animal shelter',
    icon: 'pet',
    targetCents: 1000,
    isGift: true,
    allowancePercent: 10,
  });
}

async function setSavingsPlans({ parent, ava, leo, mia }: StepContext): Promise<void> {
  const plans = [
    { kidId: ava.memberId, matchPercent: 0, roundUps: true },
    { kidId: leo.memberId, matchPercent: 25, matchCapCents: 500, roundUps: false },
    { kidId: mia.memberId, matchPercent: 0, roundUps: false },
  ];
  for (const plan of plans)
    await parent.sendCommand('setSavings', { ...plan, interestPercent: 12 });
}

/** Leo saves every whole dollar above `RETAINED_SPEND_CENTS`. */
async function saveSurplus(context: StepContext): Promise<void> {
  const { id: kidId, spendCents } = await fetchKid(context, context.leo);
  const amountCents = Math.floor((spendCents - RETAINED_SPEND_CENTS) / 100) * 100;
  if (amountCents > 0) {
    await context.leo.sendCommand('moveVault', { kidId, direction: 'in', amountCents });
  }
}

/** Each kid earmarks their unassigned vault money for their oldest unfinished personal goal. */
async function assignSavingsToGoals(context: StepContext): Promise<void> {
  for (const kid of [context.ava, context.leo, context.mia]) {
    const { id: kidId, vaultCents } = await fetchKid(context, kid);
    const goals = await fetchRecords(context, buildGoalsQuery(kidId));
    const goal = goals.find(({ done, isGift }) => !done && !isGift);
    if (!goal) continue;

    const remainingCents = goal.targetCents - goal.savedCents;
    const amountCents = Math.min(getUnassignedCents(vaultCents, goals), remainingCents);
    if (amountCents > 0)
      await kid.sendCommand('assignToGoal', { kidId, goalId: goal.id, amountCents });
  }
}

function setBudgets(context: StepContext): Promise<void> {
  const { ava, leo } = context;
  return saveClientDocuments(context, budgetsCollection, [
    { id: ava.memberId, kidId: ava.memberId, weeklyCents: 3000 },
    { id: leo.memberId, kidId: leo.memberId, weeklyCents: 1000 },
  ]);
}

export const savingSteps: HistoryStep[] = [
  { daysAgo: HISTORY_DAY_COUNT - 2, hour: 19, run: createMainGoals },
  { daysAgo: 75, hour: 19, run: setSavingsPlans },
  { daysAgo: 60, hour: 19, run: setBudgets },
  { daysAgo: 45, hour: 19, run: createGiftGoal },
  { daysAgo: 20, hour: 19, run: createSecondGoal },
  { daysAgo: listDayOffsets(84, 0, 14), hour: 11, run: saveSurplus },
  { daysAgo: listDayOffsets(69, 6, 21), hour: 20, run: assignSavingsToGoals },
];
