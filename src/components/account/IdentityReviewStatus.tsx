import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { IDENTITY_REJECTED_MESSAGE, type Parent } from '../../../domain/family/parent';
import { useSupportContact } from '../../hooks/account/useSupportContact';
import { useIsOwner } from '../../hooks/household/useIsOwner';
import { Button } from '../Button';
import { LeaveFamilyButton } from '../household/LeaveFamilyButton';
import { CloseFamilySheet } from '../leaving/CloseFamilySheet';
import { Placeholder } from '../Placeholder';
import { Spinner } from '../Spinner';

function PendingReview(): ReactElement {
  const isOwner = useIsOwner();
  return (
    <Placeholder
      icon="hourglass-top"
      title="We're checking your details"
      message={`This screen moves on as soon as we hear back. It's fine to close the app. Next, you'll ${isOwner ? 'link your bank' : 'see your family'}.`}
    >
      <Spinner />
      {!isOwner && <LeaveFamilyButton variant="plain" />}
    </Placeholder>
  );
}

function RejectedReview(): ReactElement {
  const isOwner = useIsOwner();
  const { supportEmail, contactSupport } = useSupportContact();
  const [isClosing, setIsClosing] = useState(false);
  return (
    <Placeholder
      icon="gpp-maybe"
      tone="danger"
      title={IDENTITY_REJECTED_MESSAGE}
      message={`A typo or a recent move can cause this. Write to ${supportEmail}, or ${isOwner ? 'close your account' : 'leave the family'} to erase your details.`}
    >
      <Button label="Contact support" icon="mail-outline" onPress={contactSupport} />
      {isOwner ? (
        <Button
          label="Close my account"
          variant="plain"
          requiresConnection
          onPress={() => setIsClosing(true)}
        />
      ) : (
        <LeaveFamilyButton variant="plain" />
      )}
      {isClosing && <CloseFamilySheet onClose={() => setIsClosing(false)} />}
    </Placeholder>
  );
}

/** For a pending or rejected review. `SessionNavigator` moves a verified parent on. */
export function IdentityReviewStatus({ kycStatus }: Pick<Parent, 'kycStatus'>): ReactElement {
  return (
    <View aria-live="polite" className="grow justify-center">
      {kycStatus === 'rejected' ? <RejectedReview /> : <PendingReview />}
    </View>
  );
}
