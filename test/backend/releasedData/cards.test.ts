import { takeLoggedErrors } from '../support/setup';
import { listReleasedVersions } from './support/fixtureFiles';
import { loadFixture } from './support/loadFixture';

const REFUSAL = { code: 'failed-precondition' };

describe.each(listReleasedVersions())('the cards and requests of version %s', (version) => {
  let fixture, backend, family, owner, ava, ben;

  beforeEach(async () => {
    fixture = await loadFixture(version);
    ({ backend, family, owner, ava, ben } = fixture);
  });

  test('the pending $6.50 hold clears with only its round-up debited', async () => {
    const { spendCents } = await family.getBalances(ava);

    await backend.deliverIssuerEvents(backend.issuer.purchases.clearPurchase(fixture.holdId));

    expect(await family.getBalances(ava)).toMatchObject({ spendCents: spendCents - 50 });
  });

  test('the pending hold counts toward the daily limit', async () => {
    await owner.run('setSpendingLimit', { kidId: ava.id, field: 'perTxnCents', limitCents: null });

    const answer = await ava.run('checkPurchase', {
      kidId: ava.id,
      amountCents: 3000,
      category: 'books',
    });

    expect(answer.decline).toMatchObject({ reason: 'daily_limit', excessCents: 650 + 3000 - 2000 });
  });

  test('the blocked store is declined', async () => {
    const decision = await family.authorizePurchase(ava, 100, { merchant: 'Gem Quest' });

    expect(decision.reason).toBe('blocked_merchant');
  });

  test('the active pass works once', async () => {
    const firstDecision = await family.authorizePurchase(ava, 2500);
    const secondDecision = await family.authorizePurchase(ava, 2500);

    expect([firstDecision.approved, secondDecision.approved]).toEqual([true, false]);
  });

  test('approving the money request sends the money', async () => {
    const { spendCents } = await family.getBalances(ava);

    await owner.run('approveRequest', { requestId: fixture.moneyRequestId });

    expect(await family.getBalances(ava)).toMatchObject({ spendCents: spendCents + 400 });
  });

  test('approving the pass request grants the pass', async () => {
    await owner.run('approveRequest', { requestId: fixture.passRequestId });

    expect(await family.authorizePurchase(ava, 3000)).toMatchObject({ approved: true });
  });

  test('the two open requests count toward the limit of three', async () => {
    await ava.run('requestMoney', { kidId: ava.id, amountCents: 100 });

    await expect(
      ava.run('requestMoney', { kidId: ava.id, amountCents: 200 }),
    ).rejects.toMatchObject(REFUSAL);
  });

  test('a denied request no longer counts toward the limit', async () => {
    await owner.run('denyRequest', { requestId: fixture.moneyRequestId });

    for (const amountCents of [100, 200])
      await ava.run('requestMoney', { kidId: ava.id, amountCents });

    expect(await family.listDocuments('requests', { status: 'pending' })).toHaveLength(3);
  });

  test('fixing the limit decline raises the limit', async () => {
    await owner.run('fixDecline', { purchaseId: fixture.limitDeclineId });

    expect(await family.getDocument('limits', ava.id)).toMatchObject({ perTxnCents: 4000 });
  });

  test('one fix answers both identical balance declines', async () => {
    await owner.run('fixDecline', { purchaseId: fixture.balanceDeclineId });

    expect(await family.getBalances(ben)).toMatchObject({ spendCents: 1800 });
    expect(
      await family.listDocuments('purchases', { kidId: ben.id, needsAttention: true }),
    ).toEqual([]);
  });

  test('a new identical decline supersedes the stored ones', async () => {
    const { purchaseId } = await family.authorizePurchase(ben, 1800);
    await backend.drainOutbox();
    // One of the stored outbox entries is a report that logs an error.
    expect(takeLoggedErrors()).toHaveLength(1);

    const filter = { kidId: ben.id, needsAttention: true, isSuperseded: false };
    expect(await family.listDocuments('purchases', filter)).toMatchObject([{ id: purchaseId }]);
  });
});
