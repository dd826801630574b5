import type { ReactElement } from 'react';
import type { Purchase } from '../../../domain/cards/purchase';
import { getPurchaseDisplayCents } from '../../../domain/cards/purchaseAmount';
import { formatCents } from '../../../domain/money/cents';
import type { Tone } from '../../theme/tones';
import { AppText } from '../AppText';
import { DetailSummary } from '../DetailSummary';
import { StatusPill } from '../StatusPill';
import { CATEGORY_ICONS } from './categoryIcons';

const STATUSES: Record<Purchase['status'], { label: string; tone: Tone; note?: string }> = {
  pending: {
    label: 'Pending',
    tone: 'warning',
    note: 'The money is set aside. The final amount can change.',
  },
  cleared: { label: 'Paid', tone: 'success' },
  refunded: { label: 'Refunded', tone: 'success', note: 'The store sent the money back.' },
  reversed: {
    label: 'Canceled',
    tone: 'muted',
    note: 'The store canceled it, so the money is back.',
  },
  expired: {
    label: 'Never charged',
    tone: 'muted',
    note: "The store didn't collect, so the money is back.",
  },
  declined: { label: 'Declined', tone: 'danger', note: 'Nothing was charged.' },
  verified: {
    label: 'Card check',
    tone: 'muted',
    note: 'The store only checked that the card works.',
  },
};

export function PurchaseSummary({ purchase }: { purchase: Purchase }): ReactElement {
  const { status, category, merchant, refundedCents } = purchase;
  const { label, tone, note } = STATUSES[status];
  const isPartlyRefunded = refundedCents > 0 && (status === 'cleared' || status === 'pending');
  return (
    <DetailSummary
      icon={CATEGORY_ICONS[category]}
      tone={status === 'declined' ? 'danger' : 'brand'}
      title={merchant}
      amount={formatCents(getPurchaseDisplayCents(purchase))}
    >
      <StatusPill label={label} tone={tone} />
      {note ? (
        <AppText variant="caption" className="text-center">
          {note}
        </AppText>
      ) : null}
      {isPartlyRefunded && (
        <AppText variant="caption" className="text-center">
          After a refund of {formatCents(refundedCents)}.
        </AppText>
      )}
    </DetailSummary>
  );
}
