import type { ComponentType } from 'react';
import type { Role } from '../../domain/auth/session';
import type { IconName } from '../components/Icon';
import type { TabName } from '../hooks/useAppNavigation';
import { KidCardScreen } from '../screens/kid/KidCardScreen';
import { KidChoresScreen } from '../screens/kid/KidChoresScreen';
import { KidHomeScreen } from '../screens/kid/KidHomeScreen';
import { VaultScreen } from '../screens/kid/VaultScreen';
import { InsightsScreen } from '../screens/parent/InsightsScreen';
import { ParentChoresScreen } from '../screens/parent/ParentChoresScreen';
import { ParentHomeScreen } from '../screens/parent/ParentHomeScreen';
import { SettingsScreen } from '../screens/parent/SettingsScreen';
import { ActivityScreen } from '../screens/shared/ActivityScreen';

export interface TabDefinition {
  name: TabName;
  icon: IconName;
  path: string;
  component: ComponentType;
}

export const TABS_BY_ROLE: Record<Role, readonly TabDefinition[]> = {
  parent: [
    { name: 'Home', icon: 'home', path: '', component: ParentHomeScreen },
    { name: 'Chores', icon: 'checklist', path: 'chores', component: ParentChoresScreen },
    { name: 'Activity', icon: 'receipt-long', path: 'activity', component: ActivityScreen },
    { name: 'Insights', icon: 'insights', path: 'insights', component: InsightsScreen },
    { name: 'Settings', icon: 'settings', path: 'settings', component: SettingsScreen },
  ],
  kid: [
    { name: 'Home', icon: 'home', path: '', component: KidHomeScreen },
    { name: 'Chores', icon: 'checklist', path: 'chores', component: KidChoresScreen },
    { name: 'Vault', icon: 'savings', path: 'vault', component: VaultScreen },
    { name: 'Card', icon: 'credit-card', path: 'card', component: KidCardScreen },
    { name: 'Activity', icon: 'receipt-long', path: 'activity', component: ActivityScreen },
  ],
};
