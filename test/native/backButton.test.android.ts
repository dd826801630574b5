import { screen } from '@testing-library/react-native';
import {
  fillField,
  findButton,
  findHeading,
  launchApp,
  pressButton,
  queryHeading,
} from './support/app';
import { pressAndroidBack } from './support/device';
import { PARENT_SESSION } from './support/family';
import { stubCommand } from './support/firebase/functions';

test('back closes a sheet', async () => {
  await launchApp(PARENT_SESSION);
  await pressButton('Load money');
  await findHeading('Load money');

  await pressAndroidBack();

  expect(queryHeading('Load money')).toBeNull();
  expect(await findButton('Load money')).toBeVisible();
});

test('back asks before it discards what was typed in a sheet', async () => {
  await launchApp(PARENT_SESSION);
  await pressButton('Load money');
  await fillField('Amount', '12');

  await pressAndroidBack();
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12');
});

test('back closes a pushed screen', async () => {
  await launchApp(PARENT_SESSION);
  await pressButton('Inbox');
  await findHeading('Inbox');

  await pressAndroidBack();

  expect(queryHeading('Inbox')).toBeNull();
});

test('back returns from the code step to the e-mail step', async () => {
  stubCommand('requestEmailCode');
  await launchApp(null);
  await pressButton('Sign in');
  await fillField('E-mail address', 'jordan@rivera.example');
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');

  await pressAndroidBack();

  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('jordan@rivera.example');
});
