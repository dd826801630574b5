import { setUpFamily } from '../support/setup';

const STREAMING = { mcc: '5815', channel: 'online' };
const PRICE_CENTS = 599;

/** Charges each merchant on January 11 and February 11, so the next charge is due on March 11. */
async function setUpSubscriptions({ remainingCents, merchants = ['Spotify'] }) {
  const context = await setUpFamily({
    spendCents: remainingCents + 2 * PRICE_CENTS * merchants.length,
  });
  const { backend, family, kid } = context;
  for (const merchant of merchants) {
    await family.completePurchase(kid, PRICE_CENTS, { ...STREAMING, merchant });
  }
  backend.clock.setCurrentInstant('2027-02-11T17:00:00.000Z');
  for (const merchant of merchants) {
    const descriptor = `PAYPAL *${merchant.toUpperCase()} 402-935-7733`;
    await family.completePurchase(kid, PRICE_CENTS, { ...STREAMING, merchant: descriptor });
  }
  return context;
}

async function listWarnings(family) {
  const notifications = await family.listNotifications(family.parent, {
    refType: 'repeatingCharges',
  });
  return notifications.filter(({ title }) => title.includes('may charge'));
}

test('a subscription is reported once, with its yearly cost', async () => {
  const { backend, family, parent, kid } = await setUpSubscriptions({ remainingCents: 1000 });

  backend.clock.setCurrentInstant('2027-03-11T17:00:00.000Z');
  await family.completePurchase(kid, 649, { ...STREAMING, merchant: 'SPOTIFY USA' });

  expect(await family.listNotifications(parent, { refType: 'repeatingCharges' })).toMatchObject([
    { title: 'Spotify charges Ava every month', body: '$5.99 a month is $71.88 a year.' },
  ]);
});

test('overlapping and repeated job runs warn once about an uncovered charge', async () => {
  const { backend, family } = await setUpSubscriptions({ remainingCents: 500 });

  backend.clock.setCurrentInstant('2027-03-08T17:00:00.000Z');
  await Promise.all([backend.runJobs(), backend.runJobs()]);
  await backend.runJobsAt('2027-03-09T17:00:00.000Z');

  expect(await listWarnings(family)).toMatchObject([
    { title: 'Spotify may charge $5.99 Thu, Mar 11', body: expect.stringContaining('$0.99 short') },
  ]);
});

test('a balance that drops during the warning period causes a warning the next day', async () => {
  const { backend, family, kid } = await setUpSubscriptions({ remainingCents: PRICE_CENTS });
  await backend.runJobsAt('2027-03-09T17:00:00.000Z');

  await family.completePurchase(kid, 100);
  await backend.runJobsAt('2027-03-10T17:00:00.000Z');

  expect(await listWarnings(family)).toMatchObject([
    { title: 'Spotify may charge $5.99 tomorrow' },
  ]);
});

test('charges that the balance covers separately but not together cause a warning', async () => {
  const { backend, family } = await setUpSubscriptions({
    remainingCents: 1000,
    merchants: ['Spotify', 'Netflix'],
  });

  await backend.runJobsAt('2027-03-08T17:00:00.000Z');

  expect(await listWarnings(family)).toMatchObject([
    { body: expect.stringContaining('$1.98 short') },
  ]);
});

test('a charge that is already on hold causes no warning', async () => {
  const { backend, family, kid } = await setUpSubscriptions({ remainingCents: PRICE_CENTS });
  backend.clock.setCurrentInstant('2027-03-10T17:00:00.000Z');

  await family.authorizePurchase(kid, PRICE_CENTS, { ...STREAMING, merchant: 'Spotify' });
  await backend.runJobs();

  expect(await listWarnings(family)).toEqual([]);
});

test('a blocked merchant causes no warning', async () => {
  const { backend, family, parent, kid } = await setUpSubscriptions({ remainingCents: 0 });

  await parent.run('blockMerchant', { kidId: kid.id, merchant: 'Spotify' });
  await backend.runJobsAt('2027-03-08T17:00:00.000Z');

  expect(await listWarnings(family)).toEqual([]);
});

test('a weekly ice cream is not a subscription, even when ordered online', async () => {
  const { backend, family, parent, kid } = await setUpFamily({ spendCents: 2000 });

  for (const day of ['2027-01-11', '2027-01-18', '2027-01-25']) {
    backend.clock.setCurrentInstant(`${day}T18:00:00.000Z`);
    await family.completePurchase(kid, 350, { merchant: 'Scoops', mcc: '5451', channel: 'online' });
  }

  expect(await family.listNotifications(parent, { refType: 'repeatingCharges' })).toEqual([]);
});

test("removing a kid deletes the kid's merchant histories", async () => {
  const { family, parent, kid } = await setUpSubscriptions({ remainingCents: 0 });

  await parent.run('removeKid', { kidId: kid.id });

  expect(await family.listDocuments('merchantHistories')).toEqual([]);
});
