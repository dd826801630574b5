import { setUpFamily } from '../support/setup';

/** A kid with $100, a $10 purchase limit and an approved pass for $30. */
async function setUpPass() {
  const context = await setUpFamily({ spendCents: 10_000 });
  const { family, parent, kid } = context;
  await family.setLimits(kid, { perTxnCents: 1000 });
  const { requestId } = await kid.run('requestPass', {
    kidId: kid.id,
    amountCents: 3000,
    category: 'food',
  });
  await parent.run('approveRequest', { requestId });
  return { ...context, requestId };
}

async function authorizeIncrement({ backend, purchases }, purchaseId, amountCents) {
  const request = purchases.requestAuthorization(purchaseId, amountCents);
  return purchases.completeAuthorization(request, await backend.deliverAuthorization(request));
}

test('a pass approves exactly one of several concurrent purchases', async () => {
  const { family, kid } = await setUpPass();

  const decisions = await Promise.all([1, 2, 3].map(() => family.authorizePurchase(kid, 1200)));

  expect(decisions.filter(({ approved }) => approved)).toHaveLength(1);
});

test('a purchase within the limits does not consume the pass', async () => {
  const { family, kid } = await setUpPass();

  await family.authorizePurchase(kid, 1000);

  expect(await family.authorizePurchase(kid, 3000)).toMatchObject({ approved: true });
});

test('a $0 verification in a blocked category does not consume the pass', async () => {
  const { family, parent, kid } = await setUpFamily({ spendCents: 1000 });
  await family.setLimits(kid, { blockedCategories: ['gaming'] });
  const input = { kidId: kid.id, amountCents: 500, category: 'gaming' };
  await parent.run('approveRequest', await kid.run('requestPass', input));

  const verification = await family.authorizePurchase(kid, 0, { mcc: '5816' });
  const charge = await family.authorizePurchase(kid, 500, { mcc: '5816' });

  expect([verification.approved, charge.approved]).toEqual([true, true]);
});

test('incremental authorizations share the ceiling', async () => {
  const context = await setUpPass();
  const { purchaseId } = await context.family.authorizePurchase(context.kid, 2000);

  expect(await authorizeIncrement(context, purchaseId, 1000)).toMatchObject({ approved: true });
  expect(await authorizeIncrement(context, purchaseId, 1)).toMatchObject({ approved: false });
});

test('an increment that exceeds a limit consumes the pass', async () => {
  const context = await setUpPass();
  const { family, kid } = context;
  const { purchaseId } = await family.authorizePurchase(kid, 800);

  await authorizeIncrement(context, purchaseId, 800);

  expect(await family.authorizePurchase(kid, 1200)).toMatchObject({ reason: 'per_purchase_limit' });
});

test('an issuer decline makes the pass available again', async () => {
  const { backend, family, kid, purchases } = await setUpPass();
  const { purchaseId } = await family.authorizePurchase(kid, 3000);

  await backend.deliverIssuerEvents(purchases.declinePurchase(purchaseId));

  expect(await family.authorizePurchase(kid, 3000)).toMatchObject({ approved: true });
});

test('a pass expires after 24 hours', async () => {
  const { backend, family, kid } = await setUpPass();

  backend.clock.advanceMinutes(24 * 60);

  expect(await family.authorizePurchase(kid, 3000)).toMatchObject({ reason: 'per_purchase_limit' });
});

test('a revoked pass approves nothing', async () => {
  const { family, parent, kid, requestId } = await setUpPass();

  await parent.run('revokePass', { kidId: kid.id, requestId });

  expect(await family.authorizePurchase(kid, 3000)).toMatchObject({ reason: 'per_purchase_limit' });
});

test('setLimits keeps a pass', async () => {
  const { family, kid } = await setUpPass();

  await family.setLimits(kid, { perTxnCents: 500 });

  expect(await family.authorizePurchase(kid, 3000)).toMatchObject({ approved: true });
});

test.each([
  ['gambling', 'never works there'],
  ['adult', 'never works there'],
  ['food', "don't need a pass"],
])('a pass request for %s without limits is rejected', async (category, expectedMessage) => {
  const { kid } = await setUpFamily();

  const request = kid.run('requestPass', { kidId: kid.id, amountCents: 500, category });

  await expect(request).rejects.toThrow(expectedMessage);
});
