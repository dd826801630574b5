import { act } from '@testing-library/react-native';
import { devicesCollection } from '../../domain/auth/device';
import { getCollectionPath } from '../../domain/data/collection';
import {
  changeSession,
  findButton,
  findHeading,
  launchApp,
  openTab,
  pressButton,
} from './support/app';
import { setNetworkConnected } from './support/device';
import { PARENT_SESSION } from './support/family';
import { deleteDocument } from './support/firebase/firestore';
import { registerSharedDevice, stubSharedDeviceCommands } from './support/sharedDevice';

async function launchWithPushSender() {
  const pushSender = { register: jest.fn(async () => {}), unregister: jest.fn(async () => {}) };
  await launchApp(PARENT_SESSION, { pushSender });
  return pushSender;
}

test('a signed-in device stays registered', async () => {
  const pushSender = await launchWithPushSender();

  expect(pushSender.register).toHaveBeenCalled();
  expect(pushSender.unregister).not.toHaveBeenCalled();
});

test('signing out unregisters the device', async () => {
  const pushSender = await launchWithPushSender();

  await changeSession(null);
  await findButton('Sign in');

  expect(pushSender.unregister).toHaveBeenCalled();
});

test('an offline sign-out unregisters the device when it reconnects', async () => {
  const pushSender = await launchWithPushSender();
  await setNetworkConnected(false);
  await changeSession(null);
  await findButton('Sign in');
  // NetInfo reports the current state to each new listener.
  await setNetworkConnected(false);
  pushSender.unregister.mockClear();

  await setNetworkConnected(true);

  expect(pushSender.unregister).toHaveBeenCalled();
});

test('unlinking unregisters the device', async () => {
  const { familyId, deviceId } = PARENT_SESSION;
  const devicePath = `${getCollectionPath(familyId, devicesCollection)}/${deviceId}`;
  const pushSender = await launchWithPushSender();

  await act(async () => deleteDocument(devicePath));
  await findButton('Sign in');

  expect(pushSender.unregister).toHaveBeenCalled();
});

test('sharing the device unregisters it', async () => {
  stubSharedDeviceCommands();
  const pushSender = await launchWithPushSender();

  await openTab('Settings');
  await pressButton(/Share this device/);
  await pressButton('Share and lock');
  await findHeading("Who's here?");

  expect(pushSender.unregister).toHaveBeenCalled();
});

test('a session on a shared device does not register it', async () => {
  await registerSharedDevice();

  const pushSender = await launchWithPushSender();

  expect(pushSender.register).not.toHaveBeenCalled();
});
