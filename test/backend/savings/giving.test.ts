import { setUpFamily } from '../support/setup';

const GIFT = { name: 'Animal shelter', targetCents: 500, isGift: true, allowancePercent: 10 };

async function setUpGift({ savedCents = 0, ...fields } = {}) {
  const context = await setUpFamily({ familyCents: 1000, spendCents: savedCents });
  const { parent, kid } = context;
  const { goalId } = await parent.run('saveGoal', { ...GIFT, kidId: kid.id, ...fields });
  const goalIds = { kidId: kid.id, goalId };
  if (savedCents > 0)
    await kid.run('moveVault', { ...goalIds, direction: 'in', amountCents: savedCents });
  return { ...context, goalIds };
}

test("an allowance pays the gift's share into its goal, beside the vault's share", async () => {
  const { backend, family, kid, goalIds } = await setUpGift();
  await family.setAllowance(kid, { vaultPercent: 30 });

  await backend.runJobsAt('2027-01-15T05:00:00Z');

  expect(await family.getBalances(kid)).toMatchObject({ spendCents: 600, vaultCents: 400 });
  expect((await family.getDocument('goals', goalIds.goalId)).savedCents).toBe(100);
});

test('a share that exceeds what is left of the allowance is rejected', async () => {
  const { family, parent, kid } = await setUpGift();
  await family.setAllowance(kid, { vaultPercent: 70 });

  await expect(
    parent.run('saveGoal', { ...GIFT, kidId: kid.id, allowancePercent: 21 }),
  ).rejects.toThrow('Only 20% of the allowance is left');
});

test('a kid cannot make a goal a gift', async () => {
  const { kid } = await setUpFamily();

  await expect(kid.run('saveGoal', { ...GIFT, kidId: kid.id })).rejects.toThrow('Ask a parent');
});

test('an edit that omits the gift fields keeps them', async () => {
  const { family, kid, goalIds } = await setUpGift();

  await kid.run('saveGoal', { ...goalIds, name: 'Food bank', targetCents: 900 });

  expect(await family.getDocument('goals', goalIds.goalId)).toMatchObject({
    isGift: true,
    allowancePercent: 10,
  });
});

test('a goal that is no longer a gift loses its share', async () => {
  const { family, kid, goalIds } = await setUpGift();

  await kid.run('saveGoal', { ...GIFT, ...goalIds, isGift: false });

  expect((await family.getDocument('goals', goalIds.goalId)).allowancePercent).toBe(0);
});

test('two concurrent confirmations return the money to the family once', async () => {
  const { family, parent, kid, goalIds } = await setUpGift({ savedCents: 1200 });

  await Promise.allSettled([
    parent.run('confirmGift', goalIds),
    parent.run('confirmGift', goalIds),
  ]);

  expect(await family.getBalances(kid)).toMatchObject({ familyCents: 1500, vaultCents: 700 });
});

test('a confirmed goal starts again and records the gift', async () => {
  const { family, parent, goalIds } = await setUpGift({ savedCents: 500 });

  await parent.run('confirmGift', goalIds);

  expect(await family.getDocument('goals', goalIds.goalId)).toMatchObject({
    savedCents: 0,
    done: false,
    donatedCents: 500,
  });
});

test.each([
  ['is not reached', { savedCents: 499 }, 'not ready yet'],
  ['is not a gift', { savedCents: 500, isGift: false }, 'not a gift'],
])('a goal that %s cannot be confirmed', async (_condition, fields, expectedMessage) => {
  const { parent, goalIds } = await setUpGift(fields);

  await expect(parent.run('confirmGift', goalIds)).rejects.toThrow(expectedMessage);
});
