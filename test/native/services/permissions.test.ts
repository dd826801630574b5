import { Platform } from 'react-native';
import { check, checkNotifications, request } from 'react-native-permissions';
import { checkPermission, requestPermission } from '../../../src/services/permissions';

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'unavailable'],
])('the camera status %s maps to %s', async (status, expectedState) => {
  jest.mocked(check).mockResolvedValueOnce(status);

  expect(await checkPermission('camera')).toBe(expectedState);
});

test('the notification state comes from checkNotifications', async () => {
  jest.mocked(checkNotifications).mockResolvedValueOnce({ status: 'blocked', settings: {} });

  expect(await checkPermission('notifications')).toBe('blocked');
});

test("the camera request names this platform's permission", async () => {
  await requestPermission('camera');

  expect(request).toHaveBeenCalledWith(`${Platform.OS}.permission.CAMERA`);
});
