import { setUpFamily } from '../support/setup';

function moveVault(kid, direction, amountCents, goalId) {
  return kid.run('moveVault', { kidId: kid.id, direction, amountCents, goalId });
}

test('all of $19.99 moves to the vault', async () => {
  const { family, kid } = await setUpFamily({ spendCents: 1999 });

  await moveVault(kid, 'in', 1999);

  expect(await family.getBalances(kid)).toMatchObject({ spendCents: 0, vaultCents: 1999 });
});

test.each([
  ['in', 'only $8.00 of spending money'],
  ['out', 'only $0.00 in the vault'],
])('a move %s cannot exceed its source', async (direction, message) => {
  const { kid } = await setUpFamily({ spendCents: 800 });

  await expect(moveVault(kid, direction, 1000)).rejects.toThrow(message);
});

test('the kid is told when a parent moves vault money', async () => {
  const { family, parent, kid } = await setUpFamily({ spendCents: 800 });

  await parent.run('moveVault', { kidId: kid.id, direction: 'in', amountCents: 300 });

  expect(
    await family.listNotifications(kid, { title: '$3.00 moved into your vault' }),
  ).toHaveLength(1);
});

describe('with $6 in a $10 goal and $2 unassigned', () => {
  async function setUpGoal() {
    const { family, kid } = await setUpFamily({ spendCents: 3000 });
    const { goalId } = await kid.run('saveGoal', {
      kidId: kid.id,
      name: 'Bike',
      targetCents: 1000,
    });
    await moveVault(kid, 'in', 600, goalId);
    await moveVault(kid, 'in', 200);
    return { family, kid, goalId };
  }

  test('what exceeds the target stays in the vault, unassigned', async () => {
    const { family, kid, goalId } = await setUpGoal();

    await moveVault(kid, 'in', 900, goalId);

    expect(await family.getDocument('goals', goalId)).toMatchObject({
      savedCents: 1000,
      done: true,
    });
    expect(await family.getBalances(kid)).toMatchObject({ vaultCents: 1700 });
  });

  test('a move out takes from the goal that it names', async () => {
    const { family, kid, goalId } = await setUpGoal();

    await moveVault(kid, 'out', 100, goalId);

    expect(await family.getDocument('goals', goalId)).toMatchObject({ savedCents: 500 });
  });

  test('a move out cannot exceed the goal that it names', async () => {
    const { kid, goalId } = await setUpGoal();

    await expect(moveVault(kid, 'out', 601, goalId)).rejects.toThrow('only $6.00 saved for Bike');
  });

  test('a move out that names no goal takes unassigned money', async () => {
    const { family, kid, goalId } = await setUpGoal();

    await moveVault(kid, 'out', 200);

    expect(await family.getDocument('goals', goalId)).toMatchObject({ savedCents: 600 });
  });

  test('a move out above the unassigned money asks which goal', async () => {
    const { kid } = await setUpGoal();

    await expect(moveVault(kid, 'out', 201)).rejects.toMatchObject({
      details: { field: 'goalId' },
    });
  });

  test('only unassigned money can be earmarked', async () => {
    const { kid, goalId } = await setUpGoal();

    await expect(
      kid.run('assignToGoal', { kidId: kid.id, goalId, amountCents: 201 }),
    ).rejects.toThrow('Only $2.00');
  });

  test('a lower target caps the savings and completes the goal', async () => {
    const { family, kid, goalId } = await setUpGoal();

    await kid.run('saveGoal', { kidId: kid.id, goalId, name: 'Bike', targetCents: 400 });

    expect(await family.getDocument('goals', goalId)).toMatchObject({
      savedCents: 400,
      done: true,
    });
  });

  test("a deleted goal's savings become unassigned", async () => {
    const { family, kid, goalId } = await setUpGoal();

    await kid.run('deleteGoal', { kidId: kid.id, goalId });
    await moveVault(kid, 'out', 800);

    expect(await family.getBalances(kid)).toMatchObject({ spendCents: 3000, vaultCents: 0 });
  });
});
