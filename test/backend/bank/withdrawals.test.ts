import { setUpFamily, takeLoggedErrors } from '../support/setup';

test('the last 37 cents are debited at once', async () => {
  const { backend, family } = await setUpFamily({ familyCents: 37, spendCents: 500 });

  await family.createWithdrawal(37);

  expect(await family.getFamilyBalance()).toBe(0);
  expect(backend.bank.getFamilyTotals(family.id).pendingOutCents).toBe(37);
});

test('a wrong PIN moves nothing', async () => {
  const { family } = await setUpFamily({ familyCents: 500 });

  await expect(family.createWithdrawal(500, '9999')).rejects.toThrow("PIN isn't right");

  expect(await family.getFamilyBalance()).toBe(500);
});

test('a definite failure restores the balance', async () => {
  const { backend, family } = await setUpFamily({ familyCents: 500 });
  jest
    .spyOn(backend.bank, 'createTransfer')
    .mockResolvedValueOnce({ status: 'failed', returnCode: 'R02' });

  await family.createWithdrawal(500);

  expect(await family.getFamilyBalance()).toBe(500);
});

test('a timeout restores nothing and is retried under the same key', async () => {
  const { backend, family } = await setUpFamily({ familyCents: 500 });
  const createTransfer = jest
    .spyOn(backend.bank, 'createTransfer')
    .mockRejectedValueOnce(new Error('Timeout'));

  const transferId = await family.createWithdrawal(500);
  await backend.runJobsAt('2027-01-11T18:00:00Z');

  expect(takeLoggedErrors()).toHaveLength(1);
  expect(createTransfer.mock.calls).toMatchObject([[{ transferId }], [{ transferId }]]);
  expect(await family.listLedger({ sourceId: transferId })).toMatchObject([{ kind: 'withdrawal' }]);
});
