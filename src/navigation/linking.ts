import type { LinkingOptions } from '@react-navigation/native';
import { createURL, getLinkingURL } from 'expo-linking';
import type { StackParams } from '../hooks/useAppNavigation';
import { listRoutes, ROOT_ROUTE_NAMES } from './routes';
import type { Audience } from './routes/RouteTable';
import { TABS_BY_ROLE } from './tabs';

function indexPathsByName(
  routes: readonly { name: string; path: string }[],
): Record<string, string> {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

/** Maps `pennyburrow://` links and web paths to the routes that `audience` may open. */
export function createLinkingOptions(audience: Audience): LinkingOptions<StackParams> {
  const hasTabs = audience === 'parent' || audience === 'kid';
  return {
    prefixes: [createURL('/'), 'pennyburrow://'],
    // Returns the latest link, so one that arrives while signed out opens after sign-in.
    getInitialURL: getLinkingURL,
    config: {
      initialRouteName: ROOT_ROUTE_NAMES[audience],
      screens: {
        ...indexPathsByName(listRoutes(audience)),
        ...(hasTabs && { Tabs: { screens: indexPathsByName(TABS_BY_ROLE[audience]) } }),
      },
    },
  };
}
