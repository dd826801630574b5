import NetInfo from '@react-native-community/netinfo';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import { AppState } from 'react-native';

// The default reachability check requests a Google URL. `watchDevice` checks our own back end.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Skips Firestore's reconnection backoff, which grows to a minute. */
async function reconnectFirestore(firestore: Firestore): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}

/** Reports whether the device has a network, and reconnects `firestore` when it returns. */
export function watchNetwork(
  firestore: Firestore,
  onChange: (isConnected: boolean) => void,
): () => void {
  let wasConnected = true;
  return NetInfo.addEventListener((state) => {
    const isConnected = state.isConnected !== false;
    if (isConnected && !wasConnected) void reconnectFirestore(firestore);
    wasConnected = isConnected;
    onChange(isConnected);
  });
}

/** A phone cuts a background app's connections, and iOS sends it no network events. */
export function reconnectOnForeground(firestore: Firestore): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') return;
    void NetInfo.refresh();
    void reconnectFirestore(firestore);
  });
  return () => subscription.remove();
}
