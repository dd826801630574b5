import { expect, type Page } from '@playwright/test';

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
