import { addDays } from '../../../domain/calendar/days';
import { type Chore, choresCollection } from '../../../domain/chores/chore';
import {
  DAILY_JOBS_DAY_COUNT,
  EVERY_PAST_DAY,
  HISTORY_DAY_COUNT,
  type HistoryStep,
  type StepContext,
} from '../HistoryStep';
import { fetchRecords } from '../records';
import { getSeededFraction } from '../seededRandom';

const DAILY_CHORE_TITLE = 'Feed the dog';
const MONDAY_WEDNESDAY_FRIDAY = [1, 3, 5];
const COMPLETION_PROBABILITY = 0.8;
/** No chore is missed in this many most recent days. */
const STREAK_DAY_COUNT = 12;

async function assignWeeklyChores({ parent, ava, leo, mia, day }: StepContext): Promise<void> {
  const chores = [
    { kidId: ava.memberId, title: 'Vacuum downstairs', rewardCents: 200 },
    { kidId: leo.memberId, title: 'Take out the recycling', rewardCents: 200 },
    { kidId: mia.memberId, title: 'Water the plants', rewardCents: 100 },
  ];
  for (const [index, chore] of chores.entries()) {
    await parent.sendCommand('createChore', {
      ...chore,
      dueDate: addDays(day, index * 2),
      repeat: 'weekly',
    });
  }
}

function assignDailyChore({ parent, ava, day }: StepContext): Promise<unknown> {
  return parent.sendCommand('createChore', {
    kidId: ava.memberId,
    title: DAILY_CHORE_TITLE,
    rewardCents: 75,
    dueDate: day,
    repeat: 'daily',
  });
}

function assignWeekdayChore({ coParent, mia, day }: StepContext): Promise<unknown> {
  return coParent.sendCommand('createChore', {
    kidId: mia.memberId,
    title: 'Set the table',
    rewardCents: 50,
    dueDate: day,
    repeat: 'weekdays',
    weekdays: MONDAY_WEDNESDAY_FRIDAY,
  });
}

function createClaimableChore({ parent, day }: StepContext): Promise<void> {
  return parent.sendCommand('assignChore', {
    kidIds: null,
    title: 'Wash the car',
    rewardCents: 500,
    dueDate: addDays(day, 4),
    repeat: 'none',
  });
}

function fetchDueChores(context: StepContext): Promise<Chore[]> {
  return fetchRecords(context, {
    collection: choresCollection,
    where: [
      ['status', '==', 'open'],
      ['dueDate', '==', context.day],
    ],
  });
}

function isCompleted({ title }: Chore, daysAgo: number): boolean {
  return daysAgo <= STREAK_DAY_COUNT || getSeededFraction(title, daysAgo) < COMPLETION_PROBABILITY;
}

async function completeDueChores(context: StepContext): Promise<void> {
  const { parent, coParent, ava, leo, mia, daysAgo } = context;
  const reviewer = daysAgo % 2 === 0 ? parent : coParent;
  for (const chore of await fetchDueChores(context)) {
    const kid = [ava, leo, mia].find(({ memberId }) => memberId === chore.kidId);
    if (!kid || !isCompleted(chore, daysAgo)) continue;
    await kid.sendCommand('submitChore', { choreId: chore.id });
    await reviewer.sendCommand('approveChore', { choreId: chore.id });
  }
}

async function createRejectedChore({ parent, leo, day }: StepContext): Promise<void> {
  const { choreId } = await parent.sendCommand('createChore', {
    kidId: leo.memberId,
    title: 'Tidy your room',
    rewardCents: 300,
    dueDate: addDays(day, 2),
    repeat: 'none',
  });
  await leo.sendCommand('submitChore', { choreId });
  await parent.sendCommand('rejectChore', { choreId, reason: 'Almost! Check under the bed.' });
}

async function submitDailyChore(context: StepContext): Promise<void> {
  const chore = (await fetchDueChores(context)).find(({ title }) => title === DAILY_CHORE_TITLE);
  if (!chore) throw new Error(`No open "${DAILY_CHORE_TITLE}" chore has dueDate ${context.day}`);
  await context.ava.sendCommand('submitChore', { choreId: chore.id, note: 'Fresh water too' });
}

export const choreSteps: HistoryStep[] = [
  { daysAgo: HISTORY_DAY_COUNT, hour: 9, run: assignWeeklyChores },
  { daysAgo: DAILY_JOBS_DAY_COUNT, hour: 9, run: assignDailyChore },
  { daysAgo: 14, hour: 9, run: assignWeekdayChore },
  { daysAgo: 1, hour: 9, run: createClaimableChore },
  { daysAgo: EVERY_PAST_DAY, hour: 18, run: completeDueChores },
  { daysAgo: 1, hour: 19, run: createRejectedChore },
  { daysAgo: 0, hour: 17, run: submitDailyChore },
];
