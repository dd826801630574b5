import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { formatInlineDay } from '../../../domain/calendar/dayLabels';
import { describeRecurrence } from '../../../domain/chores/choreText';
import type { ChoreOffer } from '../../../domain/chores/offers';
import { formatCents } from '../../../domain/money/cents';
import { useToday } from '../../hooks/useClock';
import { useKids } from '../../hooks/useFamily';
import { CommandButton } from '../CommandButton';
import { FieldFrame } from '../form/FieldFrame';
import { ListRow } from '../ListRow';
import { inferChoreIcon } from './choreIcons';
import { EditSeriesSheet } from './EditSeriesSheet';

/** Lets a parent claim on behalf of a kid with no device. */
function ClaimButtons({
  offer,
  onClaimed,
}: {
  offer: ChoreOffer;
  onClaimed: () => void;
}): ReactElement {
  const kids = useKids().data ?? [];
  return (
    <FieldFrame label="Claim it for">
      <View className="flex-row flex-wrap gap-2">
        {kids.map((kid) => (
          <CommandButton
            key={kid.id}
            command="claimChore"
            input={{ kidId: kid.id, seriesId: offer.id, dueDate: offer.dueDate }}
            label={kid.firstName}
            accessibilityLabel={`Claim it for ${kid.firstName}`}
            variant="secondary"
            size="compact"
            className="grow"
            successMessage={`${kid.firstName} has “${offer.title}”`}
            onSuccess={onClaimed}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

export function ParentOfferRow({ offer }: { offer: ChoreOffer }): ReactElement {
  const today = useToday();
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = (): void => setIsEditing(false);
  return (
    <>
      <ListRow
        icon={inferChoreIcon(offer.title)}
        title={offer.title}
        subtitle={`${describeRecurrence(offer)}, due ${formatInlineDay(offer.dueDate, today)}`}
        value={formatCents(offer.rewardCents)}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <EditSeriesSheet series={offer} onClose={closeSheet}>
          {offer.firstDay <= today && <ClaimButtons offer={offer} onClaimed={closeSheet} />}
        </EditSeriesSheet>
      )}
    </>
  );
}
