import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { IDENTITY_REJECTED_MESSAGE, type Parent } from '../../../domain/family/parent';
import { useSupportContact } from '../../hooks/account/useSupportContact';
import { Button } from '../Button';
import { CloseFamilySheet } from '../leaving/CloseFamilySheet';
import { Placeholder } from '../Placeholder';
import { Spinner } from '../Spinner';

function PendingReview(): ReactElement {
  return (
    <Placeholder
      icon="hourglass-top"
      title="We're checking your details"
      message="This screen moves on as soon as we hear back. It's fine to close the app. Next, you'll link your bank."
    >
      <Spinner />
    </Placeholder>
  );
}

function RejectedReview(): ReactElement {
  const { supportEmail, contactSupport } = useSupportContact();
  const [isClosing, setIsClosing] = useState(false);
  return (
    <Placeholder
      icon="gpp-maybe"
      tone="danger"
      title={IDENTITY_REJECTED_MESSAGE}
      message={`A typo or a recent move can cause this. Write to ${supportEmail}, or close your account to erase your details.`}
    >
      <Button label="Contact support" icon="mail-outline" onPress={contactSupport} />
      <Button
        label="Close my account"
        variant="plain"
        requiresConnection
        onPress={() => setIsClosing(true)}
      />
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
