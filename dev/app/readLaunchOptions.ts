import Constants from 'expo-constants';
import { getPorts } from '../ports';
import { DEFAULT_PROFILE_NAME, type LaunchOptions } from './LaunchOptions';

/** On a phone, the stack runs on the host of the Expo development server. */
export function readLaunchOptions(): LaunchOptions {
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) throw new Error('expoConfig.hostUri is missing. Start the app with `npm run dev`.');

  const { hostname, port } = new URL(`http://${hostUri}`);
  return {
    host: hostname,
    ports: getPorts(Number(port) - getPorts(0).app),
    profileName: DEFAULT_PROFILE_NAME,
    customToken: null,
  };
}
