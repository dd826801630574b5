import { addDays, getWeekday } from '../../domain/calendar/days';
import {
  createChore,
  createFamily,
  createSubmittedChore,
  expect,
  getToday,
  sandbox,
  test,
} from './support';

test('a small chore is paid after the delay that the parent set', async ({
  openApp,
  stackClock,
}) => {
  const { parent, kids } = await createFamily();
  const page = await openApp(parent, { path: `/chore-settings/${kids[0].kidId}` });
  await page.getByRole('switch', { name: 'Approve automatically' }).click();
  await page.getByLabel('Chores worth up to').fill('5');
  await page.getByRole('radio', { name: '1 hour' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Up to $5.00, after 1 hour')).toBeVisible();
  await createSubmittedChore(parent, kids[0]);

  await stackClock.advanceHours(2);
  await sandbox.post('/jobs', {});

  const kidPage = await openApp(kids[0]);
  await expect(kidPage.getByTestId('balance-amount')).toHaveText('$5.00');
});

/** A $10 weekly allowance, and one chore due today. */
async function createFamilyWithAllowance(daysUntilPayday = 1) {
  const { parent, kids } = await createFamily();
  const [kid] = kids;
  const payday = addDays(await getToday(), daysUntilPayday);
  await parent.sendCommand('setAllowance', {
    kidId: kid.kidId,
    amountCents: 1000,
    frequency: 'weekly',
    dayOfPeriod: getWeekday(payday),
    startDate: payday,
    enabled: true,
  });
  await createChore(parent, kid);
  return { parent, kid, payday };
}

test('a kid sees that a submitted chore counts toward the allowance', async ({ openApp }) => {
  const { parent, kid } = await createFamilyWithAllowance();
  const parentPage = await openApp(parent, { path: `/chore-settings/${kid.kidId}` });
  await parentPage.getByRole('button', { name: 'Tie payday to chores' }).click();
  await parentPage.getByRole('radio', { name: 'For every chore' }).click();
  await parentPage.getByRole('button', { name: 'Save', exact: true }).click();
  const kidPage = await openApp(kid, { path: '/chores' });

  await kidPage.getByRole('button', { name: 'Mark done: Feed the dog' }).click();

  await expect(kidPage.getByText('1 of 1 chore done so far')).toBeVisible();
});

test('Kid Home does not promise an allowance that a missed chore puts at risk', async ({
  openApp,
  stackClock,
}) => {
  const { parent, kid } = await createFamilyWithAllowance(5);
  await parent.sendCommand('setAllowanceCondition', { kidId: kid.kidId, requiredPercent: 100 });
  await stackClock.advanceHours(26);
  const page = await openApp(kid);

  await page.getByRole('button', { name: 'See chores' }).click();

  await expect(page.getByText('Behind for payday')).toBeVisible();
});

test('a parent pays an allowance that a missed chore withheld', async ({ openApp, stackClock }) => {
  const { parent, kid, payday } = await createFamilyWithAllowance();
  await parent.sendCommand('setAllowanceCondition', { kidId: kid.kidId, requiredPercent: 100 });
  await stackClock.advanceHours(26);
  await sandbox.post('/jobs', {});
  const page = await openApp(parent, { path: `/paydays/${kid.kidId}_${payday}` });
  await expect(page.getByRole('button', { name: 'Feed the dog Missed' })).toBeVisible();

  await page.getByRole('button', { name: 'Pay now' }).click();

  await expect(page.getByText('Paid $10.00 to Ava')).toBeVisible();
});
