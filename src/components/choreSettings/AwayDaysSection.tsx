import { type ReactElement, useState } from 'react';
import {
  type AwayPeriod,
  isAwayOn,
  listCurrentAwayPeriods,
} from '../../../domain/chores/awayPeriods';
import { AWAY_REPEAT_LABELS, formatAwayDays } from '../../../domain/chores/settingsText';
import type { Kid } from '../../../domain/family/kid';
import { useToday } from '../../hooks/useClock';
import { Button } from '../Button';
import { CommandIconButton } from '../CommandButton';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { Section } from '../Section';
import { AwayDaysSheet } from './AwayDaysSheet';

function AwayPeriodRow({ kid, period }: { kid: Kid; period: AwayPeriod }): ReactElement {
  const isActive = isAwayOn([period], useToday());
  const days = formatAwayDays(period);
  return (
    <ListRow
      icon={period.repeat === 'none' ? 'luggage' : 'cottage'}
      title={days}
      subtitle={`${AWAY_REPEAT_LABELS[period.repeat]}${isActive ? ' · Away now' : ''}`}
      trailing={
        <CommandIconButton
          command="removeAwayPeriod"
          input={{ kidId: kid.id, periodId: period.id }}
          icon="delete-outline"
          label={`Remove ${days}`}
          confirmation={{
            title: 'Remove these away days?',
            message: `${kid.firstName}'s chores count again from today. Days that have passed stay excused.`,
            confirmLabel: 'Remove',
            isDestructive: true,
          }}
          successMessage="Away days removed"
        />
      }
    />
  );
}

export function AwayDaysSection({ kid, kids }: { kid: Kid; kids: readonly Kid[] }): ReactElement {
  const [isAdding, setIsAdding] = useState(false);
  const periods = listCurrentAwayPeriods(kid.choreSettings.awayPeriods, useToday());
  return (
    <Section title="Away days">
      <Panel>
        {periods.length === 0 && (
          <ListRow
            icon="luggage"
            title="None planned"
            subtitle="Pause chores for a trip, camp or weeks at another home."
          />
        )}
        {periods.map((period) => (
          <AwayPeriodRow key={period.id} kid={kid} period={period} />
        ))}
      </Panel>
      <Button
        label="Add away days"
        icon="add"
        variant="secondary"
        size="compact"
        requiresConnection
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <AwayDaysSheet initialKidId={kid.id} kids={kids} onClose={() => setIsAdding(false)} />
      )}
    </Section>
  );
}
