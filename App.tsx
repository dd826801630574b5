import './global.css';
import { lazy, type ReactElement, Suspense } from 'react';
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
const AppRoot = lazy(() => import('./src/navigation/AppRoot'));

export function App({ services }: { services: AppServices }): ReactElement {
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
