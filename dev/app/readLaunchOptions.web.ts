import { getPorts } from '../ports';
import { DEFAULT_PROFILE_NAME, type LaunchOptions } from './LaunchOptions';

const PROFILE_STORAGE_KEY = 'pennyburrow/dev/profile';

/** Returns a query parameter and removes it from the URL, so that a reload does not reapply it. */
function consumeQueryParameter(name: string): string | null {
  const url = new URL(location.href);
  const value = url.searchParams.get(name);
  url.searchParams.delete(name);
  history.replaceState(history.state, '', url);
  return value;
}

/** Reads `?profile=<name>&token=<customToken>`. The profile lasts as long as the browser tab. */
export function readLaunchOptions(): LaunchOptions {
  const requestedProfileName = consumeQueryParameter('profile');
  if (requestedProfileName) sessionStorage.setItem(PROFILE_STORAGE_KEY, requestedProfileName);

  return {
    host: location.hostname,
    ports: getPorts(Number(location.port) - getPorts(0).app),
    profileName: sessionStorage.getItem(PROFILE_STORAGE_KEY) ?? DEFAULT_PROFILE_NAME,
    customToken: consumeQueryParameter('token'),
  };
}
