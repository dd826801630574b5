import { createFamily, expect, getToday, pairKid, PARENT_PIN, sandbox, test } from './support';
import { confirmDialog, expectWelcomeScreen, getButton } from './support/accountSteps';

test('a kid is removed once chores are settled and money is returned', async ({ openApp }) => {
  const {
    familyId,
    parent,
    kids: [ava],
  } = await createFamily({ balanceCents: 2000, kids: [{ firstName: 'Ava', spendCents: 837 }] });
  const { choreId } = await parent.sendCommand('createChore', {
    kidId: ava.kidId,
    title: 'Dishes',
    rewardCents: 200,
    dueDate: await getToday(),
    repeat: 'none',
  });
  await (await pairKid(ava)).sendCommand('submitChore', { choreId });
  const page = await openApp(parent, { path: '/settings' });
  await getButton(page, /^Ava/).click();
  await getButton(page, /^Remove from family/).click();
  await expect(getButton(page, 'Remove Ava')).toBeDisabled();

  await getButton(page, /^Approve/).click();
  await getButton(page, 'Return $10.37 from Ava').click();
  await confirmDialog(page, 'Return $10.37?', 'Return money');
  await getButton(page, 'Remove Ava').click();
  await confirmDialog(page, 'Remove Ava?', 'Remove');

  await expect(page.getByRole('heading', { name: 'Rivera family' })).toBeVisible();
  const { family } = await sandbox.get('/family', { familyId });
  expect(family).toMatchObject({ kidCount: 0, familyBalanceCents: 2837 });
});

test('a family with funds in every account and a hold withdraws every cent and closes', async ({
  openApp,
}) => {
  const {
    familyId,
    parent,
    kids: [{ kidId }],
  } = await createFamily({
    balanceCents: 5037,
    kids: [
      { firstName: 'Ava', spendCents: 4000 },
      { firstName: 'Leo', spendCents: 963 },
    ],
  });
  const { goalId } = await parent.sendCommand('saveGoal', {
    kidId,
    name: 'Bike',
    targetCents: 9000,
  });
  await parent.sendCommand('moveVault', { kidId, direction: 'in', amountCents: 1000, goalId });
  await parent.sendCommand('moveVault', { kidId, direction: 'in', amountCents: 501 });
  const { purchaseId } = await sandbox.post('/card/purchase', {
    familyId,
    kidId,
    amountCents: 800,
    merchant: 'Corner Deli',
    mcc: '5411',
  });
  const page = await openApp(parent, { path: '/settings' });
  await getButton(page, /^Close family account/).click();
  await expect(getButton(page, /Corner Deli.*\$8\.00/)).toBeVisible();

  await getButton(page, "Lock Ava's card").click();
  await getButton(page, "Lock Leo's card").click();
  await expect(page.getByText('No card can be used')).toBeVisible();
  await sandbox.post('/card/event', { purchaseId, event: 'clear', amountCents: 649 });
  await getButton(page, 'Return $33.51 from Ava').click();
  await confirmDialog(page, 'Return $33.51?', 'Return money');
  await getButton(page, 'Return $9.63 from Leo').click();
  await confirmDialog(page, 'Return $9.63?', 'Return money');

  // $100.00 was loaded and $6.49 cleared.
  await getButton(page, 'Send $93.51 to your bank').click();
  await page.getByLabel('Your PIN').fill(PARENT_PIN);
  await getButton(page, 'Send $93.51').click();
  await expect(page.getByText('Wait for bank transfers')).toBeVisible();
  await expect(getButton(page, 'Close family account')).toBeDisabled();
  const { transfers } = await sandbox.get('/family', { familyId });
  const withdrawals = transfers.filter((transfer) => transfer.direction === 'out');
  expect(withdrawals).toMatchObject([{ amountCents: 9351 }]);
  await sandbox.post('/bank/transfer', {
    familyId,
    transferId: withdrawals[0].id,
    event: 'settle',
  });

  await getButton(page, 'Close family account').click();
  await page.getByLabel('Parent PIN').fill(PARENT_PIN);
  await getButton(page, 'Close account').click();

  await expectWelcomeScreen(page);
  const { family } = await sandbox.get('/family', { familyId });
  expect(family).toMatchObject({ status: 'closed', familyBalanceCents: 0 });
});
