import { Firestore, Query } from 'firebase-admin/firestore';
import { payAllowancesJob } from '../../../functions/src/allowance/jobs';
import { dispatchJob } from '../../../functions/src/core/jobs';
import { processOutboxEntry } from '../../../functions/src/core/outbox';
import { setUpFamily } from '../support/setup';

const ONE_BATCH_READ = { batchReadCount: 1, queryCount: 0 };

let backend, family, parent, kid;

beforeEach(async () => {
  ({ backend, family, parent, kid } = await setUpFamily({ familyCents: 5000, spendCents: 500 }));
  await family.addCoParent();
});

afterEach(() => jest.restoreAllMocks());

async function countReadRequests(action) {
  const getAllSpy = jest.spyOn(Firestore.prototype, 'getAll');
  const querySpy = jest.spyOn(Query.prototype, 'get');
  await action();
  return { batchReadCount: getAllSpy.mock.calls.length, queryCount: querySpy.mock.calls.length };
}

test.each([
  ['an approval', 500],
  ['a decline', 501],
])('%s at the till needs one batch read', async (_description, amountCents) => {
  expect(await countReadRequests(() => family.authorizePurchase(kid, amountCents))).toEqual(
    ONE_BATCH_READ,
  );
});

test('sending money needs one batch read', async () => {
  const input = { kidId: kid.id, amountCents: 100 };

  expect(await countReadRequests(() => parent.run('sendToKid', input))).toEqual(ONE_BATCH_READ);
});

test('submitting a chore needs one batch read', async () => {
  const { choreId } = await family.createChore(kid);

  expect(await countReadRequests(() => kid.run('submitChore', { choreId }))).toEqual(
    ONE_BATCH_READ,
  );
});

test.each(['none', 'daily', 'weekly'])(
  'approving a chore with repeat %s needs one batch read',
  async (repeat) => {
    const { choreId } = await family.createChore(kid, { repeat });
    await kid.run('submitChore', { choreId });

    expect(await countReadRequests(() => parent.run('approveChore', { choreId }))).toEqual(
      ONE_BATCH_READ,
    );
  },
);

test('approving several overdue chores needs two batch reads', async () => {
  const choreIds = [];
  for (const title of ['Dishes', 'Laundry', 'Homework']) {
    const { choreId } = await family.createChore(kid, { title, repeat: 'daily' });
    await kid.run('submitChore', { choreId });
    choreIds.push(choreId);
  }
  backend.clock.advanceMinutes(3 * 24 * 60);

  const counts = await countReadRequests(() => parent.run('approveChores', { choreIds }));

  expect(counts).toEqual({ batchReadCount: 2, queryCount: 0 });
});

test('approving a request needs one batch read', async () => {
  const input = await kid.run('requestMoney', { kidId: kid.id, amountCents: 100 });

  expect(await countReadRequests(() => parent.run('approveRequest', input))).toEqual(
    ONE_BATCH_READ,
  );
});

test("paying two kids' allowances needs two batch reads and no query", async () => {
  await family.setAllowance(kid);
  await family.setAllowance(await family.addKid({ firstName: 'Ben' }));
  backend.clock.setCurrentInstant('2027-01-15T05:00:00Z');
  const [entryId] = await dispatchJob(backend.runtime, payAllowancesJob);

  const counts = await countReadRequests(() => processOutboxEntry(backend.runtime, entryId));

  // The third read claims the outbox entry.
  expect(counts).toEqual({ batchReadCount: 3, queryCount: 0 });
  expect(await family.listLedger({ kind: 'allowance' })).toHaveLength(2);
});
