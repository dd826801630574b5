import type { PermissionName, PermissionState } from './PermissionState';

const STATES_BY_BROWSER_STATE = {
  granted: 'granted',
  default: 'requestable',
  prompt: 'requestable',
  denied: 'blocked',
} as const;

function isSupported(name: PermissionName): boolean {
  return name === 'camera' ? 'mediaDevices' in navigator : 'Notification' in window;
}

/** Browsers prompt for the camera only when a stream is opened. */
async function requestCamera(): Promise<PermissionState> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ video: true });
    stream.getTracks().forEach((track) => track.stop());
    return 'granted';
  } catch (error) {
    const isDenied = error instanceof DOMException && error.name === 'NotAllowedError';
    return isDenied ? 'blocked' : 'unavailable';
  }
}

export async function checkPermission(name: PermissionName): Promise<PermissionState> {
  if (!isSupported(name)) return 'unavailable';
  const { state } = await navigator.permissions.query({ name });
  return STATES_BY_BROWSER_STATE[state];
}

export async function requestPermission(name: PermissionName): Promise<PermissionState> {
  if (!isSupported(name)) return 'unavailable';
  if (name === 'camera') return requestCamera();
  return STATES_BY_BROWSER_STATE[await Notification.requestPermission()];
}

export const openPermissionSettings = null;
