import type { ReactElement } from 'react';
import { formatUpcomingDay } from '../../../domain/calendar/dayLabels';
import type { ChoreOffer } from '../../../domain/chores/offers';
import { formatCents } from '../../../domain/money/cents';
import { useToday } from '../../hooks/useClock';
import { CommandButton } from '../CommandButton';
import { ListRow } from '../ListRow';
import { inferChoreIcon } from './choreIcons';

export function KidOfferRow({ offer, kidId }: { offer: ChoreOffer; kidId: string }): ReactElement {
  const { id: seriesId, title, rewardCents, dueDate } = offer;
  const today = useToday();
  return (
    <ListRow
      icon={inferChoreIcon(title)}
      title={title}
      subtitle={`Earn ${formatCents(rewardCents)} · due ${formatUpcomingDay(dueDate, today)}`}
      trailing={
        <CommandButton
          command="claimChore"
          input={{ kidId, seriesId, dueDate }}
          label="I'll do it"
          accessibilityLabel={`I'll do it: ${title}`}
          variant="secondary"
          size="compact"
          successMessage="It's yours! Mark it done when you finish."
        />
      }
    />
  );
}
