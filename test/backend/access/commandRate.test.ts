import { MAX_COMMANDS_PER_MINUTE } from '../../../functions/src/core/commandRateLimit';
import { setUpFamily } from '../support/setup';
import { runWithWritesBlocked } from './support/blockWrites';

const WINDOW_START = '2027-01-11T18:00:00.000Z';

async function setUpNearLimit(remainingCount) {
  const context = await setUpFamily({ familyCents: 1000 });
  const { backend, family, parent, kid } = context;
  await family.reference.update({
    commandWindow: {
      epochMinute: Date.parse(WINDOW_START) / 60_000,
      countsByMemberId: { [parent.id]: MAX_COMMANDS_PER_MINUTE - remainingCount },
    },
  });
  backend.clock.setCurrentInstant(WINDOW_START);
  const sendCent = (fields) =>
    parent.run('sendToKid', { kidId: kid.id, amountCents: 1, ...fields });
  return { ...context, sendCent };
}

test('a command past the limit is rejected with the time to wait', async () => {
  const { sendCent } = await setUpNearLimit(0);

  await expect(sendCent()).rejects.toMatchObject({
    code: 'resource-exhausted',
    message: 'Too many changes at once. Try again in a minute',
  });
});

test('parallel commands stop exactly at the limit', async () => {
  const { family, kid, sendCent } = await setUpNearLimit(3);

  await Promise.allSettled(Array.from({ length: 10 }, () => sendCent()));

  expect(await family.getBalances(kid)).toMatchObject({ spendCents: 3 });
});

test('the limit resets in the next minute', async () => {
  const { backend, sendCent } = await setUpNearLimit(0);

  backend.clock.advanceMinutes(1);

  await expect(sendCent()).resolves.toBeNull();
});

test("one member's limit does not affect another", async () => {
  const { kid } = await setUpNearLimit(0);

  await expect(kid.run('setCardLock', { kidId: kid.id, locked: true })).resolves.toBeNull();
});

test('a replay returns its result at the limit', async () => {
  const { sendCent } = await setUpNearLimit(1);
  await sendCent({ refId: 'send-1' });

  await expect(sendCent({ refId: 'send-1' })).resolves.toBeNull();
});

test('a command past the limit calls no provider', async () => {
  const { backend, parent } = await setUpNearLimit(0);

  await expect(parent.run('requestPhoneCode', { phone: '2125550123' })).rejects.toThrow('Too many');

  expect(backend.sms.listMessages()).toEqual([]);
});

test('counting a command writes no document of its own', async () => {
  const { parent } = await setUpNearLimit(1);

  const { attemptedPaths } = await runWithWritesBlocked(() => parent.run('removePhone'));

  const collectionNames = attemptedPaths.map((path) => path.split('/').at(-2));
  expect(collectionNames.sort()).toEqual(['families', 'idempotencyRecords']);
});

test("a command's own rate limit rejects the call after the last allowed one", async () => {
  const { parent } = await setUpFamily();
  const startBankLink = () => parent.run('startBankLink', { returnUrl: 'pennyburrow://banks' });
  for (let callCount = 0; callCount < 30; callCount += 1) await startBankLink();

  await expect(startBankLink()).rejects.toMatchObject({ code: 'resource-exhausted' });
});
