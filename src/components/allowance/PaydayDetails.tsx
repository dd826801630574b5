import type { ReactElement } from 'react';
import type { Payday } from '../../../domain/allowance/payday';
import { describePaydayBasis, formatPaydayTitle } from '../../../domain/allowance/paydayText';
import { formatRelativeDay } from '../../../domain/calendar/dayLabels';
import { getDayInTimeZone } from '../../../domain/calendar/timeZones';
import type { Kid } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import { useToday } from '../../hooks/useClock';
import { PaydayChoresSection } from '../chores/PaydayChoresSection';
import { DetailRow } from '../DetailRow';
import { DetailSummary } from '../DetailSummary';
import { Notice } from '../Notice';
import { Panel } from '../Panel';
import { StatusPill } from '../StatusPill';
import { PAYDAY_STATUSES } from './paydayStatuses';
import { SplitRows } from './SplitRows';
import { UnpaidPaydayNotice } from './UnpaidPaydayNotice';

interface PaydayDetailsProps {
  payday: Payday;
  kid: Kid;
}

export function PaydayDetails({ payday, kid }: PaydayDetailsProps): ReactElement {
  const today = useToday();
  const { label, icon, tone } = PAYDAY_STATUSES[payday.status];
  const basisText = describePaydayBasis(payday);
  return (
    <>
      <DetailSummary
        icon={icon}
        tone={tone}
        title={formatPaydayTitle(payday, kid.firstName)}
        amount={formatCents(payday.amountCents)}
      >
        <StatusPill label={label} tone={tone} />
      </DetailSummary>
      {payday.status !== 'paid' && <UnpaidPaydayNotice payday={payday} kid={kid} />}
      <Panel>
        <DetailRow label="Due" value={formatRelativeDay(payday.day, today)} />
        {payday.paidAt !== null && (
          <DetailRow
            label="Arrived"
            value={formatRelativeDay(getDayInTimeZone(payday.paidAt, kid.timeZone), today)}
          />
        )}
        {payday.kind === 'allowance' ? (
          <SplitRows terms={payday} givingCents={payday.givingCents} />
        ) : (
          <DetailRow label="To the vault" value={formatCents(payday.amountCents)} tone="saving" />
        )}
      </Panel>
      {payday.choreTally && <PaydayChoresSection kid={kid} tally={payday.choreTally} />}
      {basisText !== null && <Notice tone="saving" message={basisText} />}
    </>
  );
}
