import { expect, type Page } from '@playwright/test';
import { ADDRESS, PARENT_PIN } from './families';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function confirmDialog(page: Page, title: string, buttonName: string) {
  await page.getByRole('dialog', { name: title }).getByRole('button', { name: buttonName }).click();
}

export async function expectWelcomeScreen(page: Page) {
  await expect(getButton(page, 'Create a parent account')).toBeVisible();
}

/** Starts on the Welcome screen. */
export async function submitPairingCode(page: Page, pairingCode: string, pin: string) {
  await getButton(page, "I'm a kid").click();
  await page.getByLabel('Pairing code').fill(pairingCode);
  await page.getByLabel('Your PIN').fill(pin);
  await getButton(page, "Let's go").click();
}

export async function fillNewPin(page: Page, pin: string, pinConfirmation = pin) {
  await page.getByLabel('New PIN').fill(pin);
  await page.getByLabel('Confirm PIN').fill(pinConfirmation);
}

/** Starts on onboarding's first step, and ends on its PIN step. */
export async function fillIdentitySteps(
  page: Page,
  { legalName = 'Jordan Rivera', dob = '4/12/1986' } = {},
) {
  await page.getByLabel('Legal name').fill(legalName);
  await page.getByLabel('Date of birth').fill(dob);
  await page.getByLabel('Last 4 digits').fill('4821');
  await getButton(page, 'Continue').click();
  await page.getByLabel('Street address').fill(ADDRESS.line1);
  await page.getByLabel('City').fill(ADDRESS.city);
  await page.getByLabel('State').fill(ADDRESS.state);
  await page.getByLabel('ZIP code').fill(ADDRESS.zip);
  await getButton(page, 'Continue').click();
  await fillNewPin(page, PARENT_PIN);
}
