import type { ReactElement } from 'react';
import { formatRelativeDay } from '../../../domain/calendar/dayLabels';
import { formatDayAndTime } from '../../../domain/calendar/timeLabels';
import type { Chore } from '../../../domain/chores/chore';
import { describeRecurrence } from '../../../domain/chores/choreText';
import type { Kid } from '../../../domain/family/kid';
import { useSession } from '../../context/SessionContext';
import { useTimeZone, useToday } from '../../hooks/useClock';
import { DetailRow } from '../DetailRow';
import { Panel } from '../Panel';

export function ChoreDetailPanel({ chore, kid }: { chore: Chore; kid: Kid }): ReactElement {
  const { role } = useSession();
  const today = useToday();
  const timeZone = useTimeZone();

  return (
    <Panel>
      {role === 'parent' && (
        <DetailRow label={chore.isClaimed ? 'Claimed by' : 'Assigned to'} value={kid.firstName} />
      )}
      {today < chore.firstDay && (
        <DetailRow label="Starts" value={formatRelativeDay(chore.firstDay, today)} />
      )}
      {chore.status === 'rejected' ? (
        <DetailRow label="Try again by" value={formatRelativeDay(chore.lastDay, today)} />
      ) : (
        <DetailRow label="Due" value={formatRelativeDay(chore.dueDate, today)} />
      )}
      <DetailRow label="How often" value={describeRecurrence(chore)} />
      {chore.submittedAt !== null && (
        <DetailRow
          label="Marked done"
          value={formatDayAndTime(chore.submittedAt, today, timeZone)}
        />
      )}
      {chore.autoApproveAt !== null && !chore.isWaitingForFunds && (
        <DetailRow
          label="Pays by itself"
          value={formatDayAndTime(chore.autoApproveAt, today, timeZone)}
        />
      )}
      {chore.status === 'approved' && (
        <DetailRow label="Paid" value={formatDayAndTime(chore.updatedAt, today, timeZone)} />
      )}
    </Panel>
  );
}
