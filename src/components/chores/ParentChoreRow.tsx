import type { ReactElement } from 'react';
import type { Chore } from '../../../domain/chores/chore';
import { describeChoreForParent } from '../../../domain/chores/choreText';
import { formatCents } from '../../../domain/money/cents';
import { useToday } from '../../hooks/useClock';
import { useKid } from '../../hooks/useFamily';
import { ChoreRow } from './ChoreRow';

export function ParentChoreRow({ chore }: { chore: Chore }): ReactElement {
  const kid = useKid(chore.kidId).data;
  const description = describeChoreForParent(chore, useToday());
  return (
    <ChoreRow
      chore={chore}
      subtitle={kid ? `${kid.firstName} · ${description}` : description}
      value={formatCents(chore.rewardCents)}
      valueTone={chore.status === 'expired' ? 'muted' : 'foreground'}
    />
  );
}
