import { devicesCollection } from '../../../domain/auth/device';
import { commitFamilyChange } from '../../../functions/src/core/commit';
import { postEntry } from '../../../functions/src/core/ledger';
import { activeKidsQuery, kidsCollection } from '../../../domain/family/kid';
import { setUpFamily } from '../support/setup';

test('concurrent commands never spend the same money twice', async () => {
  const { family, parent, kid } = await setUpFamily({ familyCents: 1000 });

  const results = await Promise.allSettled(
    Array.from({ length: 20 }, () => parent.run('sendToKid', { kidId: kid.id, amountCents: 100 })),
  );

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(10);
  expect(await family.getBalances(kid)).toEqual({
    familyCents: 0,
    spendCents: 1000,
    vaultCents: 0,
  });
});

test('concurrent commits number the ledger without gaps', async () => {
  const { family, parent, kid } = await setUpFamily({ familyCents: 1000 });

  await Promise.all(
    [1, 2, 3, 4].map((amountCents) => parent.run('sendToKid', { kidId: kid.id, amountCents })),
  );

  expect((await family.listLedger()).map((entry) => entry.sequence)).toEqual([1, 2, 3, 4, 5]);
});

test('a change that throws writes nothing', async () => {
  const { backend, family, kid } = await setUpFamily({ familyCents: 1000 });

  const commit = commitFamilyChange(
    backend.runtime,
    { familyId: family.id, refId: 'test' },
    async (transaction) => {
      await postEntry(transaction, { kind: 'to_kid', kidId: kid.id, amountCents: 100 });
      throw new Error('Handler failure');
    },
  );

  await expect(commit).rejects.toThrow('Handler failure');
  expect(await family.getBalances(kid)).toMatchObject({ familyCents: 1000, spendCents: 0 });
});

test('a change that throws after a concurrent commit runs again on the new state', async () => {
  const { backend, family, parent, kid } = await setUpFamily({ familyCents: 1000 });

  const commit = commitFamilyChange(
    backend.runtime,
    { familyId: family.id, refId: 'test' },
    async (transaction) => {
      await parent.run('sendToKid', { refId: 'send-1', kidId: kid.id, amountCents: 100 });
      const { spendCents } = await transaction.require(kidsCollection, kid.id);
      throw new Error(`Total ${transaction.family.familyBalanceCents + spendCents}`);
    },
  );

  await expect(commit).rejects.toThrow('Total 1000');
});

test("a query sees the transaction's staged writes", async () => {
  const { backend, family, kid } = await setUpFamily();

  const activeKids = await commitFamilyChange(
    backend.runtime,
    { familyId: family.id, refId: 'test' },
    async (transaction) => {
      await transaction.require(kidsCollection, kid.id);
      transaction.update(kidsCollection, kid.id, { status: 'removed' });
      return transaction.query(activeKidsQuery);
    },
  );

  expect(activeKids).toEqual([]);
});

test('a commit that keeps conflicting is aborted at its timeout', async () => {
  const { backend, family } = await setUpFamily();
  let attemptCount = 0;

  const commit = commitFamilyChange(
    backend.runtime,
    { familyId: family.id, refId: 'test', timeoutMs: 200 },
    async (transaction) => {
      attemptCount += 1;
      await family.reference.update({ name: `Competing write ${attemptCount}` });
      transaction.updateFamily({ name: 'Never written' });
    },
  );

  await expect(commit).rejects.toMatchObject({ code: 'aborted' });
});

test('a family stored in a newer format is left untouched', async () => {
  const { family, parent, kid } = await setUpFamily({ familyCents: 1000 });
  await family.reference.update({ schemaVersion: 999 });

  const payment = parent.run('sendToKid', { kidId: kid.id, amountCents: 100 });

  await expect(payment).rejects.toThrow('unsupported schemaVersion 999');
  expect(await family.getFamilyBalance()).toBe(1000);
});

test('a commit that restages the stored values writes nothing', async () => {
  const { backend, family, kid } = await setUpFamily();
  const { version } = await family.getFamilyDocument();

  await commitFamilyChange(
    backend.runtime,
    { familyId: family.id, refId: 'test' },
    async (transaction) => {
      transaction.set(kidsCollection, { ...(await transaction.require(kidsCollection, kid.id)) });
    },
  );

  expect(await family.getFamilyDocument()).toMatchObject({ version });
});

test('a field that the staged document omits is deleted', async () => {
  const { backend, family, parent } = await setUpFamily();
  const { deviceId } = parent.claims;
  await parent.run('shareDevice', { name: 'Tablet', memberIds: [parent.id] });

  await commitFamilyChange(
    backend.runtime,
    { familyId: family.id, refId: 'test' },
    async (transaction) => {
      await transaction.require(devicesCollection, deviceId);
      transaction.update(devicesCollection, deviceId, { sharedDeviceId: undefined });
    },
  );

  expect(await family.getDocument('devices', deviceId)).not.toHaveProperty('sharedDeviceId');
});
