import { setUpFamily } from '../support/setup';

async function setUpRoundUps(spendCents = 1000) {
  const context = await setUpFamily({ familyCents: 500, spendCents });
  await context.family.setSavings(context.kid, { roundUps: true });
  return context;
}

test('round-ups are off by default', async () => {
  const { family, kid } = await setUpFamily({ spendCents: 1000 });

  await family.completePurchase(kid, 340);

  expect((await family.getBalances(kid)).vaultCents).toBe(0);
});

test('a pending purchase is not rounded up', async () => {
  const { family, kid } = await setUpRoundUps();

  await family.authorizePurchase(kid, 340);

  expect((await family.getBalances(kid)).vaultCents).toBe(0);
});

test('the cleared amount is rounded up, not the hold', async () => {
  const { backend, family, kid, purchases } = await setUpRoundUps();
  const { purchaseId } = await family.authorizePurchase(kid, 340);

  await backend.deliverIssuerEvents(purchases.clearPurchase(purchaseId, { amountCents: 425 }));

  expect(await family.getBalances(kid)).toMatchObject({ spendCents: 500, vaultCents: 75 });
});

test('a purchase that clears in parts is rounded up once, on its total', async () => {
  const { backend, family, kid, purchases } = await setUpRoundUps();
  const { purchaseId } = await family.authorizePurchase(kid, 340);

  await backend.deliverIssuerEvents(
    purchases.clearPurchase(purchaseId, { amountCents: 110, isFinal: false }),
    purchases.clearPurchase(purchaseId, { amountCents: 230 }),
  );

  expect((await family.getBalances(kid)).vaultCents).toBe(60);
});

test('a partial refund does not round up again', async () => {
  const { backend, family, kid, purchases } = await setUpRoundUps();
  const purchaseId = await family.completePurchase(kid, 340);

  await backend.deliverIssuerEvents(purchases.refundPurchase(purchaseId, 100));

  expect((await family.getBalances(kid)).vaultCents).toBe(60);
});

test('nothing moves when spend does not cover the change', async () => {
  const { family, kid } = await setUpRoundUps(399);

  await family.completePurchase(kid, 340);

  expect(await family.getBalances(kid)).toMatchObject({ spendCents: 59, vaultCents: 0 });
});

test('a round-up does not count toward a spending limit', async () => {
  const { family, kid } = await setUpRoundUps();
  await family.setLimits(kid, { dailyCents: 500 });
  await family.completePurchase(kid, 340);

  expect((await family.authorizePurchase(kid, 160)).approved).toBe(true);
});
