import { expect, type Page } from '@playwright/test';
import { fillNewPin } from './accountSteps';
import { getToday, KID_PIN } from './families';

/** Presses `buttonName`, then selects `accountName` on the bank's hosted page. */
export async function linkBankOnScreen(page: Page, buttonName: string, accountName: string) {
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: buttonName }).click();
  const bankPage = await popupPromise;
  await bankPage.getByRole('button', { name: accountName }).click();
  await expect(page.getByText('Bank account linked')).toBeVisible();
}

export async function fillAddKidForm(page: Page, firstName: string, age: number) {
  const birthYear = Number((await getToday()).slice(0, 4)) - age;
  await page.getByLabel('First name').fill(firstName);
  await page.getByLabel('Date of birth').fill(`1/1/${birthYear}`);
  await fillNewPin(page, KID_PIN);
}

/** Adds a ten-year-old, starting and ending on Home. Returns the pairing code as displayed. */
export async function addKidOnScreen(page: Page, firstName: string) {
  await page.getByRole('button', { name: 'Add kid', exact: true }).click();
  await fillAddKidForm(page, firstName, 10);
  await page.getByRole('checkbox', { name: 'I consent' }).click();
  await page.getByRole('button', { name: 'Add kid and order card' }).click();
  const pairingCode = await page.getByTestId('pairing-code').innerText();
  await page.getByRole('button', { name: 'Done' }).click();
  return pairingCode;
}

/** Locates the amount on the current screen's balance card. */
export function getBalance(page: Page) {
  return page.getByTestId('balance-amount').filter({ visible: true });
}
