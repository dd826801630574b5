import { dispatchJob } from '../../../functions/src/core/jobs';
import { reconcileLedgerJob } from '../../../functions/src/reconciliation/reconcileLedger';
import { PARENT_PIN } from '../support/inputs';
import { setUpFamily, takeLoggedErrors } from '../support/setup';

/** Runs the jobs a day later, and returns the discrepancies that they report. */
async function runNightlyJobs(backend) {
  backend.clock.advanceMinutes(24 * 60);
  await backend.runJobs();
  return takeLoggedErrors().flatMap(([, report]) => report.discrepancies);
}

test('a consistent family gets a checkpoint and no report', async () => {
  const { backend, family, kid } = await setUpFamily({ familyCents: 700, spendCents: 300 });

  expect(await runNightlyJobs(backend)).toEqual([]);
  expect(await family.getDocument('ledgerCheckpoints', family.id)).toMatchObject({
    sequence: 2,
    balances: { family: 700, [`spend_${kid.id}`]: 300 },
  });
});

test('one cent of drift is reported and left uncorrected', async () => {
  const { backend, family } = await setUpFamily({ familyCents: 700 });
  await family.reference.update({ familyBalanceCents: 701 });

  expect(await runNightlyJobs(backend)).toEqual([
    'Balance family is 701 cents, but the ledger gives 700',
  ]);
  expect(await family.getFamilyBalance()).toBe(701);
});

test("a change to only a kid's balances is reconciled", async () => {
  const { backend, family, kid } = await setUpFamily({ spendCents: 700 });
  await runNightlyJobs(backend);
  await kid.run('moveVault', { kidId: kid.id, direction: 'in', amountCents: 100 });
  await family.reference.collection('kids').doc(kid.id).update({ vaultCents: 99 });

  expect(await runNightlyJobs(backend)).toEqual([
    `Balance vault_${kid.id} is 99 cents, but the ledger gives 100`,
  ]);
});

test('a missing entry is reported, even one that moved no money', async () => {
  const { backend, family, kid } = await setUpFamily({ spendCents: 700 });
  await family.authorizePurchase(kid, 9000);
  const [decline] = await family.listLedger({ kind: 'decline' });
  await family.reference.collection('ledger').doc(decline.id).delete();

  expect(await runNightlyJobs(backend)).toEqual([
    'ledgerSequence is 3, but the ledger has 2 entries',
  ]);
});

test('entries before the checkpoint are not read again', async () => {
  const { backend, family, kid } = await setUpFamily({ spendCents: 700 });
  await runNightlyJobs(backend);
  const [load] = await family.listLedger();
  // Reading this entry would now fail its schema.
  await family.reference.collection('ledger').doc(load.id).update({ kind: 'invalid' });
  await family.authorizePurchase(kid, 100);

  expect(await runNightlyJobs(backend)).toEqual([]);
  expect(await family.getDocument('ledgerCheckpoints', family.id)).toMatchObject({ sequence: 3 });
});

test("an unchanged family is not returned by the job's query", async () => {
  const { backend } = await setUpFamily({ spendCents: 700 });
  await runNightlyJobs(backend);
  backend.clock.advanceMinutes(24 * 60);

  await dispatchJob(backend.runtime, reconcileLedgerJob);

  expect(await backend.listOutboxEntries()).toEqual([]);
});

test('a change after midnight does not postpone the check of the day before', async () => {
  const { backend, family, kid } = await setUpFamily({ spendCents: 700 });
  backend.clock.setCurrentInstant('2027-01-12T05:00:00Z');
  await family.authorizePurchase(kid, 100);

  await backend.runJobs();

  expect(await family.getDocument('ledgerCheckpoints', family.id)).toMatchObject({ sequence: 3 });
});

test('purchases during the job cause no false report', async () => {
  const { backend, family, kid } = await setUpFamily({ spendCents: 700 });
  await backend.drainOutbox();

  const discrepancies = runNightlyJobs(backend);
  for (let index = 0; index < 10; index += 1) await family.authorizePurchase(kid, 10);

  expect(await discrepancies).toEqual([]);
});

test('a balance left on a closed family is reported', async () => {
  const { backend, family, parent, kid } = await setUpFamily({ spendCents: 700 });
  await family.completePurchase(kid, 700);
  await parent.run('closeFamily', { pin: PARENT_PIN });
  const [load] = await family.listDocuments('transfers');
  await backend.deliverBankEvents(backend.bank.returnTransfer(load.id));

  expect(await runNightlyJobs(backend)).toEqual([
    'The family is closed with a balance of -700 cents',
  ]);
});
