import { listRoutes, ROOT_ROUTE_NAMES } from '../../src/navigation/routes';
import type { Audience } from '../../src/navigation/routes/RouteTable';
import { TABS_BY_ROLE } from '../../src/navigation/tabs';
import { CATALOG } from '../e2e/screens/catalog';

// The route tables import React Native, which Playwright cannot load. One platform is enough.
test.each(Object.keys(ROOT_ROUTE_NAMES) as Audience[])(
  'the screen catalog has every route and tab of the %s audience',
  (audience) => {
    const routes = [...listRoutes(audience), ...(TABS_BY_ROLE[audience] ?? [])];
    const routePaths = routes.map(({ path }) => `/${path.replace(/\?$/, '')}`);
    const catalogPaths = Object.values(CATALOG)
      .filter((scenario) => scenario.audience === audience)
      .flatMap(({ views }) => views.map(({ path }) => path.split('?')[0]));

    expect(routePaths.filter((path) => !catalogPaths.includes(path))).toEqual([]);
  },
);
