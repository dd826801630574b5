import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { IsTabHiddenContext } from '../context/IsTabHiddenContext';
import { useSession } from '../context/SessionContext';
import { useChorePhotoPruning } from '../hooks/chores/useChorePhotoPruning';
import { TabPill } from './TabPill';
import { TABS_BY_ROLE } from './tabs';

const Tabs = createBottomTabNavigator();

interface TabLayoutProps {
  routeKey: string;
  children: ReactNode;
}

function TabLayout({ routeKey, children }: TabLayoutProps): ReactElement {
  // Not `useIsFocused`: a tab under a pushed screen is about to be shown again, so it stays live.
  const isHidden = useNavigationState(({ routes, index }) => routes[index]?.key !== routeKey);
  return <IsTabHiddenContext value={isHidden}>{children}</IsTabHiddenContext>;
}

export function TabNavigator(): ReactElement {
  const tabs = TABS_BY_ROLE[useSession().role];
  // Outside the tabs, because a hidden tab reads nothing.
  useChorePhotoPruning();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <TabLayout routeKey={route.key}>{children}</TabLayout>}
      tabBar={(tabBarProps) => <TabPill {...tabBarProps} tabs={tabs} />}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
