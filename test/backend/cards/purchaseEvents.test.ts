import { setUpFamily } from '../support/setup';

async function setUpHold({ familyCents = 0 } = {}) {
  const context = await setUpFamily({ familyCents, spendCents: 3000 });
  const { purchaseId } = await context.family.authorizePurchase(context.kid, 2000);
  return { ...context, purchaseId };
}

describe('a $20 hold on $30 of spend', () => {
  test.each([
    ['clears for less', [['clearPurchase', { amountCents: 1500 }]], 1500, 'cleared'],
    ['clears for more', [['clearPurchase', { amountCents: 2400 }]], 600, 'cleared'],
    ['clears in part', [['clearPurchase', { amountCents: 500, isFinal: false }]], 1000, 'pending'],
    [
      'clears twice',
      [
        ['clearPurchase', { amountCents: 500, isFinal: false }],
        ['clearPurchase', { amountCents: 700 }],
      ],
      1800,
      'cleared',
    ],
    ['is reversed in part', [['reversePurchase', 500]], 1500, 'pending'],
    ['is reversed in full', [['reversePurchase']], 3000, 'reversed'],
    ['expires', [['expirePurchase']], 3000, 'expired'],
    [
      'clears after expiry',
      [['expirePurchase'], ['clearPurchase', { amountCents: 2000 }]],
      1000,
      'cleared',
    ],
    ['is declined by the issuer', [['declinePurchase']], 3000, 'declined'],
  ])('%s', async (_name, steps, spendCents, status) => {
    const { backend, family, kid, purchases, purchaseId } = await setUpHold();

    await backend.deliverIssuerEvents(
      ...steps.map(([method, argument]) => purchases[method](purchaseId, argument)),
    );

    expect(await family.getBalances(kid)).toMatchObject({ familyCents: 0, spendCents });
    expect(await family.getDocument('purchases', purchaseId)).toMatchObject({ status });
  });

  test('gets an $8 refund once when it is delivered twice, and its category shows $12', async () => {
    const { backend, family, kid, purchases, purchaseId } = await setUpHold();
    const clearing = purchases.clearPurchase(purchaseId);
    const refund = purchases.refundPurchase(purchaseId, 800);

    await backend.deliverIssuerEvents(clearing, refund, refund);

    expect(await family.getBalances(kid)).toMatchObject({ spendCents: 1800 });
    expect(await family.sumRollupCounter(kid, 'spent_food')).toBe(1200);
  });
});

describe('a clearing $5 above spend', () => {
  async function setUpCover(familyCents) {
    const context = await setUpHold({ familyCents });
    const { backend, purchases, purchaseId } = context;
    await backend.deliverIssuerEvents(purchases.clearPurchase(purchaseId, { amountCents: 3500 }));
    return context;
  }

  test('is covered by a visible entry and an alert', async () => {
    const { family, parent, purchaseId } = await setUpCover(1000);

    expect(await family.listLedger({ trigger: 'purchase_cover' })).toMatchObject([
      { kind: 'to_kid', amountCents: 500 },
    ]);
    expect(await family.listNotifications(parent, { refId: purchaseId })).toMatchObject([
      { title: 'The family covered $5.00 for Ava' },
    ]);
  });

  test('overdraws a family that has too little', async () => {
    const { family } = await setUpCover(100);

    expect(await family.getFamilyDocument()).toMatchObject({
      familyBalanceCents: -400,
      overdraftCause: 'covered_purchase',
    });
  });

  test('is repaid to the family before a refund reaches spend', async () => {
    const { backend, family, kid, purchases, purchaseId } = await setUpCover(1000);

    await backend.deliverIssuerEvents(
      purchases.refundPurchase(purchaseId, 300),
      purchases.refundPurchase(purchaseId, 300),
    );

    expect(await family.getBalances(kid)).toMatchObject({ familyCents: 1000, spendCents: 100 });
  });
});

describe('without an authorization', () => {
  test('a clearing ignores the lock, limits and blocks', async () => {
    const { backend, family, kid, purchases } = await setUpFamily({ spendCents: 1000 });
    await family.setLimits(kid, { dailyCents: 0 });
    await kid.run('setCardLock', { kidId: kid.id, locked: true });
    const card = backend.issuer.getLatestCard(kid.id);
    const purchaseId = purchases.createPurchase(card, { merchant: 'Lotto', mcc: '7995' });

    await backend.deliverIssuerEvents(purchases.clearPurchase(purchaseId, { amountCents: 400 }));

    expect(await family.getBalances(kid)).toMatchObject({ spendCents: 600 });
  });

  test('a refund to a cancelled card reaches spend', async () => {
    const { backend, family, parent, kid, purchases } = await setUpFamily();
    const card = backend.issuer.getLatestCard(kid.id);
    await parent.run('replaceCard', { cardId: card.cardId });
    const purchaseId = purchases.createPurchase(card, { merchant: 'Books', mcc: '5942' });

    await backend.deliverIssuerEvents(purchases.refundPurchase(purchaseId, 400));

    expect(await family.getBalances(kid)).toMatchObject({ spendCents: 400 });
  });
});

test('a dispute locks the card and reaches the issuer', async () => {
  const { family, kid, purchases, purchaseId } = await setUpHold();

  await kid.run('disputePurchase', { purchaseId });

  expect(purchases.getPurchase(purchaseId).dispute).toMatchObject({ status: 'open' });
  expect(await family.authorizePurchase(kid, 1)).toMatchObject({ reason: 'card_locked' });
});
