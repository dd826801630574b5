import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatInlineDay } from '../../../domain/calendar/dayLabels';
import { getDayInTimeZone } from '../../../domain/calendar/timeZones';
import { type Invitation, isInvitationOpen } from '../../../domain/household/invitation';
import { useNow, useTimeZone, useToday } from '../../hooks/useClock';
import { CommandButton } from '../CommandButton';
import { ListRow } from '../ListRow';

export function SentInvitationRow({ invitation }: { invitation: Invitation }): ReactElement {
  const { email, expiresAt } = invitation;
  const isOpen = isInvitationOpen(invitation, useNow());
  const expiryDay = formatInlineDay(getDayInTimeZone(expiresAt, useTimeZone()), useToday());

  return (
    <ListRow
      icon="mail-outline"
      tone={isOpen ? 'brand' : 'warning'}
      title={email}
      subtitle={isOpen ? `Invited · expires ${expiryDay}` : 'Invitation expired'}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <CommandButton
            command="inviteParent"
            input={{ email }}
            label="Resend"
            accessibilityLabel="Resend invitation"
            variant="secondary"
            size="compact"
            className="grow"
            successMessage="Invitation sent again"
          />
          <CommandButton
            command="revokeInvitation"
            input={{}}
            label="Cancel"
            accessibilityLabel="Cancel invitation"
            variant="danger"
            size="compact"
            className="grow"
            confirmation={{
              title: 'Cancel this invitation?',
              message: `${email} won't be able to join. You can invite them again later.`,
              confirmLabel: 'Cancel invitation',
              cancelLabel: 'Keep it',
              isDestructive: true,
            }}
            successMessage="Invitation canceled"
          />
        </View>
      }
    />
  );
}
