import { setUpFamily } from '../support/setup';

/** Returns the titles of the parent's notifications that `action` creates, sorted. */
async function captureAlertTitles({ family, parent }, action) {
  const earlierIds = (await family.listNotifications(parent)).map(({ id }) => id);
  await action();
  const notifications = await family.listNotifications(parent);
  return notifications
    .filter(({ id }) => !earlierIds.includes(id))
    .map(({ title }) => title)
    .sort();
}

async function raiseOptionalEvents({ family, parent, kid }) {
  await parent.run('sendToKid', { kidId: kid.id, amountCents: 5000 });
  await family.authorizePurchase(kid, 4000);
  await family.authorizePurchase(kid, 4000);
  const { choreId } = await family.createChore(kid);
  await kid.run('submitChore', { choreId });
}

test('only declines and submitted chores alert by default', async () => {
  const context = await setUpFamily({ familyCents: 5000 });

  const titles = await captureAlertTitles(context, () => raiseOptionalEvents(context));

  expect(titles).toEqual(['Ava finished a chore', "Ava's card was declined"]);
});

test('the default alerts can be turned off', async () => {
  const context = await setUpFamily({ familyCents: 5000 });
  await context.family.setAlertRule('declined', { enabled: false });
  await context.family.setAlertRule('chore_submitted', { enabled: false });

  expect(await captureAlertTitles(context, () => raiseOptionalEvents(context))).toEqual([]);
});

test('a purchase that matches two rules, then clears, makes one row', async () => {
  const context = await setUpFamily({ spendCents: 5000 });
  const { family, kid } = context;
  await family.setAlertRule('purchase');
  await family.setAlertRule('over_amount', { thresholdCents: 1000 });

  expect(await captureAlertTitles(context, () => family.completePurchase(kid, 2000))).toEqual([
    'Ava spent $20.00',
  ]);
});

test('a purchase must exceed the threshold to alert', async () => {
  const context = await setUpFamily({ spendCents: 5000 });
  const { family, kid } = context;
  await family.setAlertRule('over_amount', { thresholdCents: 1000 });

  const titles = await captureAlertTitles(context, async () => {
    await family.authorizePurchase(kid, 1000);
    await family.authorizePurchase(kid, 1001);
  });

  expect(titles).toEqual(['Ava spent $10.01']);
});

test('low balance alerts on crossing the threshold, and not on later moves', async () => {
  const { family, parent, kid } = await setUpFamily({ familyCents: 3000 });
  await family.setAlertRule('low_balance', { thresholdCents: 2000 });

  for (const amountCents of [1000, 1, 500])
    await parent.run('sendToKid', { kidId: kid.id, amountCents });

  expect(await family.listNotifications(parent, { refType: 'family' })).toMatchObject([
    { body: expect.stringContaining('$19.99') },
  ]);
});

test('a returned load that crosses the low balance threshold makes one row', async () => {
  const context = await setUpFamily();
  const { backend, family } = context;
  await family.setAlertRule('low_balance', { thresholdCents: 2000 });
  const transferId = await family.loadAndSettle(5000);

  const titles = await captureAlertTitles(context, () =>
    backend.deliverBankEvents(backend.bank.returnTransfer(transferId)),
  );

  expect(titles).toEqual(['Your $50.00 load was returned']);
});
