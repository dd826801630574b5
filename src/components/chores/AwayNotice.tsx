import type { ReactElement } from 'react';
import { formatInlineDay } from '../../../domain/calendar/dayLabels';
import { findReturnDay, isAwayOn } from '../../../domain/chores/awayPeriods';
import type { Kid } from '../../../domain/family/kid';
import { useSession } from '../../context/SessionContext';
import { useToday } from '../../hooks/useClock';
import { Notice } from '../Notice';

/** Renders nothing unless today is one of the kid's away days. */
export function AwayNotice({ kid }: { kid: Kid }): ReactElement | null {
  const { role } = useSession();
  const today = useToday();
  const { awayPeriods } = kid.choreSettings;
  if (!isAwayOn(awayPeriods, today)) return null;

  const returnDay = findReturnDay(awayPeriods, today);
  const schedule = returnDay
    ? `Chores start again ${formatInlineDay(returnDay, today)}.`
    : 'Chores are paused.';
  return (
    <Notice
      icon="luggage"
      title={role === 'kid' ? "You're away" : `${kid.firstName} is away`}
      message={`${schedule} Away days never count as missed.`}
    />
  );
}
