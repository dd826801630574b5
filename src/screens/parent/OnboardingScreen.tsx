import type { ReactElement } from 'react';
import { IdentityReviewStatus } from '../../components/account/IdentityReviewStatus';
import { OnboardingWizard } from '../../components/account/OnboardingWizard';
import { SignOutButton } from '../../components/account/SignOutButton';
import { InvitationGuard } from '../../components/household/InvitationGuard';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useIsOwner } from '../../hooks/household/useIsOwner';
import { useCurrentParent } from '../../hooks/useFamily';

function IdentityCheck(): ReactElement {
  const parentQuery = useCurrentParent();

  if (parentQuery.data?.kycStatus === null)
    return <OnboardingWizard email={parentQuery.data.email} />;
  return (
    <Screen title="Identity check">
      <QueryView query={parentQuery}>
        {({ kycStatus }) => <IdentityReviewStatus kycStatus={kycStatus} />}
      </QueryView>
      <SignOutButton />
    </Screen>
  );
}

export function OnboardingScreen(): ReactElement {
  const isOwner = useIsOwner();
  if (!isOwner) return <IdentityCheck />;
  return (
    <InvitationGuard>
      <IdentityCheck />
    </InvitationGuard>
  );
}
