import type { ReactElement } from 'react';
import { describeEntry } from '../../../domain/activity/entryText';
import { formatRelativeDay } from '../../../domain/calendar/dayLabels';
import type { Purchase } from '../../../domain/cards/purchase';
import type { LedgerEntry } from '../../../domain/ledger/entry';
import { formatCents, formatSignedCents } from '../../../domain/money/cents';
import { usePurchaseEntries } from '../../hooks/cards/usePurchaseEntries';
import { useToday } from '../../hooks/useClock';
import { getEntryIcon } from '../activity/entryIcons';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { QueryView } from '../QueryView';
import { Section } from '../Section';

function PurchaseEntryRow({ entry }: { entry: LedgerEntry }): ReactElement {
  const today = useToday();
  // The screen already names the merchant, so the row's title is the entry's kind.
  const { title } = describeEntry({ ...entry, merchant: undefined });
  return (
    <ListRow
      {...getEntryIcon(entry)}
      title={title}
      subtitle={`${formatRelativeDay(entry.day, today)} · Balance ${formatCents(entry.balancesAfter.spend ?? 0)}`}
      value={formatSignedCents(entry.amountCents)}
      valueTone={entry.amountCents > 0 ? 'success' : 'foreground'}
    />
  );
}

/** Every entry of the purchase that moved money, oldest first, with the spend balance after it. */
export function PurchaseHistory({ purchase }: { purchase: Purchase }): ReactElement | null {
  const query = usePurchaseEntries(purchase);
  if (query.data?.length === 0) return null;

  return (
    <Section title="What happened">
      <QueryView query={query} loadingRowCount={1}>
        {(entries) => (
          <Panel>
            {entries.map((entry) => (
              <PurchaseEntryRow key={entry.id} entry={entry} />
            ))}
          </Panel>
        )}
      </QueryView>
    </Section>
  );
}
