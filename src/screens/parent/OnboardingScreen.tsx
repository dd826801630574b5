import type { ReactElement } from 'react';
import { IdentityReviewStatus } from '../../components/account/IdentityReviewStatus';
import { OnboardingWizard } from '../../components/account/OnboardingWizard';
import { SignOutButton } from '../../components/account/SignOutButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useCurrentParent } from '../../hooks/useFamily';

export function OnboardingScreen(): ReactElement {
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
