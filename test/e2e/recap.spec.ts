import { createFamily, expect, sandbox, test } from './support';

const WEDNESDAY_NOON = '2027-01-13T17:00:00.000Z';
const NEXT_MONDAY_NOON = '2027-01-18T17:00:00.000Z';
const RECAP_TITLE = "Your family's week: Jan 11 – Jan 17";

test.beforeEach(({ stackClock }) => stackClock.setInstant(WEDNESDAY_NOON));

test('the recap opens from the inbox with a talking point', async ({ openApp, stackClock }) => {
  const { parent, kids } = await createFamily({ kids: [{ firstName: 'Ava', spendCents: 1000 }] });
  await parent.sendCommand('moveVault', {
    kidId: kids[0].kidId,
    direction: 'in',
    amountCents: 400,
  });
  await parent.sendCommand('setWeeklyRecap', { enabled: true });
  await stackClock.setInstant(NEXT_MONDAY_NOON);
  await sandbox.post('/jobs', {});
  const page = await openApp(parent, { path: '/inbox' });

  await page.getByRole('button', { name: RECAP_TITLE }).click();

  await expect(page.getByText('Ava saved 40% of what came in')).toBeVisible();
});

test('a parent turns on the recap by e-mail', async ({ openApp, stackClock }) => {
  const { parent } = await createFamily();
  const page = await openApp(parent, { path: '/alerts' });

  await page.getByRole('switch', { name: 'Weekly recap' }).click();
  await page.getByRole('switch', { name: 'E-mail me the recap' }).click();
  await expect(page.getByRole('switch', { name: 'E-mail me the recap' })).toBeChecked();
  await stackClock.setInstant(NEXT_MONDAY_NOON);
  await sandbox.post('/jobs', {});

  const [latestMail] = await sandbox.get('/mail', { to: parent.email });
  expect(latestMail.subject).toBe(RECAP_TITLE);
});
