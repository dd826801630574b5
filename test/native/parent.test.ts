import { screen } from '@testing-library/react-native';
import {
  fillField,
  findButton,
  findHeading,
  launchApp,
  openTab,
  pressButton,
  queryHeading,
} from './support/app';
import { NOW, PARENT_SESSION, writeChore, writeKid } from './support/family';
import { stubCommand } from './support/firebase/functions';

test("Home shows the family balance and each kid's balance", async () => {
  await launchApp(PARENT_SESSION);

  expect(await screen.findByText('$42.50')).toBeVisible();
  expect(screen.getByText('$8.25')).toBeVisible();
});

test.each(['Chores', 'Activity', 'Insights', 'Settings'])('the %s tab opens', async (tabName) => {
  await launchApp(PARENT_SESSION);

  await openTab(tabName);

  expect(await findHeading(tabName)).toBeVisible();
});

test('Load money sends the typed amount and closes its sheet', async () => {
  const createLoad = stubCommand('createLoad');
  await launchApp(PARENT_SESSION);

  await pressButton('Load money');
  await fillField('Amount', '75.5');
  await pressButton('Load $75.50');

  expect(await screen.findByText('$75.50 is on its way')).toBeOnTheScreen();
  expect(createLoad).toHaveBeenCalledWith(
    expect.objectContaining({ bankAccountId: 'checking', amountCents: 7550 }),
  );
  expect(queryHeading('Load money')).toBeNull();
});

test('Approve on Home pays for a submitted chore', async () => {
  const approveChore = stubCommand('approveChore');
  writeChore({ status: 'submitted', submittedAt: NOW });
  await launchApp(PARENT_SESSION);

  await pressButton('Approve Dishes for Ava');

  expect(await screen.findByText('Paid Ava $5.00')).toBeOnTheScreen();
  expect(approveChore).toHaveBeenCalledWith({ choreId: 'dishes' });
});

test("the lock button on Home locks a kid's card", async () => {
  stubCommand('setCardLock', ({ locked }) => writeKid({ cardLocked: locked }));
  await launchApp(PARENT_SESSION);

  await pressButton("Lock Ava's card");

  expect(await findButton("Unlock Ava's card")).toBeVisible();
});
