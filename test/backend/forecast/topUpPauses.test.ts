import { PARENT_PIN } from '../support/inputs';
import { setUpFamily } from '../support/setup';
import { listPendingTopUps, setAutoTopUp, setUpPendingTopUp } from './support/topUps';

const TOMORROW_NOON = '2027-01-12T17:00:00Z';

async function expectTopUpPaused(family, expectedReason) {
  await family.backend.runJobsAt(TOMORROW_NOON);
  expect(await listPendingTopUps(family)).toEqual([]);
  expect((await family.getFamilyDocument()).autoTopUp.pauseReason).toBe(expectedReason);
}

async function setUpFailedTopUp(fields) {
  const context = await setUpPendingTopUp(fields);
  await context.backend.deliverBankEvents(
    context.backend.bank.failTransfer(context.topUp.id, 'R01'),
  );
  return context;
}

test('a failed top-up pauses automatic top-up', async () => {
  const { family } = await setUpFailedTopUp();

  await expectTopUpPaused(family, 'load_failed');
});

test("the failure's alert says how to resume", async () => {
  const { family, parent } = await setUpFailedTopUp();

  const [{ body }] = await family.listNotifications(parent, { title: 'Your $50.00 load failed' });

  expect(body).toContain(
    'Automatic top-up is paused. The account owner can resume it in Settings.',
  );
});

test('after resuming, a failed top-up does not count toward the monthly cap', async () => {
  const { backend, family } = await setUpFailedTopUp({ monthlyCapCents: 5000 });

  await setAutoTopUp(family, { monthlyCapCents: 5000 });
  await backend.runJobs();

  expect(await listPendingTopUps(family)).toMatchObject([{ amountCents: 5000 }]);
});

test('a returned manual load pauses it', async () => {
  const { backend, family } = await setUpFamily();
  const transferId = await family.loadAndSettle(5000);
  await setAutoTopUp(family);

  await backend.deliverBankEvents(backend.bank.returnTransfer(transferId, 'R01'));

  await expectTopUpPaused(family, 'load_failed');
});

test('cancelling a top-up pauses it', async () => {
  const { family, parent, topUp } = await setUpPendingTopUp();

  await parent.run('cancelLoad', { transferId: topUp.id });

  await expectTopUpPaused(family, 'top_up_cancelled');
});

test('a withdrawal that crosses the threshold pauses it', async () => {
  const { family } = await setUpFamily({ familyCents: 5000 });
  await setAutoTopUp(family);

  await family.createWithdrawal(3001);

  await expectTopUpPaused(family, 'withdrawal');
});

test('a withdrawal that leaves enough does not pause it', async () => {
  const { family } = await setUpFamily({ familyCents: 5000 });
  await setAutoTopUp(family);

  await family.createWithdrawal(3000);

  expect((await family.getFamilyDocument()).autoTopUp.pauseReason).toBeNull();
});

test('removing its account pauses it, even when another is linked', async () => {
  const { family, parent } = await setUpFamily();
  await family.linkBankAccount({ last4: '2002' });
  await setAutoTopUp(family);

  await parent.run('removeBankAccount', { bankAccountId: family.bankAccountId });

  await expectTopUpPaused(family, 'account_unavailable');
});

test('a failed withdrawal that invalidates its account pauses it', async () => {
  const { backend, family } = await setUpFamily({ familyCents: 5000 });
  await setAutoTopUp(family);
  const transferId = await family.createWithdrawal(100);

  await backend.deliverBankEvents(backend.bank.failTransfer(transferId, 'R02'));

  await expectTopUpPaused(family, 'account_unavailable');
});

test('it cannot be turned on with a removed account', async () => {
  const { family, parent } = await setUpFamily();
  await parent.run('removeBankAccount', { bankAccountId: family.bankAccountId });

  await expect(setAutoTopUp(family)).rejects.toThrow('Link Everyday checking again to use it');
});

test('a family can empty its balance and close without turning it off', async () => {
  const { backend, family, parent } = await setUpFamily({ familyCents: 5000 });
  await setAutoTopUp(family);
  const transferId = await family.createWithdrawal(5000);
  await backend.deliverBankEvents(backend.bank.settleTransfer(transferId));
  await backend.runJobsAt(TOMORROW_NOON);

  await parent.run('closeFamily', { pin: PARENT_PIN });

  expect(await family.getFamilyDocument()).toMatchObject({ status: 'closed', autoTopUp: null });
});
