import { setUpFamily } from '../support/setup';
import { listPendingTopUps, setAutoTopUp, setUpPendingTopUp } from './support/topUps';

const HIGH_THRESHOLD_RULE = { thresholdCents: 100_000, amountCents: 5000 };

/** Creates a family that is still below its threshold after one settled top-up of $50. */
async function setUpSettledTopUp(monthlyCapCents) {
  const context = await setUpPendingTopUp({ monthlyCapCents, lowBalanceRule: HIGH_THRESHOLD_RULE });
  await context.backend.deliverBankEvents(context.backend.bank.settleTransfer(context.topUp.id));
  return context;
}

test('nothing is loaded until the owner turns automatic top-up on', async () => {
  const { backend, family, kid } = await setUpFamily();
  await family.setAllowance(kid);

  await backend.runJobs();

  expect(await family.listDocuments('transfers')).toEqual([]);
});

test('a payment that crosses the threshold starts a top-up', async () => {
  const { backend, family, parent, kid } = await setUpFamily({ familyCents: 2000 });
  await setAutoTopUp(family);

  await parent.run('sendToKid', { kidId: kid.id, amountCents: 1 });
  await backend.runJobs();

  expect(await listPendingTopUps(family)).toMatchObject([{ amountCents: 5000 }]);
});

test('a top-up is announced', async () => {
  const { family, parent, topUp } = await setUpPendingTopUp();

  expect(await family.listNotifications(parent, { refId: topUp.id })).toMatchObject([
    {
      title: 'Automatic top-up: $50.00 is on its way',
      body: 'It comes from Everyday checking and arrives Thu, Jan 14.',
    },
  ]);
});

test('the announcement says when the monthly cap is reached', async () => {
  const { family, parent, topUp } = await setUpPendingTopUp({ monthlyCapCents: 5000 });

  const [{ body }] = await family.listNotifications(parent, { refId: topUp.id });

  expect(body).toContain('no more top-ups this month');
});

test('overlapping job runs start one top-up', async () => {
  const { backend, family } = await setUpFamily();
  await setAutoTopUp(family, { lowBalanceRule: HIGH_THRESHOLD_RULE });

  await Promise.all([backend.runJobs(), backend.runJobs(), backend.runJobs()]);

  expect(await listPendingTopUps(family)).toHaveLength(1);
});

test('no top-up starts while another is pending', async () => {
  const { backend, family } = await setUpPendingTopUp({ lowBalanceRule: HIGH_THRESHOLD_RULE });

  await backend.runJobsAt('2027-01-12T17:00:00Z');

  expect(await listPendingTopUps(family)).toHaveLength(1);
});

test('a top-up is reduced to what the monthly cap allows', async () => {
  const { backend, family } = await setUpSettledTopUp(7000);

  await backend.runJobs();

  expect(await listPendingTopUps(family)).toMatchObject([{ amountCents: 2000 }]);
});

test('turning it off and on does not reset the monthly cap', async () => {
  const { backend, family, parent } = await setUpSettledTopUp(5000);

  await parent.run('disableAutoTopUp');
  await setAutoTopUp(family, { monthlyCapCents: 5000, lowBalanceRule: HIGH_THRESHOLD_RULE });
  await backend.runJobsAt('2027-01-31T17:00:00Z');

  expect(await listPendingTopUps(family)).toEqual([]);
});

test('the monthly cap resets on the 1st', async () => {
  const { backend, family } = await setUpSettledTopUp(5000);

  await backend.runJobsAt('2027-02-01T17:00:00Z');

  expect(await listPendingTopUps(family)).toMatchObject([{ amountCents: 5000 }]);
});

test('turning it off prevents a top-up that was already due', async () => {
  const { backend, family, parent } = await setUpFamily();
  await setAutoTopUp(family);

  await parent.run('disableAutoTopUp');
  await backend.runJobs();

  expect(await listPendingTopUps(family)).toEqual([]);
});
