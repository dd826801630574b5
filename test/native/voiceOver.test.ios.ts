import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fillField, launchApp, pressButton } from './support/app';

test("a field's error is announced", async () => {
  await launchApp(null);
  await pressButton('Sign in');
  await fillField('E-mail address', 'jordan');

  await pressButton('Send code');

  const [message] = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mock
    .lastCall;
  expect(screen.getByText(message)).toBeVisible();
});
