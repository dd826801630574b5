import { KID_INPUT, KID_PIN } from '../support/inputs';
import { setUpFamily } from '../support/setup';

test('a repeated refId returns the first result', async () => {
  const { family, parent } = await setUpFamily();
  const input = { refId: 'load-1', bankAccountId: family.bankAccountId, amountCents: 5000 };

  const firstResult = await parent.run('createLoad', input);

  expect(await parent.run('createLoad', input)).toEqual(firstResult);
});

test('a double tap and a retry make one load, and a new refId makes another', async () => {
  const { family, parent } = await setUpFamily();
  const input = { refId: 'sheet-1', bankAccountId: family.bankAccountId, amountCents: 5000 };

  await Promise.all([parent.run('createLoad', input), parent.run('createLoad', input)]);
  await parent.run('createLoad', input);
  await parent.run('createLoad', { ...input, refId: 'sheet-2' });

  expect(await family.listDocuments('transfers')).toHaveLength(2);
});

test('a repeated refId with different input is rejected', async () => {
  const { family, parent, kid } = await setUpFamily({ familyCents: 2000 });
  await parent.run('sendToKid', { refId: 'send-1', kidId: kid.id, amountCents: 500 });

  const secondCall = parent.run('sendToKid', { refId: 'send-1', kidId: kid.id, amountCents: 600 });

  await expect(secondCall).rejects.toMatchObject({ code: 'already-exists' });
  expect(await family.getFamilyBalance()).toBe(1500);
});

test('the order of input keys does not affect a replay', async () => {
  const { family, parent, kid } = await setUpFamily({ familyCents: 2000 });

  await parent.run('sendToKid', { refId: 'send-1', kidId: kid.id, amountCents: 500 });
  await parent.run('sendToKid', { amountCents: 500, kidId: kid.id, refId: 'send-1' });

  expect(await family.getFamilyBalance()).toBe(1500);
});

test('a rejection leaves the refId unused', async () => {
  const { family, parent, kid } = await setUpFamily();
  const input = { refId: 'send-1', kidId: kid.id, amountCents: 500 };
  await expect(parent.run('sendToKid', input)).rejects.toThrow('$5.00 short');
  await family.loadAndSettle(500);

  await parent.run('sendToKid', input);

  expect(await family.getBalances(kid)).toMatchObject({ familyCents: 0, spendCents: 500 });
});

test('two members can use the same refId', async () => {
  const { family, parent, kid } = await setUpFamily({ spendCents: 1000 });
  const input = { refId: 'move-1', kidId: kid.id, direction: 'in', amountCents: 100 };

  await parent.run('moveVault', input);
  await kid.run('moveVault', input);

  expect(await family.getBalances(kid)).toMatchObject({ vaultCents: 200 });
});

test('a replayed addKid returns the same kid with a new, working pairing code', async () => {
  const { backend, parent } = await setUpFamily();
  const { kidId } = await parent.run('addKid', { ...KID_INPUT, refId: 'add-1' });

  const replay = await parent.run('addKid', { ...KID_INPUT, refId: 'add-1' });

  expect((await backend.signInKid(replay.pairingCode, KID_PIN)).id).toBe(kidId);
});

test('a replayed addKid issues no pairing code for a removed kid', async () => {
  const { parent } = await setUpFamily();
  const { kidId } = await parent.run('addKid', { ...KID_INPUT, refId: 'add-1' });
  await parent.run('removeKid', { kidId });

  const replay = parent.run('addKid', { ...KID_INPUT, refId: 'add-1' });

  await expect(replay).rejects.toMatchObject({ code: 'not-found' });
});

test('a replayed removeKid succeeds although the kid is already removed', async () => {
  const { family, parent, kid } = await setUpFamily();
  await parent.run('removeKid', { refId: 'remove-1', kidId: kid.id });

  await parent.run('removeKid', { refId: 'remove-1', kidId: kid.id });

  expect(await family.getFamilyDocument()).toMatchObject({ kidCount: 0 });
});
