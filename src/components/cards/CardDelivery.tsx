import { type ReactElement, useState } from 'react';
import { formatRelativeDay } from '../../../domain/calendar/dayLabels';
import { getDayInTimeZone, type Instant } from '../../../domain/calendar/timeZones';
import type { Card } from '../../../domain/cards/card';
import type { Kid } from '../../../domain/family/kid';
import { useToday } from '../../hooks/useClock';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { Section } from '../Section';
import { ActivateCardSheet } from './ActivateCardSheet';

interface CardDeliveryProps {
  card: Card;
  kid: Kid;
}

/** The progress of a physical card that is not activated yet. */
export function CardDelivery({ card, kid }: CardDeliveryProps): ReactElement {
  const today = useToday();
  const [isActivating, setIsActivating] = useState(false);

  function formatStepDay(instant: Instant): string {
    return formatRelativeDay(getDayInTimeZone(instant, kid.timeZone), today);
  }

  return (
    <Section title="On its way">
      <Panel>
        <ListRow
          icon="check"
          tone="success"
          title="Ordered"
          subtitle={formatStepDay(card.createdAt)}
        />
        {card.shippedAt ? (
          <ListRow
            icon="check"
            tone="success"
            title="In the mail"
            subtitle={formatStepDay(card.shippedAt)}
          />
        ) : (
          <ListRow
            icon="local-shipping"
            tone="muted"
            title="Not shipped yet"
            subtitle="Use the virtual card until it comes"
          />
        )}
        <ListRow
          icon="credit-card"
          tone="muted"
          title="Activate it"
          subtitle="When it arrives, enter its last 4 digits"
        />
      </Panel>
      {/* Not gated on `shippedAt`, because the card can arrive before the issuer's event does. */}
      <Button
        label="Activate card"
        variant={card.shippedAt ? 'primary' : 'secondary'}
        requiresConnection
        onPress={() => setIsActivating(true)}
      />
      {isActivating && (
        <ActivateCardSheet cardId={card.id} onClose={() => setIsActivating(false)} />
      )}
    </Section>
  );
}
