import {
  addCoParent,
  createFamily,
  createVerifiedParent,
  expect,
  sandbox,
  signUpParent,
  test,
} from './support';
import {
  confirmDialog,
  expectWelcomeScreen,
  fillIdentitySteps,
  getButton,
} from './support/accountSteps';

test('an invited parent accepts, passes the identity check and then sees the family', async ({
  openApp,
}) => {
  const { familyId, parent } = await createFamily({ balanceCents: 4200 });
  await sandbox.post('/identity', { familyId, result: 'pending' });
  const invitee = await signUpParent();
  const ownerPage = await openApp(parent, { path: '/members' });

  await getButton(ownerPage, 'Invite a parent').click();
  await ownerPage.getByLabel('Their e-mail address').fill(invitee.email);
  await getButton(ownerPage, 'Send invitation').click();
  await expect(ownerPage.getByText('Invited · expires')).toBeVisible();

  const page = await openApp(invitee);
  await getButton(page, 'Accept').click();
  await confirmDialog(page, "Join Jordan Rivera's family?", 'Join');
  await fillIdentitySteps(page, { legalName: 'Sam Okafor' });
  await getButton(page, 'Verify my identity').click();
  await expect(ownerPage.getByText('No access yet: checking identity')).toBeVisible();
  await sandbox.post('/identity', { familyId, result: 'verified' });

  await expect(page.getByRole('heading', { name: 'Rivera family' })).toBeVisible();
  await expect(page.getByTestId('balance-amount')).toHaveText('$42.00');
});

test('an invited parent who declines sets up a family of their own', async ({ openApp }) => {
  const owner = await createVerifiedParent();
  const invitee = await signUpParent();
  await owner.sendCommand('inviteParent', { email: invitee.email });
  const page = await openApp(invitee);

  await getButton(page, 'Decline').click();
  await confirmDialog(page, 'Decline this invitation?', 'Decline');

  await expect(page.getByText('Step 1 of 4')).toBeVisible();
});

test("a kid's Activity names the parent who sent money", async ({ openApp }) => {
  const { parent, kids } = await createFamily();
  const coParent = await addCoParent(parent);
  await coParent.sendCommand('sendToKid', { kidId: kids[0].kidId, amountCents: 300 });

  const page = await openApp(kids[0], { path: '/activity' });

  await expect(page.getByRole('button', { name: 'Sent by Sam' })).toBeVisible();
});

test('a second parent can load money, but cannot link a bank or withdraw', async ({ openApp }) => {
  const { parent } = await createFamily({ kids: [] });

  const page = await openApp(await addCoParent(parent), { path: '/banks' });

  await expect(getButton(page, 'Load money')).toBeEnabled();
  await expect(getButton(page, 'Link another account')).toBeDisabled();
  await expect(getButton(page, 'Send to bank')).toBeHidden();
});

test("removal signs the second parent's open app out", async ({ openApp }) => {
  const owner = await createVerifiedParent();
  const coParentPage = await openApp(await addCoParent(owner));
  await getButton(coParentPage, 'Load money').waitFor();
  const ownerPage = await openApp(owner, { path: '/members' });

  await getButton(ownerPage, 'Remove Sam Okafor').click();
  await confirmDialog(ownerPage, 'Remove Sam Okafor?', 'Remove');

  await expectWelcomeScreen(coParentPage);
});
