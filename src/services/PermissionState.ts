export type PermissionName = 'camera' | 'notifications';

/** A `requestable` permission can still be prompted for; a `blocked` one needs system settings. */
export type PermissionState = 'granted' | 'requestable' | 'blocked' | 'unavailable';
