import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CommandResult } from '../../../domain/commands';
import type { Invitation } from '../../../domain/household/invitation';
import { useSignIn } from '../../hooks/account/useSignIn';
import { AppText } from '../AppText';
import { GradientCard } from '../BalanceCard';
import { CommandButton } from '../CommandButton';
import { Notice } from '../Notice';
import { CoParentPermissions } from './CoParentPermissions';

interface InvitationCardProps {
  invitation: Invitation;
  canAccept: boolean;
  /** Called when the list is stale: after a decline, or a rejected answer. */
  onStale: () => void;
}

function InvitationCard({ invitation, canAccept, onStale }: InvitationCardProps): ReactElement {
  const { id: invitationId, familyName, inviterName, inviterEmail } = invitation;
  const signIn = useSignIn();

  return (
    <GradientCard>
      <AppText variant="overline" tone="white">
        Invitation to join
      </AppText>
      <AppText variant="title" tone="white">
        {familyName}
      </AppText>
      <AppText tone="white">
        {inviterName} ({inviterEmail}) invited you to be the second parent.
      </AppText>
      <View className="mt-3 flex-row flex-wrap gap-2.5">
        {canAccept && (
          <CommandButton
            command="acceptInvitation"
            input={{ invitationId }}
            label="Accept"
            confirmation={{
              title: `Join ${inviterName}'s family?`,
              message:
                "Only join someone you know. You'll be their second parent instead of having a family account of your own. You can leave at any time.",
              confirmLabel: 'Join',
            }}
            onSuccess={signIn}
            onError={onStale}
          />
        )}
        <CommandButton
          command="declineInvitation"
          input={{ invitationId }}
          label="Decline"
          variant="secondary"
          confirmation={{
            title: 'Decline this invitation?',
            message: `We'll let ${inviterName} know.`,
            confirmLabel: 'Decline',
            isDestructive: true,
          }}
          successMessage="Invitation declined"
          onSuccess={onStale}
          onError={onStale}
        />
      </View>
    </GradientCard>
  );
}

type ReceivedInvitationListProps = CommandResult<'listInvitations'> &
  Pick<InvitationCardProps, 'onStale'>;

export function ReceivedInvitationList({
  invitations,
  blockerMessage,
  onStale,
}: ReceivedInvitationListProps): ReactElement | null {
  if (invitations.length === 0) return null;
  return (
    <>
      {invitations.map((invitation) => (
        <InvitationCard
          key={invitation.id}
          invitation={invitation}
          canAccept={!blockerMessage}
          onStale={onStale}
        />
      ))}
      {blockerMessage ? (
        <Notice tone="warning" message={blockerMessage} />
      ) : (
        <CoParentPermissions />
      )}
    </>
  );
}
