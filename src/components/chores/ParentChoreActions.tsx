import type { ReactElement } from 'react';
import type { Chore } from '../../../domain/chores/chore';
import { isChoreSubmittable } from '../../../domain/chores/displayStatus';
import type { Kid } from '../../../domain/family/kid';
import { useToday } from '../../hooks/useClock';
import { CompleteChoreButton } from './CompleteChoreButton';
import { ReviewActions } from './ReviewActions';

export function ParentChoreActions({ chore, kid }: { chore: Chore; kid: Kid }): ReactElement {
  const today = useToday();
  return (
    <>
      {chore.status === 'submitted' && <ReviewActions chore={chore} kid={kid} />}
      {isChoreSubmittable(chore, today) && <CompleteChoreButton chore={chore} kid={kid} />}
    </>
  );
}
