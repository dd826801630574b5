import './global.css';
import { lazy, type ReactElement, Suspense } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ServicesContext } from './src/context/ServicesContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { CrashScreen } from './src/screens/shared/CrashScreen';
import { LaunchScreen } from './src/screens/shared/LaunchScreen';
import type { AppServices } from './src/services/AppServices';

// Firebase, zod, Reanimated and navigation load behind this import, after the first paint.
const AppRoot = lazy(() => import('./src/navigation/AppRoot'));

export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <ServicesContext value={services}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <ErrorBoundary
            FallbackComponent={CrashScreen}
            onError={(error) => services.crashReporter?.recordError(error)}
          >
            <Suspense fallback={<LaunchScreen />}>
              <AppRoot />
            </Suspense>
          </ErrorBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </ServicesContext>
  );
}
