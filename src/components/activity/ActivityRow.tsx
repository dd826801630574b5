import type { ReactElement } from 'react';
import { ENTRY_STATUS_LABELS } from '../../../domain/activity/entryDetail';
import { describeEntry } from '../../../domain/activity/entryText';
import type { ActivityItem } from '../../../domain/activity/items';
import { CATEGORY_LABELS } from '../../../domain/cards/categories';
import { attributeEntry } from '../../../domain/household/attribution';
import { formatCents, formatSignedCents } from '../../../domain/money/cents';
import type { NamedActivityItem } from '../../hooks/activity/useActivity';
import { useAttributionContext } from '../../hooks/household/useAttributionContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { TextTone } from '../../theme/tones';
import { ListRow } from '../ListRow';
import { getEntryIcon } from './entryIcons';

function getDetail({ entry, status }: ActivityItem): string | undefined {
  if (status !== 'completed') return ENTRY_STATUS_LABELS[status];
  if (entry.kind === 'purchase' && entry.category) return CATEGORY_LABELS[entry.category];
  return describeEntry(entry).detail;
}

function getAmountTone({ amountCents }: ActivityItem): TextTone {
  if (amountCents === 0) return 'muted';
  return amountCents > 0 ? 'success' : 'foreground';
}

function formatAmount({ entry, amountCents }: ActivityItem): string {
  return entry.decline ? formatCents(entry.decline.attemptedCents) : formatSignedCents(amountCents);
}

interface ActivityRowProps {
  item: NamedActivityItem;
  /** For a list that has no day headings. */
  dayLabel?: string;
}

export function ActivityRow({ item, dayLabel }: ActivityRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { entry, kidName } = item;
  const { title, attribution } = attributeEntry(entry, useAttributionContext());

  function openDetail(): void {
    const purchaseId = [entry.from, entry.to].includes('merchant') ? entry.sourceId : undefined;
    if (purchaseId) navigation.navigate('PurchaseDetail', { purchaseId });
    else navigation.navigate('EntryDetail', { entryId: entry.id });
  }

  return (
    <ListRow
      {...getEntryIcon(entry)}
      title={title}
      subtitle={[kidName, getDetail(item), attribution, dayLabel].filter(Boolean).join(' · ')}
      value={formatAmount(item)}
      valueTone={getAmountTone(item)}
      onPress={openDetail}
    />
  );
}
