import { setUpFamily, takeLoggedErrors } from '../support/setup';

test('an approval takes the money at once and shows as pending', async () => {
  const { family, kid } = await setUpFamily({ spendCents: 1000 });

  const { purchaseId } = await family.authorizePurchase(kid, 300);

  expect(await family.getBalances(kid)).toMatchObject({ spendCents: 700 });
  expect(await family.getDocument('purchases', purchaseId)).toMatchObject({ status: 'pending' });
});

test('a decline is logged with its reason and moves nothing', async () => {
  const { family, kid } = await setUpFamily({ spendCents: 5000 });
  await family.setLimits(kid, { perTxnCents: 1500 });

  await family.authorizePurchase(kid, 2000);

  expect(await family.listLedger({ kind: 'decline' })).toMatchObject([
    {
      amountCents: 0,
      balancesAfter: { spend: 5000 },
      decline: { reason: 'per_purchase_limit', excessCents: 500 },
    },
  ]);
});

test('a $0 check is approved and holds nothing', async () => {
  const { family, kid } = await setUpFamily();

  expect(await family.authorizePurchase(kid, 0)).toMatchObject({ approved: true });
  expect(await family.listLedger()).toEqual([]);
});

test('a new kid cannot use an ATM', async () => {
  const { family, kid } = await setUpFamily({ spendCents: 1000 });

  expect(await family.authorizePurchase(kid, 100, { channel: 'atm' })).toMatchObject({
    reason: 'blocked_category',
  });
});

test('concurrent purchases cannot overspend', async () => {
  const { family, kid } = await setUpFamily({ spendCents: 1000 });

  const results = await Promise.all(
    [400, 400, 400].map((cents) => family.authorizePurchase(kid, cents)),
  );

  expect(results.filter(({ approved }) => approved)).toHaveLength(2);
  expect(await family.getBalances(kid)).toMatchObject({ spendCents: 200 });
});

test('a database failure gives an explicit decline', async () => {
  const { backend, family, kid } = await setUpFamily({ spendCents: 1000 });
  jest.spyOn(backend.runtime.firestore, 'getAll').mockRejectedValueOnce(new Error('Unavailable'));

  expect(await family.authorizePurchase(kid, 100)).toMatchObject({ approved: false });
  expect(takeLoggedErrors()).toHaveLength(1);
});

describe('an increment to a $10 authorization', () => {
  async function setUpHold(limits) {
    const context = await setUpFamily({ spendCents: 5000 });
    const { backend, family, kid, purchases } = context;
    await family.setLimits(kid, limits);
    const { purchaseId } = await family.authorizePurchase(kid, 1000);
    const requestIncrement = async (amountCents) =>
      (await backend.deliverAuthorization(purchases.requestAuthorization(purchaseId, amountCents)))
        .body;
    return { ...context, purchaseId, requestIncrement };
  }

  test('holds once when it is delivered twice', async () => {
    const { backend, family, kid, purchases, purchaseId } = await setUpHold();
    const request = purchases.requestAuthorization(purchaseId, 500);

    await backend.deliverAuthorization(request);
    await backend.deliverAuthorization(request);

    expect(await family.getBalances(kid)).toMatchObject({ spendCents: 3500 });
  });

  test('cannot take the purchase past the per-purchase limit', async () => {
    const { requestIncrement } = await setUpHold({ perTxnCents: 1500 });

    expect(await requestIncrement(501)).toMatchObject({ reason: 'per_purchase_limit' });
    expect(await requestIncrement(500)).toMatchObject({ approved: true });
  });

  test("cannot take the purchase's day past the daily limit on a later day", async () => {
    const { backend, requestIncrement } = await setUpHold({ dailyCents: 1000 });

    backend.clock.setCurrentInstant('2027-01-12T17:00:00Z');

    expect(await requestIncrement(1000)).toMatchObject({ reason: 'daily_limit' });
  });

  test('is declined once the hold has expired', async () => {
    const { backend, purchases, purchaseId, requestIncrement } = await setUpHold();

    await backend.deliverIssuerEvents(purchases.expirePurchase(purchaseId));

    expect(await requestIncrement(50_000)).toMatchObject({ approved: false });
  });
});
