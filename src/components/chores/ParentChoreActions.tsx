import type { ReactElement } from 'react';
import type { Chore } from '../../../domain/chores/chore';
import { isChoreSubmittable } from '../../../domain/chores/displayStatus';
import type { Kid } from '../../../domain/family/kid';
import { useToday } from '../../hooks/useClock';
import { Notice } from '../Notice';
import { CompleteChoreButton } from './CompleteChoreButton';
import { ReviewActions } from './ReviewActions';

export function ParentChoreActions({ chore, kid }: { chore: Chore; kid: Kid }): ReactElement {
  const today = useToday();
  return (
    <>
      {chore.isWaitingForFunds && (
        <Notice
          tone="warning"
          title="Waiting for funds"
          message="The family balance was too low to pay this automatically. We try again when a load arrives, and every day."
        />
      )}
      {chore.status === 'submitted' && <ReviewActions chore={chore} kid={kid} />}
      {isChoreSubmittable(chore, today) && <CompleteChoreButton chore={chore} kid={kid} />}
    </>
  );
}
