import { type ReactElement, useState } from 'react';
import type { Chore } from '../../../domain/chores/chore';
import type { Kid } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import { type SwipeAction, SwipeActions } from '../SwipeActions';
import { ApproveChoreButton } from './ApproveChoreButton';
import { ChoreRow } from './ChoreRow';
import { RejectChoreSheet } from './RejectChoreSheet';

export function SubmittedChoreRow({ chore, kid }: { chore: Chore; kid: Kid }): ReactElement {
  const [isRejecting, setIsRejecting] = useState(false);
  const subtitleParts = [
    kid.firstName,
    formatCents(chore.rewardCents),
    chore.isWaitingForFunds && 'Waiting for funds',
    chore.note && 'Note',
    chore.photoUrl && 'Photo',
  ];
  const rejectAction: SwipeAction = {
    label: 'Send back',
    icon: 'replay',
    tone: 'warning',
    requiresConnection: true,
    onPress: () => setIsRejecting(true),
  };

  return (
    <>
      <SwipeActions actions={[rejectAction]}>
        <ChoreRow
          chore={chore}
          subtitle={subtitleParts.filter(Boolean).join(' · ')}
          trailing={<ApproveChoreButton chore={chore} kid={kid} size="compact" />}
        />
      </SwipeActions>
      {isRejecting && (
        <RejectChoreSheet chore={chore} kid={kid} onClose={() => setIsRejecting(false)} />
      )}
    </>
  );
}
