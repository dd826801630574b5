import { screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { commandContracts } from '../../domain/commands';
import { getBankLinkReturnUrl } from '../../src/services/bankLinkPage';
import {
  changeSession,
  findButton,
  findHeading,
  launchApp,
  pressButton,
  queryHeading,
} from './support/app';
import { openDeepLink, setLaunchUrl } from './support/device';
import { KID_SESSION, PARENT_SESSION } from './support/family';
import { stubCommand } from './support/firebase/functions';

test('a link opens its screen in the running app', async () => {
  await launchApp(PARENT_SESSION);

  await openDeepLink('pennyburrow://inbox');

  expect(await findHeading('Inbox')).toBeVisible();
});

test('a link that arrives while signed out opens after sign-in', async () => {
  await launchApp(null);
  await openDeepLink('pennyburrow://inbox');

  await changeSession(PARENT_SESSION);

  expect(await findHeading('Inbox')).toBeVisible();
});

test('the launch link does not open again for the next member', async () => {
  setLaunchUrl('pennyburrow://inbox');
  await launchApp(PARENT_SESSION);
  await findHeading('Inbox');

  await changeSession(null);
  await changeSession(KID_SESSION);

  expect(await screen.findByText('$8.25')).toBeVisible();
  expect(queryHeading('Inbox')).toBeNull();
});

test("a link to a parent's screen leaves a kid on Home", async () => {
  setLaunchUrl('pennyburrow://banks');

  await launchApp(KID_SESSION);

  expect(await screen.findByText('$8.25')).toBeVisible();
});

test("startBankLink accepts the phone's return URL", () => {
  const input = commandContracts.startBankLink.input.parse({ returnUrl: getBankLinkReturnUrl() });

  expect(input.returnUrl).toBe('pennyburrow://bank-link-return');
});

describe("the bank's page", () => {
  const REDIRECT_URL = 'pennyburrow://bank-link-return?publicToken=token-1';
  let finishBankLink;

  beforeEach(async () => {
    stubCommand('startBankLink', () => ({ url: 'https://bank.example/link' }));
    finishBankLink = stubCommand('finishBankLink');
    setLaunchUrl('pennyburrow://banks');
    await launchApp(PARENT_SESSION);
  });

  test('links the account with the token in its redirect', async () => {
    jest.mocked(openAuthSessionAsync).mockResolvedValueOnce({ type: 'success', url: REDIRECT_URL });

    await pressButton('Link another account');

    expect(await screen.findByText('Bank account linked')).toBeOnTheScreen();
    expect(finishBankLink).toHaveBeenCalledWith({ publicToken: 'token-1' });
  });

  test('links nothing when the user closes it', async () => {
    jest.mocked(openAuthSessionAsync).mockResolvedValueOnce({ type: 'cancel' });

    await pressButton('Link another account');

    expect(await findButton('Link another account')).toBeEnabled();
    expect(finishBankLink).not.toHaveBeenCalled();
  });

  test('causes no navigation when its redirect also arrives as a deep link', async () => {
    await openDeepLink(REDIRECT_URL);

    expect(await findHeading('Bank accounts')).toBeVisible();
  });
});
