import { setUpFamily } from '../support/setup';

test('an entry names both accounts, its actor and its refId', async () => {
  const { family, parent, kid } = await setUpFamily({ familyCents: 2000 });

  await parent.run('sendToKid', { refId: 'send-1', kidId: kid.id, amountCents: 500 });

  expect(await family.listLedger({ kind: 'to_kid' })).toMatchObject([
    {
      from: 'family',
      to: 'spend',
      amountCents: 500,
      actorId: parent.id,
      refId: 'send-1',
      day: '2027-01-11',
    },
  ]);
});

test("a kid's entry does not contain the family balance", async () => {
  const { family, kid } = await setUpFamily({ familyCents: 2000, spendCents: 500 });

  const [entry] = await family.listLedger({ kidId: kid.id });

  expect(entry.balancesAfter).toEqual({ spend: 500, vault: 0 });
});

test('a payment above the family balance reports the shortfall', async () => {
  const { parent, kid } = await setUpFamily({ familyCents: 500 });

  const payment = parent.run('sendToKid', { kidId: kid.id, amountCents: 800 });

  await expect(payment).rejects.toMatchObject({ details: { shortfallCents: 300 } });
});

test("entries accumulate in the kid's monthly rollup", async () => {
  const { family, kid } = await setUpFamily({ spendCents: 2000 });

  await family.authorizePurchase(kid, 300);
  await family.authorizePurchase(kid, 200);

  const rollup = await family.getDocument('rollups', `${kid.id}_2027-01`);
  expect(rollup.countersByDay['2027-01-11']).toMatchObject({
    net_spend: 1500,
    spent_food: 500,
    count_purchase: 2,
  });
});
