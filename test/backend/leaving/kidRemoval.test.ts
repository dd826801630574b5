import { KID_INPUT } from '../support/inputs';
import { setUpFamily } from '../support/setup';

async function returnFundsAndRemove(parent, kid) {
  await parent.run('returnKidFunds', { kidId: kid.id });
  await parent.run('removeKid', { kidId: kid.id });
}

describe('removal is rejected', () => {
  test('while money is left in the vault', async () => {
    const { parent, kid } = await setUpFamily({ familyCents: 499, spendCents: 1 });
    await kid.run('moveVault', { kidId: kid.id, direction: 'in', amountCents: 1 });

    await expect(parent.run('removeKid', { kidId: kid.id })).rejects.toThrow(
      "Return this kid's money",
    );
  });

  test('while a hold is pending', async () => {
    const { family, parent, kid } = await setUpFamily({ spendCents: 500 });
    await family.authorizePurchase(kid, 500);

    await expect(returnFundsAndRemove(parent, kid)).rejects.toThrow('pending card purchases');
  });

  test('while a chore is submitted', async () => {
    const { family, parent, kid } = await setUpFamily();
    await kid.run('submitChore', await family.createChore(kid));

    await expect(returnFundsAndRemove(parent, kid)).rejects.toThrow('submitted chores');
  });
});

test('spend, vault and goals all return to the family', async () => {
  const { family, parent, kid } = await setUpFamily({ spendCents: 1000 });
  const { goalId } = await kid.run('saveGoal', { kidId: kid.id, name: 'Bike', targetCents: 300 });
  await kid.run('moveVault', { kidId: kid.id, direction: 'in', amountCents: 400, goalId });

  await returnFundsAndRemove(parent, kid);

  expect(await family.getFamilyDocument()).toMatchObject({ familyBalanceCents: 1000, kidCount: 0 });
});

test('removal ends cards, schedules and devices', async () => {
  const { backend, family, parent, kid } = await setUpFamily({ familyCents: 5000 });
  await family.setAllowance(kid);
  await family.createChore(kid, { repeat: 'daily' });

  await returnFundsAndRemove(parent, kid);
  await backend.runJobsAt('2027-01-20T17:00:00Z');

  expect(Object.values(backend.issuer.state.cards)).toMatchObject([
    { state: 'cancelled' },
    { state: 'cancelled' },
  ]);
  expect(await family.listDocuments('paydays')).toEqual([]);
  expect(await family.listDocuments('chores')).toEqual([]);
  await expect(kid.run('signOut')).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('removal erases the date of birth from the family export', async () => {
  const { parent, kid } = await setUpFamily();

  await parent.run('removeKid', { kidId: kid.id });

  expect((await parent.run('exportFamilyData')).text).not.toContain(KID_INPUT.dob);
});

test.each([
  ['refund goes to', 'refundPurchase', 300, 900],
  ['clearing is paid by', 'clearPurchase', { amountCents: 100 }, 500],
])('after removal, a late %s the family', async (_name, method, argument, familyCents) => {
  const { backend, family, parent, kid, purchases } = await setUpFamily({ spendCents: 1000 });
  const purchaseId = await family.completePurchase(kid, 400);
  await returnFundsAndRemove(parent, kid);

  await backend.deliverIssuerEvents(purchases[method](purchaseId, argument));

  expect(await family.getBalances(kid)).toEqual({ familyCents, spendCents: 0, vaultCents: 0 });
});
