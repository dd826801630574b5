import type { ReactElement } from 'react';
import type { Chore } from '../../../domain/chores/chore';
import { getDisplayStatus } from '../../../domain/chores/displayStatus';
import { formatCents } from '../../../domain/money/cents';
import { useToday } from '../../hooks/useClock';
import { DetailSummary } from '../DetailSummary';
import { StatusPill } from '../StatusPill';
import { inferChoreIcon } from './choreIcons';
import { CHORE_STATUS_STYLES } from './statusStyles';

export function ChoreSummary({ chore }: { chore: Chore }): ReactElement {
  const statusStyle = CHORE_STATUS_STYLES[getDisplayStatus(chore, useToday())];
  return (
    <DetailSummary
      icon={inferChoreIcon(chore.title)}
      tone={statusStyle.tone}
      title={chore.title}
      amount={formatCents(chore.rewardCents)}
    >
      <StatusPill {...statusStyle} />
    </DetailSummary>
  );
}
