import { screen } from '@testing-library/react-native';
import { checkNotifications } from 'react-native-permissions';
import { findHeading, launchApp, pressButton } from './support/app';
import { PARENT_SESSION } from './support/family';

async function openInboxWithoutPermission(services) {
  jest.mocked(checkNotifications).mockResolvedValue({ status: 'denied', settings: {} });
  await launchApp(PARENT_SESSION, services);
  await pressButton('Inbox');
  await findHeading('Inbox');
}

test('the inbox suggests turning notifications on', async () => {
  const pushSender = { register: jest.fn(async () => {}), unregister: jest.fn(async () => {}) };

  await openInboxWithoutPermission({ pushSender });

  expect(await screen.findByText('Notifications are off')).toBeVisible();
});

test('a build without a push sender does not suggest notifications', async () => {
  await openInboxWithoutPermission({});

  expect(screen.queryByText('Notifications are off')).toBeNull();
});
