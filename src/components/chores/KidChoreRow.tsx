import type { ReactElement } from 'react';
import type { Chore } from '../../../domain/chores/chore';
import { describeChoreForKid } from '../../../domain/chores/choreText';
import { getDisplayStatus, isChoreSubmittable } from '../../../domain/chores/displayStatus';
import { useToday } from '../../hooks/useClock';
import { Icon } from '../Icon';
import { ChoreRow } from './ChoreRow';
import { KidChoreActions } from './KidChoreActions';
import { RejectionNotice } from './RejectionNotice';
import { CHORE_STATUS_STYLES } from './statusStyles';
import { SubmitChoreButton } from './SubmitChoreButton';

interface KidChoreRowProps {
  chore: Chore;
  /** Offers only the one-tap button, beside the title. */
  isCompact?: boolean;
}

export function KidChoreRow({ chore, isCompact = false }: KidChoreRowProps): ReactElement {
  const today = useToday();
  const subtitle = describeChoreForKid(chore, today);

  if (!isChoreSubmittable(chore, today)) {
    const { icon, tone } = CHORE_STATUS_STYLES[getDisplayStatus(chore, today)];
    return (
      <ChoreRow chore={chore} subtitle={subtitle} trailing={<Icon name={icon} tone={tone} />} />
    );
  }

  const rejectionNotice = chore.rejectReason !== null && (
    <RejectionNotice reason={chore.rejectReason} />
  );
  if (isCompact) {
    return (
      <ChoreRow
        chore={chore}
        subtitle={subtitle}
        trailing={<SubmitChoreButton chore={chore} size="compact" />}
        footer={rejectionNotice}
      />
    );
  }
  return (
    <ChoreRow
      chore={chore}
      subtitle={subtitle}
      footer={
        <>
          {rejectionNotice}
          <KidChoreActions chore={chore} size="compact" />
        </>
      }
    />
  );
}
