import type { ReactElement } from 'react';
import { formatRelativeDay } from '../../../domain/calendar/dayLabels';
import { getDayInTimeZone, type Instant } from '../../../domain/calendar/timeZones';
import type { Chore } from '../../../domain/chores/chore';
import { REPEAT_LABELS } from '../../../domain/chores/choreText';
import type { Kid } from '../../../domain/family/kid';
import { useSession } from '../../context/SessionContext';
import { formatTime } from '../../hooks/timeLabels';
import { useTimeZone, useToday } from '../../hooks/useClock';
import { DetailRow } from '../DetailRow';
import { Panel } from '../Panel';

export function ChoreDetailPanel({ chore, kid }: { chore: Chore; kid: Kid }): ReactElement {
  const { role } = useSession();
  const today = useToday();
  const timeZone = useTimeZone();

  function formatInstant(instant: Instant): string {
    const day = getDayInTimeZone(instant, timeZone);
    return `${formatRelativeDay(day, today)}, ${formatTime(instant, timeZone)}`;
  }

  return (
    <Panel>
      {role === 'parent' && <DetailRow label="Assigned to" value={kid.firstName} />}
      {today < chore.firstDay && (
        <DetailRow label="Starts" value={formatRelativeDay(chore.firstDay, today)} />
      )}
      <DetailRow label="Due" value={formatRelativeDay(chore.dueDate, today)} />
      {chore.status === 'rejected' && (
        <DetailRow label="Try again by" value={formatRelativeDay(chore.lastDay, today)} />
      )}
      <DetailRow label="How often" value={REPEAT_LABELS[chore.repeat]} />
      {chore.submittedAt !== null && (
        <DetailRow label="Marked done" value={formatInstant(chore.submittedAt)} />
      )}
      {chore.status === 'approved' && (
        <DetailRow label="Paid" value={formatInstant(chore.updatedAt)} />
      )}
    </Panel>
  );
}
