import './global.css';
import { lazy, type ReactElement, Suspense, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from './src/context/ServicesContext';
import { AppearanceProvider } from './src/context/AppearanceContext';
import { useHasPainted } from './src/hooks/useHasPainted';
import { useLaunchSummary } from './src/hooks/useLaunchSummary';
import { CrashScreen } from './src/screens/shared/CrashScreen';
import { LaunchScreen } from './src/screens/shared/LaunchScreen';
import type { AppServices } from './src/services/AppServices';

// Firebase, zod, Reanimated and navigation load behind this import, after the first paint.
function importAppRoot(): Promise<typeof import('./src/navigation/AppRoot')> {
  return import('./src/navigation/AppRoot');
}

export function App({ services }: { services: AppServices }): ReactElement {
  // In state, because a lazy component keeps a failed import and a retry needs a new one.
  const [AppRoot, setAppRoot] = useState(() => lazy(importAppRoot));
  const launchSummary = useLaunchSummary(services.profileName);
  const hasPainted = useHasPainted(launchSummary !== undefined);
  const launchScreen = <LaunchScreen summary={launchSummary} />;

  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppearanceProvider>
          <ErrorBoundary
            FallbackComponent={CrashScreen}
            onError={(error) => services.crashReporter?.recordError(error)}
            onReset={() => setAppRoot(lazy(importAppRoot))}
          >
            <Suspense fallback={launchScreen}>
              {hasPainted ? <AppRoot fallback={launchScreen} /> : launchScreen}
            </Suspense>
          </ErrorBoundary>
        </AppearanceProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
