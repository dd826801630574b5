import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSession } from '../context/SessionContext';
import { TabPill } from './TabPill';
import { TABS_BY_ROLE } from './tabs';

const Tabs = createBottomTabNavigator();

export function TabNavigator(): ReactElement {
  const tabs = TABS_BY_ROLE[useSession().role];
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabPill {...tabBarProps} tabs={tabs} />}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
