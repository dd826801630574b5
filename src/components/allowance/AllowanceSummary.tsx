import type { ReactElement } from 'react';
import type { Allowance } from '../../../domain/allowance/allowance';
import { describeSchedule } from '../../../domain/allowance/scheduleText';
import { formatLongDay } from '../../../domain/calendar/dayLabels';
import { formatCents } from '../../../domain/money/cents';
import { useCommandAction } from '../../hooks/useCommandAction';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { Section } from '../Section';
import { ToggleRow } from '../ToggleRow';
import { PaydayPreview } from './PaydayPreview';

interface AllowanceSummaryProps {
  allowance: Allowance;
  onEdit: () => void;
}

export function AllowanceSummary({ allowance, onEdit }: AllowanceSummaryProps): ReactElement {
  const setAllowance = useCommandAction('setAllowance');
  return (
    <>
      <Section title="Allowance" action={{ label: 'Edit', onPress: onEdit }}>
        <Panel>
          <ListRow
            icon="event-repeat"
            title={describeSchedule(allowance)}
            subtitle={`From ${formatLongDay(allowance.startDate)}`}
            value={formatCents(allowance.amountCents)}
            onPress={onEdit}
          />
          <ToggleRow
            icon="autorenew"
            title="Pay automatically"
            subtitle={allowance.enabled ? 'From the family balance' : 'Off. Nothing is paid'}
            value={allowance.enabled}
            isPending={setAllowance.isPending}
            onChange={(enabled) => setAllowance.run({ ...allowance, enabled })}
          />
        </Panel>
      </Section>
      {allowance.nextPayday !== null && (
        <PaydayPreview terms={allowance} fromDay={allowance.nextPayday} />
      )}
    </>
  );
}
