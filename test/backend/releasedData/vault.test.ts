import { listReleasedVersions } from './support/fixtureFiles';
import { loadFixture, loadFixtureAndDrainOutbox } from './support/loadFixture';

/** Of Ava's $42.47, her three goals hold $20, $3 and $2. */
const UNASSIGNED_CENTS = 1747;
const REFUSAL = { code: 'failed-precondition' };

function moveOutOfVault(kid, amountCents, goalId) {
  return kid.run('moveVault', { kidId: kid.id, direction: 'out', amountCents, goalId });
}

describe.each(listReleasedVersions())('the vault of version %s', (version) => {
  test('unassigned money can be moved out', async () => {
    const { family, ava } = await loadFixture(version);

    await moveOutOfVault(ava, UNASSIGNED_CENTS);

    expect(await family.getBalances(ava)).toMatchObject({ vaultCents: 2500 });
  });

  test('goals cap a move out', async () => {
    const { ava } = await loadFixture(version);

    await expect(moveOutOfVault(ava, UNASSIGNED_CENTS + 1)).rejects.toMatchObject(REFUSAL);
  });

  test('the other goals still cap a move out after one goal changes', async () => {
    const { ava, goalId } = await loadFixture(version);

    await moveOutOfVault(ava, 500, goalId);

    await expect(moveOutOfVault(ava, UNASSIGNED_CENTS + 1)).rejects.toMatchObject(REFUSAL);
  });

  test('goals cap an assignment', async () => {
    const { ava, goalId } = await loadFixture(version);
    const input = { kidId: ava.id, goalId, amountCents: UNASSIGNED_CENTS + 1 };

    await expect(ava.run('assignToGoal', input)).rejects.toMatchObject(REFUSAL);
  });

  test('deleting a goal frees its money', async () => {
    const { family, ava, goalId } = await loadFixture(version);

    await ava.run('deleteGoal', { kidId: ava.id, goalId });
    await moveOutOfVault(ava, UNASSIGNED_CENTS + 2000);

    expect(await family.getBalances(ava)).toMatchObject({ vaultCents: 500 });
  });

  test('the three goals count toward the limit of 20', async () => {
    const { ava } = await loadFixture(version);
    const addGoal = () => ava.run('saveGoal', { kidId: ava.id, name: 'Kite', targetCents: 900 });

    for (let goalCount = 3; goalCount < 20; goalCount += 1) await addGoal();

    await expect(addGoal()).rejects.toMatchObject(REFUSAL);
  });

  test('the gift takes its share of the next allowance', async () => {
    const { backend, family, giftGoalId } = await loadFixtureAndDrainOutbox(version);

    await backend.runJobsAt('2027-01-22T05:00:00.000Z');

    expect(await family.getDocument('goals', giftGoalId)).toMatchObject({ savedCents: 200 + 100 });
  });

  test("January's $3 deposit is matched on February 1", async () => {
    const { backend, family } = await loadFixtureAndDrainOutbox(version);

    await backend.runJobsAt('2027-02-01T05:00:00.000Z');

    expect(await family.listLedger({ kind: 'match', day: '2027-02-01' })).toMatchObject([
      { amountCents: 30 },
    ]);
  });
});
