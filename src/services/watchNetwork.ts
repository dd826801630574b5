import NetInfo from '@react-native-community/netinfo';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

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
