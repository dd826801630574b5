import type { ReactElement } from 'react';
import type { Role } from '../../domain/auth/session';
import { useOptionalSession } from '../context/SessionContext';
import { useBalanceSync } from '../hooks/useBalanceSync';
import { useConnectionMonitor } from '../hooks/useConnectionMonitor';
import { usePushPermission } from '../hooks/usePermission';
import { ConnectingScreen } from '../screens/shared/ConnectingScreen';
import { StackNavigator } from './StackNavigator';

function MemberNavigator({ role }: { role: Role }): ReactElement {
  const balances = useBalanceSync();
  usePushPermission();

  if (!balances.data) return <ConnectingScreen query={balances} />;
  const needsOnboarding = role === 'parent' && balances.data.parent?.kycStatus !== 'verified';
  return <StackNavigator audience={needsOnboarding ? 'onboarding' : role} />;
}

/** Chooses the screens that the current session may see. */
export function SessionNavigator(): ReactElement {
  const session = useOptionalSession();
  useConnectionMonitor();

  return session ? (
    <MemberNavigator role={session.role} />
  ) : (
    <StackNavigator audience="signedOut" />
  );
}
