import Constants from 'expo-constants';
import { signInCommands } from '../../domain/auth/commands';
import { DEFAULT_TIME_ZONE, timeZoneSchema } from '../../domain/calendar/timeZones';

const deviceNameSchema = signInCommands.pairKid.input.shape.deviceName;

/** Returns undefined for a blank or overlong name, which must not block a sign-in. */
export function getDeviceName(): string | undefined {
  return deviceNameSchema.safeParse(Constants.deviceName).data;
}

/** Only a suggestion for the family's time zone. A device may report a bare UTC offset. */
export function getDeviceTimeZone(): string {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return timeZoneSchema.catch(DEFAULT_TIME_ZONE).parse(timeZone);
}
