import type { ReactElement } from 'react';
import { formatInlineDay } from '../../../domain/calendar/dayLabels';
import { formatTime } from '../../../domain/calendar/timeLabels';
import { getDayInTimeZone } from '../../../domain/calendar/timeZones';
import type { Pass } from '../../../domain/cards/limits';
import { describePassTerms } from '../../../domain/requests/requestText';
import { useTimeZone, useToday } from '../../hooks/useClock';
import { ListRow } from '../ListRow';
import { PASS_ICON } from './requestIcons';

export function PassRow({ pass, onPress }: { pass: Pass; onPress?: () => void }): ReactElement {
  const timeZone = useTimeZone();
  const expiryDay = formatInlineDay(getDayInTimeZone(pass.expiresAt, timeZone), useToday());
  return (
    <ListRow
      icon={PASS_ICON}
      tone="success"
      title={describePassTerms(pass)}
      subtitle={`Good until ${formatTime(pass.expiresAt, timeZone)} ${expiryDay}`}
      onPress={onPress}
    />
  );
}
