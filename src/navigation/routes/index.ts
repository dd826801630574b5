import type { NavigatorScreenParams } from '@react-navigation/native';
import type { ComponentType } from 'react';
import type { StackParams, TabName } from '../../hooks/useAppNavigation';
import { TabNavigator } from '../TabNavigator';
import { type AccountParams, accountRoutes } from './account';
import { type ActivityParams, activityRoutes } from './activity';
import { type BankParams, bankRoutes } from './bank';
import { type CardsParams, cardsRoutes } from './cards';
import { type ChoresParams, choresRoutes } from './chores';
import { type KidsParams, kidsRoutes } from './kids';
import { type LearningParams, learningRoutes } from './learning';
import type { Audience, RouteTable } from './RouteTable';
import { type SavingsParams, savingsRoutes } from './savings';

declare global {
  namespace ReactNavigation {
    interface RootParamList
      extends
        AccountParams,
        ActivityParams,
        BankParams,
        CardsParams,
        ChoresParams,
        KidsParams,
        LearningParams,
        SavingsParams {
      Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
    }
  }
}

const ROUTES: RouteTable<StackParams> = {
  Tabs: { component: TabNavigator, path: '', audiences: ['parent', 'kid'] },
  ...accountRoutes,
  ...activityRoutes,
  ...bankRoutes,
  ...cardsRoutes,
  ...choresRoutes,
  ...kidsRoutes,
  ...learningRoutes,
  ...savingsRoutes,
};

export const ROOT_ROUTE_NAMES: Record<Audience, keyof StackParams> = {
  signedOut: 'Welcome',
  locked: 'Lock',
  onboarding: 'Onboarding',
  parent: 'Tabs',
  kid: 'Tabs',
};

interface NamedRoute {
  name: string;
  path: string;
  component: ComponentType;
}

export function listRoutes(audience: Audience): NamedRoute[] {
  return Object.entries(ROUTES)
    .filter(([, route]) => route.audiences.includes(audience))
    .map(([name, { path, component }]) => ({ name, path, component: component as ComponentType }));
}
