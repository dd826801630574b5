import { CO_PARENT_EMAIL } from '../support/inputs';
import { listReleasedVersions } from './support/fixtureFiles';
import { captureNotificationTitles, loadFixtureAndDrainOutbox } from './support/loadFixture';

describe.each(listReleasedVersions())('the alert settings of version %s', (version) => {
  let backend, family, owner, coParent, ava, ben, openChoreId;

  beforeEach(async () => {
    ({ backend, family, owner, coParent, ava, ben, openChoreId } =
      await loadFixtureAndDrainOutbox(version));
  });

  async function makePurchases() {
    for (const amountCents of [300, 1100]) await family.authorizePurchase(ben, amountCents);
  }

  test('the purchase rule alerts on every purchase', async () => {
    expect(await captureNotificationTitles(family, owner, makePurchases)).toEqual([
      'Ben spent $11.00',
      'Ben spent $3.00',
    ]);
  });

  test('the over_amount rule alerts above its $10 threshold', async () => {
    expect(await captureNotificationTitles(family, coParent, makePurchases)).toEqual([
      'Ben spent $11.00',
    ]);
  });

  test('the low_balance rule alerts at its $30 threshold', async () => {
    const amountCents = (await family.getFamilyBalance()) - 2999;
    const sendMoney = () => owner.run('sendToKid', { kidId: ben.id, amountCents });

    expect(await captureNotificationTitles(family, owner, sendMoney)).toEqual([
      expect.stringMatching(/balance/i),
    ]);
  });

  test('the disabled chore_submitted rule stays off', async () => {
    const submitChore = () => ava.run('submitChore', { choreId: openChoreId });

    expect(await captureNotificationTitles(family, coParent, submitChore)).toEqual([]);
  });

  test("a new urgent alert follows each parent's mail and text preferences", async () => {
    await family.authorizePurchase(ava, 9000);
    await backend.drainOutbox();

    const countAlerts = (sender) =>
      sender.listMessages().filter(({ text }) => text.includes('$90.00')).length;
    expect([backend.mail, backend.sms].map(countAlerts)).toEqual([2, 1]);
  });

  test('the repeating charge causes one warning when the balance will not cover it', async () => {
    const { spendCents } = await family.getBalances(ava);
    await owner.run('reclaimFromKid', { kidId: ava.id, amountCents: spendCents });

    const titles = await captureNotificationTitles(family, owner, async () => {
      for (const day of ['2027-01-21', '2027-01-22'])
        await backend.runJobsAt(`${day}T05:00:00.000Z`);
    });

    expect(titles.filter((title) => title.includes('Streamly'))).toHaveLength(1);
  });

  test("the subscriber gets the next week's recap by mail", async () => {
    await backend.runJobsAt('2027-01-25T13:00:00.000Z');

    const messages = backend.mail.listMessages(CO_PARENT_EMAIL);
    expect(messages.filter(({ subject }) => subject.includes('week'))).toHaveLength(1);
  });
});
