import { PARENT_EMAIL } from '../support/inputs';
import { setUpFamily, takeLoggedErrors } from '../support/setup';

/** Monday, January 18, at 08:00 in New York. The tests start on the Monday before. */
const DELIVERY_INSTANT = '2027-01-18T13:00:00.000Z';
const BEFORE_DELIVERY_INSTANT = '2027-01-18T12:45:00.000Z';

async function setUpSubscribedFamily({ byEmail = false } = {}) {
  const context = await setUpFamily({ spendCents: 2000 });
  await context.parent.run('setWeeklyRecap', { enabled: true, byEmail });
  return context;
}

async function listDeliveredWeeks(family, member = family.parent) {
  const notifications = await family.listNotifications(member, { refType: 'recap' });
  return notifications.map(({ refId }) => refId).sort();
}

function listRecapMail(backend) {
  return backend.mail.listMessages().filter(({ subject }) => subject.includes("family's week"));
}

test('no recap is sent until a parent turns it on', async () => {
  const { backend, family } = await setUpFamily();

  await backend.runJobsAt(DELIVERY_INSTANT);

  expect(await listDeliveredWeeks(family)).toEqual([]);
});

test('no recap is sent after the parent turns it off', async () => {
  const { backend, family, parent } = await setUpSubscribedFamily();
  await parent.run('setWeeklyRecap', { enabled: false });

  await backend.runJobsAt(DELIVERY_INSTANT);

  expect(await listDeliveredWeeks(family)).toEqual([]);
});

test.each([
  [BEFORE_DELIVERY_INSTANT, []],
  [DELIVERY_INSTANT, ['2027-01-11']],
])('a run at %s delivers %j', async (instant, expectedWeeks) => {
  const { backend, family } = await setUpSubscribedFamily();

  await backend.runJobsAt(instant);

  expect(await listDeliveredWeeks(family)).toEqual(expectedWeeks);
});

test("the recap holds each kid's totals and talking point", async () => {
  const { backend, family, kid } = await setUpSubscribedFamily();
  await family.addKid({ firstName: 'Leo' });
  await family.completePurchase(kid, 450);
  await kid.run('moveVault', { kidId: kid.id, direction: 'in', amountCents: 500 });

  await backend.runJobsAt(DELIVERY_INSTANT);

  expect((await family.getDocument('recaps', '2027-01-11')).kids).toMatchObject([
    {
      incomeCents: 2000,
      savedCents: 500,
      spentCents: 450,
      talkingPoint: { insightKind: 'saving_rate' },
    },
    { firstName: 'Leo', incomeCents: 0, talkingPoint: { insightKind: null } },
  ]);
});

test('overlapping and repeated runs deliver a week once', async () => {
  const { backend, family } = await setUpSubscribedFamily();
  backend.clock.setCurrentInstant(DELIVERY_INSTANT);

  await Promise.all([backend.runJobs(), backend.runJobs()]);
  await backend.runJobs();

  expect(await listDeliveredWeeks(family)).toEqual(['2027-01-11']);
});

test('after an outage, delivery resumes with the latest complete week', async () => {
  const { backend, family } = await setUpSubscribedFamily();

  await backend.runJobsAt('2027-02-03T17:00:00.000Z');
  await backend.runJobsAt('2027-02-08T13:00:00.000Z');

  expect(await listDeliveredWeeks(family)).toEqual(['2027-01-25', '2027-02-01']);
});

test("an edit early on Monday keeps that morning's recap", async () => {
  const { backend, family, parent } = await setUpSubscribedFamily();
  backend.clock.setCurrentInstant(BEFORE_DELIVERY_INSTANT);
  await parent.run('setWeeklyRecap', { enabled: true, byEmail: true });

  await backend.runJobsAt(DELIVERY_INSTANT);

  expect(await listDeliveredWeeks(family)).toEqual(['2027-01-11']);
});

test('after a move west, the recap waits for the new Monday morning', async () => {
  const { backend, family, parent } = await setUpSubscribedFamily();
  await parent.run('setTimeZone', { timeZone: 'Pacific/Honolulu' });

  await backend.runJobsAt(DELIVERY_INSTANT);
  expect(await listDeliveredWeeks(family)).toEqual([]);

  await backend.runJobsAt('2027-01-18T18:00:00.000Z');
  expect(await listDeliveredWeeks(family)).toEqual(['2027-01-11']);
});

test('a family with no kids gets no recap', async () => {
  const { backend, family, parent, kid } = await setUpSubscribedFamily();
  await parent.run('returnKidFunds', { kidId: kid.id });
  await parent.run('removeKid', { kidId: kid.id });

  await backend.runJobsAt(DELIVERY_INSTANT);

  expect(await listDeliveredWeeks(family)).toEqual([]);
});

test("one parent's subscription sends nothing to the other", async () => {
  const { backend, family } = await setUpSubscribedFamily();
  const coParent = await family.addCoParent();

  await backend.runJobsAt(DELIVERY_INSTANT);

  expect(await listDeliveredWeeks(family, coParent)).toEqual([]);
});

test('removing the second parent deletes their subscription', async () => {
  const { family, parent } = await setUpFamily();
  const coParent = await family.addCoParent();
  await coParent.run('setWeeklyRecap', { enabled: true, byEmail: true });

  await parent.run('removeParent', { parentId: coParent.id });

  expect(await family.listDocuments('recapSubscriptions')).toEqual([]);
});

test('no e-mail is sent unless the parent asked for it', async () => {
  const { backend } = await setUpSubscribedFamily();

  await backend.runJobsAt(DELIVERY_INSTANT);

  expect(listRecapMail(backend)).toEqual([]);
});

test("the e-mail holds the week's figures", async () => {
  const { backend } = await setUpSubscribedFamily({ byEmail: true });

  await backend.runJobsAt(DELIVERY_INSTANT);

  expect(listRecapMail(backend)).toMatchObject([
    {
      to: PARENT_EMAIL,
      subject: "Your family's week: Jan 11 – Jan 17",
      text: expect.stringContaining('$20.00 received, $0.00 saved, $0.00 spent'),
    },
  ]);
});

test('a failed e-mail is retried', async () => {
  const { backend } = await setUpSubscribedFamily({ byEmail: true });
  jest.spyOn(backend.mail, 'send').mockRejectedValueOnce(new Error('Connection reset'));
  await backend.runJobsAt(DELIVERY_INSTANT);
  expect(takeLoggedErrors()).toHaveLength(1);

  await backend.runJobsAt('2027-01-18T13:15:00.000Z');

  expect(listRecapMail(backend)).toHaveLength(1);
});
