import { setUpFamily } from '../support/setup';

async function setUpExhaustedLimit(limitField, now) {
  const context = await setUpFamily({ spendCents: 5000, now });
  const { family, kid } = context;
  await family.setLimits(kid, { [limitField]: 1000 });
  const { purchaseId } = await family.authorizePurchase(kid, 1000);
  return { ...context, purchaseId };
}

test("the daily limit resets at the family's midnight", async () => {
  const { backend, family, kid } = await setUpExhaustedLimit('dailyCents');

  backend.clock.setCurrentInstant('2027-01-12T04:59:00Z');
  expect(await family.authorizePurchase(kid, 500)).toMatchObject({ reason: 'daily_limit' });
  backend.clock.setCurrentInstant('2027-01-12T05:00:00Z');
  expect(await family.authorizePurchase(kid, 500)).toMatchObject({ approved: true });
});

test('the weekly limit resets at Monday midnight after a clock change', async () => {
  const { backend, family, kid } = await setUpExhaustedLimit('weeklyCents', '2027-11-02T17:00:00Z');

  backend.clock.setCurrentInstant('2027-11-08T04:30:00Z');
  expect(await family.authorizePurchase(kid, 500)).toMatchObject({ reason: 'weekly_limit' });
  backend.clock.setCurrentInstant('2027-11-08T05:00:00Z');
  expect(await family.authorizePurchase(kid, 500)).toMatchObject({ approved: true });
});

test('a hold on one card counts against the other', async () => {
  const { backend, family, kid } = await setUpExhaustedLimit('dailyCents');
  const { cardId, last4 } = backend.issuer.getLatestCard(kid.id, 'physical');
  await kid.run('activateCard', { cardId, last4 });

  expect(await family.authorizePurchase(kid, 1, { cardType: 'physical' })).toMatchObject({
    reason: 'daily_limit',
  });
});

test.each(['reversePurchase', 'expirePurchase'])('%s restores the limit', async (method) => {
  const { backend, family, kid, purchases, purchaseId } = await setUpExhaustedLimit('dailyCents');

  await backend.deliverIssuerEvents(purchases[method](purchaseId));

  expect(await family.authorizePurchase(kid, 1000)).toMatchObject({ approved: true });
});

test('a refund does not restore the limit', async () => {
  const { backend, family, kid, purchases, purchaseId } = await setUpExhaustedLimit('dailyCents');

  await backend.deliverIssuerEvents(
    purchases.clearPurchase(purchaseId),
    purchases.refundPurchase(purchaseId),
  );

  expect(await family.authorizePurchase(kid, 1)).toMatchObject({ reason: 'daily_limit' });
});

test('a decline does not count toward a limit', async () => {
  const { family, kid } = await setUpFamily({ spendCents: 5000 });
  await family.setLimits(kid, { dailyCents: 1000 });

  await family.authorizePurchase(kid, 1001);

  expect(await family.authorizePurchase(kid, 1000)).toMatchObject({ approved: true });
});

test("a kid's budget blocks nothing", async () => {
  const { family, kid } = await setUpFamily({ spendCents: 5000 });

  await family.reference
    .collection('budgets')
    .doc(kid.id)
    .set({ id: kid.id, kidId: kid.id, weeklyCents: 100 });

  expect(await family.authorizePurchase(kid, 1000)).toMatchObject({ approved: true });
});

test('fixing identical declines sends the shortfall once', async () => {
  const { family, parent, kid } = await setUpFamily({ familyCents: 2000, spendCents: 500 });
  const declines = [
    await family.authorizePurchase(kid, 800),
    await family.authorizePurchase(kid, 800),
  ];

  await Promise.allSettled(
    declines.map(({ purchaseId }) => parent.run('fixDecline', { purchaseId })),
  );

  expect(await family.getBalances(kid)).toMatchObject({ familyCents: 1700, spendCents: 800 });
});

test('only the latest of identical declines is listed for the parent', async () => {
  const { backend, family, kid } = await setUpFamily();
  await family.authorizePurchase(kid, 800);

  const { purchaseId } = await family.authorizePurchase(kid, 800);
  await backend.drainOutbox();

  const filter = { needsAttention: true, isSuperseded: false };
  expect(await family.listDocuments('purchases', filter)).toMatchObject([{ id: purchaseId }]);
});

test("a decline does not supersede a sibling's identical one", async () => {
  const { backend, family, kid } = await setUpFamily();
  await family.authorizePurchase(await family.addKid({ firstName: 'Ben' }), 800);

  await family.authorizePurchase(kid, 800);
  await backend.drainOutbox();

  expect(await family.listDocuments('purchases', { isSuperseded: true })).toEqual([]);
});

test('a decline ignores identical ones that are too old to be listed', async () => {
  const { backend, family, kid } = await setUpFamily();
  await family.authorizePurchase(kid, 800);
  backend.clock.setCurrentInstant('2027-01-19T17:00:00Z');

  await family.authorizePurchase(kid, 800);
  await backend.drainOutbox();

  expect(await family.listDocuments('purchases', { isSuperseded: true })).toEqual([]);
});

test('concurrent changes to different limits and blocks all apply', async () => {
  const { family, parent, kid } = await setUpFamily();
  const kidId = kid.id;

  await Promise.all([
    parent.run('setSpendingLimit', { kidId, field: 'dailyCents', limitCents: 500 }),
    parent.run('setCategoryBlock', { kidId, block: 'gaming', blocked: true }),
    parent.run('setCategoryBlock', { kidId, block: 'atm', blocked: false }),
  ]);

  expect(await family.getDocument('limits', kidId)).toMatchObject({
    dailyCents: 500,
    atmAllowed: true,
    blockedCategories: ['gambling', 'adult', 'gaming'],
  });
});
