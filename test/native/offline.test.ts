import { screen } from '@testing-library/react-native';
import { enableNetwork } from 'firebase/firestore';
import { findButton, launchApp } from './support/app';
import { setAppState, setNetworkConnected } from './support/device';
import { PARENT_SESSION } from './support/family';

beforeEach(() => launchApp(PARENT_SESSION));

test('offline, Home shows the last balances with their time', async () => {
  await setNetworkConnected(false);

  expect(screen.getByText(/^Updated 12:00\sPM$/)).toBeVisible();
  expect(screen.getByText('$42.50')).toBeVisible();
});

test('Load money is disabled until the network returns', async () => {
  await setNetworkConnected(false);
  expect(await findButton('Load money')).toBeDisabled();

  await setNetworkConnected(true);
  expect(await findButton('Load money')).toBeEnabled();
});

test('returning to the foreground while offline reconnects Firestore', async () => {
  await setAppState('background');
  await setNetworkConnected(false);

  await setAppState('active');

  expect(enableNetwork).toHaveBeenCalledTimes(1);
});

test('returning to the foreground while online keeps the connection', async () => {
  await setAppState('background');

  await setAppState('active');

  expect(enableNetwork).not.toHaveBeenCalled();
});
