import { calculateAge } from '../../../domain/calendar/days';
import { calculateForecast } from '../../../domain/forecast/forecast';
import { TestBackend } from '../support/TestBackend';
import { takeLoggedErrors } from '../support/setup';
import { seedDemoFamily } from './seedDemoFamily';

const SEEDING_TIMEOUT_MS = 300_000;
/** Monday, March 1, at 00:05 in New York: every step of the last day is clamped to this instant. */
const NOW = '2027-03-01T05:05:00.000Z';
const TODAY = '2027-03-01';

const backend = new TestBackend(NOW);
let family;

beforeAll(async () => {
  family = await seedDemoFamily(backend);
}, SEEDING_TIMEOUT_MS);

afterAll(() => backend.dispose());

test('no job, task or reconciliation logs an error', () => {
  expect(takeLoggedErrors()).toEqual([]);
});

test('the outbox is empty', async () => {
  expect(await backend.listOutboxEntries()).toEqual([]);
});

test('each age band has a kid', async () => {
  const ages = (await family.listDocuments('kids')).map(({ dob }) => calculateAge(dob, TODAY));

  expect(new Set(ages)).toEqual(new Set([7, 10, 14]));
});

test("the kids' history starts 90 days ago", async () => {
  const [firstEntry] = await family.listLedger({ kind: 'to_kid' });

  expect(firstEntry.day).toBe('2026-12-01');
});

test('no entry is dated in the future', async () => {
  const now = backend.clock.getCurrentInstant();

  expect((await family.listLedger()).filter(({ createdAt }) => createdAt > now)).toEqual([]);
});

test.each([
  ['pending load', 'transfers', { status: 'pending' }],
  ['pending hold', 'purchases', { status: 'pending' }],
  ['decline', 'purchases', { status: 'declined' }],
  ['refund', 'ledger', { kind: 'refund' }],
  ['tip', 'ledger', { kind: 'purchase_increase' }],
  ['locked kid', 'kids', { cardLocked: true }],
  ['submitted chore', 'chores', { status: 'submitted' }],
  ['rejected chore', 'chores', { status: 'rejected' }],
  ['weekday chore', 'choreSeries', { repeat: 'weekdays' }],
  ['claimable chore', 'choreSeries', { kidId: null }],
  ['unfinished gift goal', 'goals', { isGift: true, done: false }],
  ['second parent', 'parents', { isOwner: false, kycStatus: 'verified' }],
  ['approved request', 'requests', { status: 'approved' }],
  ['denied request', 'requests', { status: 'denied' }],
])('there is exactly one %s', async (_description, collectionName, filter) => {
  expect(await family.listDocuments(collectionName, filter)).toHaveLength(1);
});

test.each([
  ['interest', 'ledger', { kind: 'interest' }],
  ['a match', 'ledger', { kind: 'match' }],
  ['a round-up', 'ledger', { trigger: 'round_up' }],
  ['an allowance share for giving', 'ledger', { trigger: 'giving_split' }],
  ['a reached goal', 'goals', { done: true }],
  ['a budget', 'budgets', {}],
  ['a weekly limit', 'limits', { weeklyCents: 5000 }],
  ['an expired chore', 'chores', { status: 'expired' }],
  ['lesson progress', 'lessonProgress', {}],
  ['a recap', 'notifications', { refType: 'recap' }],
])('the history includes %s', async (_description, collectionName, filter) => {
  expect(await family.listDocuments(collectionName, filter)).not.toEqual([]);
});

test('the subscription is the only repeating charge', async () => {
  const histories = await family.listDocuments('merchantHistories');

  expect(histories.filter(({ lastActiveDay }) => lastActiveDay >= TODAY)).toMatchObject([
    { merchant: 'TuneStream' },
  ]);
});

test('every kid has a chore streak and a milestone', async () => {
  const progressDocuments = (await family.listDocuments('milestoneProgress')).filter(
    ({ choreStreak, earnedDaysByMilestoneId }) =>
      choreStreak.currentLength > 0 && Object.keys(earnedDaysByMilestoneId).length > 0,
  );

  expect(progressDocuments).toHaveLength(3);
});

test('the forecast has no shortfall', async () => {
  expect(calculateForecast(await family.getFamilyDocument(), TODAY).shortfall).toBeNull();
});

test('every payday was paid', async () => {
  const statuses = (await family.listDocuments('paydays')).map(({ status }) => status);

  expect(new Set(statuses)).toEqual(new Set(['paid']));
});

test("the owner's only unread notifications are the submitted chore and the decline", async () => {
  const { ownerParentId } = await family.getFamilyDocument();

  const notifications = await family.listNotifications({ id: ownerParentId }, { read: false });

  expect(notifications.map(({ refType }) => refType).sort()).toEqual(['chore', 'purchase']);
});
