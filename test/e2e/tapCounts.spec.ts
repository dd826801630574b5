import {
  attemptPurchase,
  createChore,
  createFamily,
  createSubmittedChore,
  expect,
  test,
} from './support';
import { getButton } from './support/accountSteps';
import { getBalance } from './support/parentFlows';

// Loading, sending, locking, assigning, saving and covering a shortfall are counted in their own specs.

test('a parent approves a chore in one tap from Home', async ({ openApp }) => {
  const { parent, kids } = await createFamily({ balanceCents: 2000 });
  await createSubmittedChore(parent, kids[0], { rewardCents: 500 });
  const page = await openApp(parent);

  await getButton(page, 'Approve Feed the dog for Ava').click();

  await expect(getBalance(page)).toHaveText('$15.00');
});

test('a parent approves all chores in two taps from Home', async ({ openApp }) => {
  const { parent, kids } = await createFamily({ balanceCents: 2000 });
  await createSubmittedChore(parent, kids[0], { title: 'Dishes', rewardCents: 500 });
  await createSubmittedChore(parent, kids[0], { title: 'Laundry', rewardCents: 300 });
  const page = await openApp(parent);

  await getButton(page, /^Approve all/).click();
  await getButton(page, 'Pay $8.00').click();

  await expect(getBalance(page)).toHaveText('$12.00');
});

test('a parent raises the limit behind a decline in two taps from Home', async ({ openApp }) => {
  const {
    parent,
    kids: [ava],
  } = await createFamily({ kids: [{ firstName: 'Ava', spendCents: 5000 }] });
  await parent.sendCommand('setLimits', {
    kidId: ava.kidId,
    perTxnCents: 1500,
    blockedCategories: [],
    atmAllowed: false,
  });
  await attemptPurchase(ava, 2000);
  const page = await openApp(parent);

  await getButton(page, /^Raise/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Raise/ })
    .click();

  await expect(page.getByText('Done. Ava can try again')).toBeVisible();
  expect(await attemptPurchase(ava, 2000)).toMatchObject({ approved: true });
});

test('a kid sees the balance and the next payday with no tap', async ({ openApp, stackClock }) => {
  await stackClock.setInstant('2027-01-11T15:00:00.000Z');
  const {
    parent,
    kids: [ava],
  } = await createFamily({ kids: [{ firstName: 'Ava', spendCents: 825 }] });
  await parent.sendCommand('setAllowance', {
    kidId: ava.kidId,
    amountCents: 1000,
    frequency: 'monthly',
    dayOfPeriod: 20,
    startDate: '2027-01-11',
    enabled: true,
  });

  const page = await openApp(ava, { viewport: { width: 320, height: 568 } });

  await expect(getBalance(page)).toHaveText('$8.25');
  await expect(page.getByText('Payday Jan 20')).toBeInViewport();
});

test('a kid marks a chore done in one tap from Home', async ({ openApp }) => {
  const { parent, kids } = await createFamily();
  await createChore(parent, kids[0]);
  const page = await openApp(kids[0]);

  await getButton(page, 'Mark done: Feed the dog').click();

  await expect(page.getByText('Waiting for a parent')).toBeVisible();
});
