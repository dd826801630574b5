import { memo, type ReactElement } from 'react';
import type { Role } from '../../domain/auth/session';
import { AutoLockGuard } from '../components/household/AutoLockGuard';
import { useOptionalSession } from '../context/SessionContext';
import { useIsSharedDevice } from '../context/SharedDeviceContext';
import { usePushRegistration, usePushUnregistration } from '../hooks/alerts/usePushRegistration';
import { useBalanceSync } from '../hooks/useBalanceSync';
import { useConnectionMonitor } from '../hooks/useConnectionMonitor';
import { ConnectingScreen } from '../screens/shared/ConnectingScreen';
import { StackNavigator } from './StackNavigator';

// `MemberNavigator` renders on every balance change, which must not render the whole stack.
const MemoizedStackNavigator = memo(StackNavigator);

function MemberNavigator({ role }: { role: Role }): ReactElement {
  const balances = useBalanceSync();
  usePushRegistration();

  if (!balances.data) return <ConnectingScreen query={balances} />;
  const needsOnboarding = role === 'parent' && balances.data.parent?.kycStatus !== 'verified';
  return <MemoizedStackNavigator audience={needsOnboarding ? 'onboarding' : role} />;
}

/** Chooses the screens that the current session may see. */
export function SessionNavigator(): ReactElement {
  const session = useOptionalSession();
  const isSharedDevice = useIsSharedDevice();
  useConnectionMonitor();
  usePushUnregistration();

  if (!session) return <StackNavigator audience={isSharedDevice ? 'locked' : 'signedOut'} />;
  const memberNavigator = <MemberNavigator role={session.role} />;
  return isSharedDevice ? <AutoLockGuard>{memberNavigator}</AutoLockGuard> : memberNavigator;
}
