import type { PropsWithChildren, ReactNode } from 'react';
import { useCommandQuery } from '../../hooks/useCommandQuery';
import { SignOutButton } from '../account/SignOutButton';
import { AppText } from '../AppText';
import { QueryView } from '../QueryView';
import { Screen } from '../Screen';
import { ReceivedInvitationList } from './ReceivedInvitationList';

/** Renders `children` once the signed-in address has no open invitation left to answer. */
export function InvitationGuard({ children }: PropsWithChildren): ReactNode {
  const query = useCommandQuery('listInvitations', {});
  if (query.data?.invitations.length === 0) return children;

  return (
    <Screen title={query.data ? "You're invited" : 'Welcome'}>
      <QueryView query={query}>
        {(result) => (
          <>
            <ReceivedInvitationList {...result} onStale={query.retry} />
            <AppText variant="caption" className="px-1 text-center">
              Want a family account of your own? Decline, and we&apos;ll set one up.
            </AppText>
          </>
        )}
      </QueryView>
      {!query.isLoading && <SignOutButton variant="plain" size="compact" />}
    </Screen>
  );
}
