import type { Page } from '@playwright/test';
import { addDays } from '../../domain/calendar/days';
import { createVerifiedParent, expect, getToday, sandbox, signUpParent, test } from './support';
import { fillIdentitySteps, getButton } from './support/accountSteps';

/** Ends on the last step, before the form is submitted. */
async function fillOnboardingSteps(page: Page, dob: string) {
  await fillIdentitySteps(page, { dob });
  await getButton(page, 'Continue').click();
}

test('onboarding is pending until verified, then opens Link bank', async ({ openApp }) => {
  const parent = await signUpParent();
  const { familyId } = parent;
  await sandbox.post('/identity', { familyId, result: 'pending' });
  const page = await openApp(parent, { timezoneId: 'America/Chicago' });

  await fillOnboardingSteps(page, '4/12/1986');
  await expect(page.getByRole('radio', { name: 'Central' })).toBeChecked();
  await getButton(page, 'Verify my identity').click();
  await expect(page.getByText("We're checking your details")).toBeVisible();
  await sandbox.post('/identity', { familyId, result: 'verified' });

  await expect(page).toHaveURL(/\/banks$/);
});

test('a refused date of birth reopens its step with the input kept', async ({ openApp }) => {
  const page = await openApp(await signUpParent());
  await fillOnboardingSteps(page, addDays(await getToday(), -10 * 365));

  await getButton(page, 'Verify my identity').click();

  await expect(page.getByText('You must be 18 or older')).toBeVisible();
  await expect(page.getByLabel('Legal name')).toHaveValue('Jordan Rivera');
});

test('a rejected parent is told to contact support', async ({ openApp }) => {
  const parent = await createVerifiedParent();
  await sandbox.post('/identity', { familyId: parent.familyId, result: 'rejected' });

  const page = await openApp(parent);

  await expect(page.getByText('We could not verify you; contact support')).toBeVisible();
  await expect(getButton(page, 'Contact support')).toBeVisible();
  await expect(getButton(page, 'Sign out')).toBeVisible();
});
