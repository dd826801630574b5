import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { QueryFallback } from '../../components/QueryView';
import { useSignOut } from '../../hooks/account/useSignOut';
import type { QueryResult } from '../../hooks/queryResult';
import { useIsOffline } from '../../hooks/useIsOffline';
import { LaunchScreen } from './LaunchScreen';

/** Shown after sign-in, until there are balances from the server or the cache. */
export function ConnectingScreen({ query }: { query: QueryResult<unknown> }): ReactElement {
  const isOffline = useIsOffline();
  const { signOut, isPending } = useSignOut();

  if (!isOffline) return <LaunchScreen summary={null} />;
  return (
    <View className="flex-1 items-center justify-center gap-2 bg-background p-5">
      <QueryFallback query={query} />
      <Button label="Sign out" variant="plain" isPending={isPending} onPress={signOut} />
    </View>
  );
}
