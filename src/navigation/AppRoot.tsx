import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ConfirmProvider } from '../components/overlays/ConfirmProvider';
import { ToastHost } from '../components/overlays/ToastHost';
import { FirebaseProvider } from '../context/FirebaseContext';
import { SessionProvider } from '../context/SessionContext';
import { SharedDeviceProvider } from '../context/SharedDeviceContext';
import { SessionNavigator } from './SessionNavigator';

/** `fallback` stays on screen until the stored session has been read. */
export default function AppRoot({ fallback }: { fallback: ReactElement }): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ToastHost>
          <FirebaseProvider fallback={fallback}>
            <SharedDeviceProvider fallback={fallback}>
              <SessionProvider fallback={fallback}>
                <ConfirmProvider>
                  <SessionNavigator />
                </ConfirmProvider>
              </SessionProvider>
            </SharedDeviceProvider>
          </FirebaseProvider>
        </ToastHost>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
