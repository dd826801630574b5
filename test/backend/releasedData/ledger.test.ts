import { ledgerArea } from '../../simulation/areas/ledger';
import { listReleasedVersions } from './support/fixtureFiles';
import { loadFixture, loadFixtureAndDrainOutbox } from './support/loadFixture';

const NEXT_MIDNIGHT = '2027-01-20T05:00:00.000Z';

async function listViolations({ backend, family }, invariantName) {
  return ledgerArea.invariants[invariantName]({ backend, family }, await family.listLedger());
}

describe.each(listReleasedVersions())('the ledger of version %s', (version) => {
  test('replays to the stored balances', async () => {
    const fixture = await loadFixture(version);

    expect(await listViolations(fixture, 'balances equal the replayed ledger')).toEqual([]);
  });

  test("still agrees with the providers' records after a settlement and two weeks of jobs", async () => {
    const fixture = await loadFixtureAndDrainOutbox(version);
    const { backend, pendingLoadId } = fixture;

    await backend.deliverBankEvents(backend.bank.settleTransfer(pendingLoadId));
    await backend.runJobsAt('2027-02-02T17:00:00.000Z');

    expect(await listViolations(fixture, "our total equals the bank's and the issuer's")).toEqual(
      [],
    );
  });

  test('is reconciled at the next midnight, with no discrepancy', async () => {
    const { backend, family } = await loadFixtureAndDrainOutbox(version);

    await backend.runJobsAt(NEXT_MIDNIGHT);

    expect(await family.getDocument('ledgerCheckpoints', family.id)).toMatchObject({
      sequence: (await family.listLedger()).length,
      discrepancies: [],
    });
  });

  test('a replayed refId returns its first result', async () => {
    const { owner, loadInput, pendingLoadId } = await loadFixture(version);

    expect(await owner.run('createLoad', loadInput)).toEqual({ transferId: pendingLoadId });
  });

  test('a used refId is refused with other input', async () => {
    const { owner, loadInput } = await loadFixture(version);

    await expect(owner.run('createLoad', { ...loadInput, amountCents: 900 })).rejects.toMatchObject(
      {
        code: 'already-exists',
      },
    );
  });

  test('a redelivered clearing is not debited again', async () => {
    const { backend, family, ben, clearingEvent } = await loadFixture(version);

    const response = await backend.deliverIssuerEvents(clearingEvent);

    expect(response.status).toBe(200);
    expect(await family.getBalances(ben)).toMatchObject({ spendCents: 1500 });
  });

  test("a statement lists an earlier month's purchase", async () => {
    const { owner, ava } = await loadFixture(version);

    const { text } = await owner.run('exportStatement', { kidId: ava.id, month: '2026-11' });

    expect(text).toMatch(/Streamly.*-9\.99/);
  });

  test("a closed family's late refund goes to its bank", async () => {
    const { backend, closedFamily, closedFamilyPurchaseId } =
      await loadFixtureAndDrainOutbox(version);

    await backend.deliverIssuerEvents(
      backend.issuer.purchases.refundPurchase(closedFamilyPurchaseId, 300),
    );

    expect(backend.bank.getFamilyTotals(closedFamily.id).pendingOutCents).toBe(200 + 300);
  });
});
