import { createContext, useContext } from 'react';

/**
 * Runs `task`, which needs the session after a visit to a page outside the app. A shared device
 * that times out meanwhile still hides its content, but signs out only after `task` settles.
 */
export type DeferSignOut = (task: () => Promise<void>) => Promise<void>;

// A personal device has no timeout, and so no provider.
export const DeferSignOutContext = createContext<DeferSignOut>((task) => task());

export function useDeferSignOut(): DeferSignOut {
  return useContext(DeferSignOutContext);
}
