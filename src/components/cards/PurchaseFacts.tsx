import type { ReactElement } from 'react';
import { formatDayAndTime } from '../../../domain/calendar/timeLabels';
import { CATEGORY_LABELS, type Channel } from '../../../domain/cards/categories';
import type { Purchase } from '../../../domain/cards/purchase';
import type { Kid } from '../../../domain/family/kid';
import { useCard } from '../../hooks/cards/useCard';
import { useToday } from '../../hooks/useClock';
import { DetailRow } from '../DetailRow';
import { Panel } from '../Panel';

const CHANNEL_LABELS: Record<Channel, string> = {
  in_person: 'In a store',
  online: 'Online',
  atm: 'At an ATM',
};

interface PurchaseFactsProps {
  purchase: Purchase;
  kid: Kid;
}

export function PurchaseFacts({ purchase, kid }: PurchaseFactsProps): ReactElement {
  const today = useToday();
  const { data: card } = useCard(purchase.cardId);
  const last4 = card?.last4;
  return (
    <Panel>
      <DetailRow label="When" value={formatDayAndTime(purchase.createdAt, today, kid.timeZone)} />
      <DetailRow label="Where" value={CHANNEL_LABELS[purchase.channel]} />
      <DetailRow label="Kind of store" value={CATEGORY_LABELS[purchase.category]} />
      <DetailRow label="Card" value={last4 ? `${kid.firstName} •••• ${last4}` : kid.firstName} />
    </Panel>
  );
}
