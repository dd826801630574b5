import { createFamily, expect, getTextedCode, pairKid, sandbox, test } from './support';

async function setUpFamily() {
  const { parent, kids } = await createFamily({ kids: [{ firstName: 'Ava', spendCents: 3000 }] });
  return { parent, ava: kids[0] };
}

test('only a purchase over the chosen amount alerts', async ({ openApp }) => {
  const { parent, ava } = await setUpFamily();
  const purchase = {
    familyId: ava.familyId,
    kidId: ava.kidId,
    merchant: 'Corner Deli',
    mcc: '5812',
  };
  const page = await openApp(parent, { path: '/inbox' });
  await page.getByRole('button', { name: 'Alert settings' }).click();
  await page.getByRole('switch', { name: 'Purchase over $25' }).click();
  await page.getByRole('button', { name: 'Change amount' }).click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('3,80');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await sandbox.post('/card/purchase', { ...purchase, amountCents: 380 });
  await sandbox.post('/card/purchase', { ...purchase, amountCents: 381 });

  await expect(page.getByRole('button', { name: 'Ava spent' })).toHaveText([/Ava spent \$3\.81/]);
});

test('confirming a number turns on urgent alerts by text', async ({ openApp }) => {
  const { parent } = await setUpFamily();
  const page = await openApp(parent, { path: '/alerts' });

  await page.getByRole('switch', { name: 'By text' }).click();
  await page.getByLabel('Mobile number').fill('212.555.0123');
  await page.getByRole('button', { name: 'Text me a code' }).click();
  await page.getByText('Sent to (212) 555-0123').waitFor();
  await page.getByLabel('6-digit code').fill(await getTextedCode('+12125550123'));

  await expect(page.getByRole('switch', { name: 'By text' })).toBeChecked();
});

test('an alert opens its record', async ({ openApp }) => {
  const { ava } = await setUpFamily();
  const page = await openApp(ava, { path: '/inbox' });

  await page.getByRole('button', { name: 'You got $30.00' }).click();

  await expect(page.getByRole('heading', { name: 'Balance after' })).toBeVisible();
});

test('an alert says so when its device is gone', async ({ openApp }) => {
  const { parent, ava } = await setUpFamily();
  const kidClient = await pairKid(ava);
  await kidClient.sendCommand('signOut', {});
  const page = await openApp(parent, { path: '/inbox' });

  await page.getByRole('button', { name: 'Ava' }).click();

  await expect(page.getByText('That device is no longer signed in')).toBeVisible();
});

test('marking all read clears the badge on Home', async ({ openApp }) => {
  const { parent, ava } = await setUpFamily();
  await parent.sendCommand('sendToKid', { kidId: ava.kidId, amountCents: 100 });
  const page = await openApp(ava);
  await page.getByRole('button', { name: 'Inbox, 2 unread' }).click();

  await page.getByRole('button', { name: 'Mark all read' }).click();
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(0);
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Inbox', exact: true })).toBeVisible();
});

test('the inbox suggests notifications when push permission is denied', async ({ openApp }) => {
  const { parent } = await setUpFamily();

  // Chromium denies every permission that a context's list omits.
  const page = await openApp(parent, { path: '/inbox', permissions: ['camera'] });

  await expect(page.getByText('Allow notifications in your device settings')).toBeVisible();
});
