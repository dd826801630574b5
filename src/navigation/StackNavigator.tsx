import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { clearInitialURL } from 'expo-linking';
import { type ReactElement, useMemo, useState } from 'react';
import { SheetProvider } from '../components/overlays/SheetProvider';
import { useAppearance } from '../context/AppearanceContext';
import { useOptionalSession } from '../context/SessionContext';
import { useIsOwner } from '../hooks/household/useIsOwner';
import { type ColorScheme, PALETTES } from '../theme/colors';
import { createLinkingOptions } from './linking';
import { listRoutes, ROOT_ROUTE_NAMES } from './routes';
import type { Audience } from './routes/RouteTable';

const Stack = createNativeStackNavigator();

const STATE_AFTER_ONBOARDING: InitialState = { routes: [{ name: 'Tabs' }, { name: 'LinkBank' }] };

function createNavigationTheme(scheme: ColorScheme): Theme {
  const { brand, background, surface, foreground, border, danger } = PALETTES[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      primary: brand,
      background,
      card: surface,
      text: foreground,
      border,
      notification: danger,
    },
  };
}

export function StackNavigator({ audience }: { audience: Audience }): ReactElement {
  const { scheme } = useAppearance();
  const theme = useMemo(() => createNavigationTheme(scheme), [scheme]);
  const linking = useMemo(() => createLinkingOptions(audience), [audience]);
  const [initialAudience] = useState(audience);
  const isOwner = useIsOwner();
  const hasFinishedOnboarding = initialAudience === 'onboarding' && audience === 'parent';
  // A link that a member has opened must not open again for the next member to sign in.
  const consumeLink = useOptionalSession() ? clearInitialURL : undefined;

  return (
    <NavigationContainer
      key={audience}
      theme={theme}
      linking={linking}
      initialState={hasFinishedOnboarding && isOwner ? STATE_AFTER_ONBOARDING : undefined}
      documentTitle={{ enabled: false }}
      onReady={consumeLink}
      onStateChange={consumeLink}
    >
      <SheetProvider>
        <Stack.Navigator
          initialRouteName={ROOT_ROUTE_NAMES[audience]}
          screenOptions={{ headerShown: false }}
        >
          {listRoutes(audience).map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </SheetProvider>
    </NavigationContainer>
  );
}
