import { IDENTITY_INPUT, KID_INPUT, PARENT_EMAIL } from '../support/inputs';
import { createTestBackend, setUpFamily } from '../support/setup';

describe('addKid', () => {
  test('admits five kids, even when six are added at once', async () => {
    const { family, parent } = await setUpFamily();

    const results = await Promise.allSettled(
      Array.from({ length: 5 }, () => parent.run('addKid', KID_INPUT)),
    );

    expect(results.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
      'Families can have up to 5 kids',
    ]);
    expect(await family.listDocuments('kids')).toHaveLength(5);
  });

  test.each(['2021-01-12', '2009-01-11'])(
    "rejects a kid born on %s, by the family's day",
    async (dob) => {
      const { family } = await setUpFamily({ now: '2027-01-12T03:00:00Z' });

      await expect(family.addKid({ dob })).rejects.toThrow('6 to 17');
    },
  );

  test('needs consent under 13', async () => {
    const { family } = await setUpFamily();

    await expect(family.addKid({ consent: false })).rejects.toThrow('consent');
  });

  test('records who gave consent', async () => {
    const { family, parent, kid } = await setUpFamily();

    expect(await family.getDocument('kids', kid.id)).toMatchObject({
      consent: { parentId: parent.id },
    });
  });

  test('is rejected while the identity check is pending', async () => {
    const parent = await createTestBackend().signInParent(PARENT_EMAIL);
    await parent.run('submitIdentity', IDENTITY_INPUT);

    await expect(parent.run('addKid', KID_INPUT)).rejects.toThrow('verify your identity');
  });
});

test('a card keeps working after the 18th birthday', async () => {
  const { backend, family, kid } = await setUpFamily({ spendCents: 500, dob: '2009-01-12' });

  await backend.runJobsAt('2027-02-01T17:00:00Z');

  expect(await family.authorizePurchase(kid, 500)).toMatchObject({ approved: true });
});

test('the vault percentage does not apply to money that a parent sends', async () => {
  const { family, parent, kid } = await setUpFamily({ familyCents: 1000 });
  await family.setAllowance(kid, { vaultPercent: 50 });

  await parent.run('sendToKid', { kidId: kid.id, amountCents: 1000 });

  expect(await family.getBalances(kid)).toEqual({
    familyCents: 0,
    spendCents: 1000,
    vaultCents: 0,
  });
});

test('a $5 reward cannot be reclaimed after $4 of it is spent', async () => {
  const { family, parent, kid } = await setUpFamily({ familyCents: 500 });
  await parent.run('completeChore', await family.createChore(kid));
  await family.authorizePurchase(kid, 400);

  await expect(parent.run('reclaimFromKid', { kidId: kid.id, amountCents: 500 })).rejects.toThrow(
    'only $1.00',
  );

  expect(await family.getBalances(kid)).toMatchObject({ familyCents: 0, spendCents: 100 });
});

test("a time zone change reaches the kid's record", async () => {
  const { family, parent, kid } = await setUpFamily();

  await parent.run('setTimeZone', { timeZone: 'Pacific/Honolulu' });

  expect(await family.getDocument('kids', kid.id)).toMatchObject({ timeZone: 'Pacific/Honolulu' });
});
