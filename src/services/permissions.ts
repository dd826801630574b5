import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  type PermissionStatus,
  request,
  requestNotifications,
} from 'react-native-permissions';
import type { PermissionName, PermissionState } from './PermissionState';

const CAMERA_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

const STATES_BY_STATUS: Record<PermissionStatus, PermissionState> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'unavailable',
};

export async function checkPermission(name: PermissionName): Promise<PermissionState> {
  if (name === 'camera') return STATES_BY_STATUS[await check(CAMERA_PERMISSION)];
  const { status } = await checkNotifications();
  return STATES_BY_STATUS[status];
}

export async function requestPermission(name: PermissionName): Promise<PermissionState> {
  if (name === 'camera') return STATES_BY_STATUS[await request(CAMERA_PERMISSION)];
  const { status } = await requestNotifications(['alert', 'badge', 'sound']);
  return STATES_BY_STATUS[status];
}

/** Opens the app's system settings. Null on the web, where a page cannot open them. */
export const openPermissionSettings: (() => Promise<void>) | null = () => openSettings();
