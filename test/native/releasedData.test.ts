import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHookAsync, screen } from '@testing-library/react-native';
import { processColor, StyleSheet } from 'react-native';
import { useLaunchSummary } from '../../src/hooks/useLaunchSummary';
import { PALETTES } from '../../src/theme/colors';
import {
  listReleasedVersions,
  readFixtureFile,
} from '../backend/releasedData/support/fixtureFiles';
import { changeSession, findButton, launchApp } from './support/app';
import { setNetworkConnected } from './support/device';
import { firestoreModule } from './support/firebase/firestore';
import { stubCommand } from './support/firebase/functions';

describe.each(listReleasedVersions())('the device items of version %s', (version) => {
  const itemsByDevice = JSON.parse(readFixtureFile(version, 'device.json'));
  const { sessions, references } = JSON.parse(readFixtureFile(version, 'context.json'));

  function restoreItems(deviceName) {
    const items = Object.entries(itemsByDevice[deviceName]);
    return AsyncStorage.multiSet(items.map(([key, value]) => [key, JSON.stringify(value)]));
  }

  /** No listener answers, so whatever the app shows comes from the stored items. */
  async function launchOffline(deviceName, { uid, claims }) {
    jest.spyOn(firestoreModule, 'onSnapshot').mockReturnValue(() => {});
    await restoreItems(deviceName);
    await launchApp({ ...claims, memberId: uid });
    await setNetworkConnected(false);
  }

  test('the first paint has the family balance', async () => {
    await restoreItems('parentPhone');

    const { result } = await renderHookAsync(() => useLaunchSummary('default'));

    expect(result.current.mainBalance).toEqual({ label: 'Family balance', amount: '$54.93' });
  });

  test("a parent's Home opens offline with the cached balances", async () => {
    await launchOffline('parentPhone', sessions.owner);

    expect(screen.getByText('$54.93')).toBeVisible();
    expect(screen.getByText('$76.12')).toBeVisible();
  });

  test("a kid's Home opens offline with the cached balance", async () => {
    await launchOffline('kidPhone', sessions.ava);

    expect(screen.getByText('$76.12')).toBeVisible();
  });

  test('signing out leaves only the theme', async () => {
    await launchOffline('parentPhone', sessions.owner);

    await changeSession(null);
    await findButton('Sign in');

    expect(await AsyncStorage.getAllKeys()).toEqual([expect.stringMatching(/\/theme$/)]);
  });

  test('the dark theme applies', async () => {
    await restoreItems('parentPhone');

    await launchApp(null);

    const { style } = (await findButton('Create a parent account')).props;
    expect(processColor(StyleSheet.flatten(style).backgroundColor)).toBe(
      processColor(PALETTES.dark.brand),
    );
  });

  test('a shared device lists its members with the stored credential', async () => {
    const members = [{ id: sessions.owner.uid, role: 'parent', firstName: 'Jordan' }];
    const lockSharedDevice = stubCommand('lockSharedDevice', () => ({ members }));
    await restoreItems('sharedTablet');

    await launchApp(null);

    expect(await findButton(/Jordan/)).toBeVisible();
    expect(lockSharedDevice).toHaveBeenCalledWith(references.sharedDeviceCredential);
  });
});
