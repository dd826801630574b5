import type { ReactElement } from 'react';
import { ENTRY_STATUS_LABELS, type EntryStatus } from '../../../domain/activity/entryDetail';
import { getEntrySource, type SourceType } from '../../../domain/activity/entrySource';
import { describeEntry } from '../../../domain/activity/entryText';
import { formatDayAndTime } from '../../../domain/calendar/timeLabels';
import type { LedgerEntry } from '../../../domain/ledger/entry';
import { formatCents } from '../../../domain/money/cents';
import { ACCOUNT_LABELS, listBalanceAccounts } from '../../../domain/statements/statement';
import { useEntryDetail } from '../../hooks/activity/useEntryDetail';
import { useTimeZone, useToday } from '../../hooks/useClock';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import type { Tone } from '../../theme/tones';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { DetailRow } from '../DetailRow';
import { DetailSummary } from '../DetailSummary';
import { Panel } from '../Panel';
import { QueryFallback } from '../QueryView';
import { Section } from '../Section';
import { StatusPill } from '../StatusPill';
import { getEntryIcon } from './entryIcons';

const STATUS_TONES: Record<EntryStatus, Tone> = {
  completed: 'success',
  pending: 'warning',
  canceled: 'muted',
  declined: 'danger',
  returned: 'danger',
};

const SOURCE_LINK_LABELS: Record<SourceType, string> = {
  chore: 'See the chore',
  goal: 'See the goal',
  payday: 'See the payday',
  purchase: 'See the purchase',
  transfer: 'See the bank transfer',
};

function BalancesAfterSection({ entry }: { entry: LedgerEntry }): ReactElement {
  return (
    <Section title="Balance after">
      <Panel>
        {listBalanceAccounts(entry.kidId).map((account) => (
          <DetailRow
            key={account}
            label={ACCOUNT_LABELS[account]}
            value={formatCents(entry.balancesAfter[account] ?? 0)}
          />
        ))}
      </Panel>
    </Section>
  );
}

export function EntryDetails({ entry }: { entry: LedgerEntry }): ReactElement {
  const query = useEntryDetail(entry);
  const today = useToday();
  const timeZone = useTimeZone();
  const openRecord = useOpenRecord();
  if (!query.data) return <QueryFallback query={query} />;

  const { status, actorName, kidName } = query.data;
  const { title, detail } = describeEntry(entry);
  const amountCents = entry.decline?.attemptedCents ?? Math.abs(entry.amountCents);
  const source = getEntrySource(entry);
  return (
    <>
      <DetailSummary {...getEntryIcon(entry)} title={title} amount={formatCents(amountCents)}>
        {detail ? (
          <AppText tone="muted" className="max-w-full text-center">
            {detail}
          </AppText>
        ) : null}
        <StatusPill label={ENTRY_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
      </DetailSummary>
      <Panel>
        {kidName ? <DetailRow label="Kid" value={kidName} /> : null}
        <DetailRow label="From" value={ACCOUNT_LABELS[entry.from]} />
        <DetailRow label="To" value={ACCOUNT_LABELS[entry.to]} />
        <DetailRow label="When" value={formatDayAndTime(entry.createdAt, today, timeZone)} />
        <DetailRow label="Done by" value={actorName} />
      </Panel>
      <BalancesAfterSection entry={entry} />
      {source && (
        <Button
          label={SOURCE_LINK_LABELS[source.refType]}
          variant="secondary"
          onPress={() => openRecord(source)}
        />
      )}
    </>
  );
}
