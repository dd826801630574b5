import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { initializeAuth } from 'firebase/auth';
import { changeSession, fillField, launchApp, pressButton } from './support/app';
import { KID_SESSION, PARENT_SESSION, writeParent } from './support/family';
import { createCustomToken } from './support/firebase/auth';
import { stubCommand } from './support/firebase/functions';

test('a parent signs in with an e-mailed code', async () => {
  stubCommand('requestEmailCode');
  const verifyEmailCode = stubCommand('verifyEmailCode', () => ({
    token: createCustomToken(PARENT_SESSION),
  }));
  await launchApp(null);

  await pressButton('Sign in');
  await fillField('E-mail address', 'jordan@rivera.example');
  await pressButton('Send code');
  await fillField('6-digit code', '123 456');

  expect(await screen.findByText('$42.50')).toBeVisible();
  expect(verifyEmailCode).toHaveBeenCalledWith(
    expect.objectContaining({ email: 'jordan@rivera.example', code: '123456' }),
  );
});

test('an owner closes the account from onboarding, without a PIN', async () => {
  stubCommand('listInvitations', () => ({ invitations: [], blockerMessage: null }));
  const closeFamily = stubCommand('closeFamily');
  await launchApp(null);
  writeParent({ kycStatus: null });
  await changeSession(PARENT_SESSION);

  await pressButton('Close my account');
  await pressButton('Close account');

  expect(closeFamily).toHaveBeenCalledTimes(1);
});

test('a kid pairs with a code and a PIN', async () => {
  const pairKid = stubCommand('pairKid', () => ({ token: createCustomToken(KID_SESSION) }));
  await launchApp(null);

  await pressButton("I'm a kid");
  await fillField('Pairing code', '654321');
  await fillField('Your PIN', '1379');
  await pressButton("Let's go");

  expect(await screen.findByText('$8.25')).toBeVisible();
  expect(pairKid).toHaveBeenCalledWith(
    expect.objectContaining({ code: '654321', pin: '1379', deviceName: 'Test phone' }),
  );
});

test('Auth persists the sign-in in AsyncStorage', async () => {
  await launchApp(null);

  expect(initializeAuth).toHaveBeenCalledWith(expect.anything(), {
    persistence: { storage: AsyncStorage },
  });
});
