import type { ReactElement } from 'react';
import { formatCents } from '../../../domain/money/cents';
import type { DeliveryMode, EventRecord } from '../api';
import { ActionButton, SelectField } from './controls';
import { type Badge, List, Panel, Row } from './layout';
import { describeDelivery, type FamilyPanelProps, formatIdentifier } from './panelSupport';
import { client } from './SandboxContext';

const DELIVERY_OPTIONS: Record<DeliveryMode, string> = {
  normal: 'Right away, correctly signed',
  withheld: 'Later: withhold until I send them',
  bad_signature: 'With a bad signature',
  stale_timestamp: 'With an old timestamp',
};

function describeEvent({ source, event }: EventRecord): string {
  if (!('merchant' in event)) return `From the ${source}`;
  return 'amountCents' in event
    ? `${formatCents(event.amountCents)} · ${event.merchant}`
    : event.merchant;
}

function getStatusBadge({ webhookStatus }: EventRecord): Badge {
  if (webhookStatus === null) return { label: 'Withheld', tone: 'warning' };
  return { label: String(webhookStatus), tone: webhookStatus === 200 ? 'success' : 'danger' };
}

export function WebhooksPanel({
  detail,
  delivery,
  onDeliveryChange,
}: FamilyPanelProps & { onDeliveryChange(delivery: DeliveryMode): void }): ReactElement {
  function redeliverEvent({ event: { eventId } }: EventRecord): Promise<string> {
    const body = { eventId, delivery: delivery === 'withheld' ? 'normal' : delivery } as const;
    return client.post('/events/redeliver', body).then(describeDelivery);
  }

  return (
    <Panel title="Webhooks">
      <SelectField
        label="Send this page's events"
        value={delivery}
        options={DELIVERY_OPTIONS}
        onChange={onDeliveryChange}
      />
      <List emptyText="Events from the bank and the issuer are listed here.">
        {detail.eventRecords.map((record) => (
          <Row
            key={record.event.eventId}
            title={formatIdentifier(record.event.type)}
            detail={describeEvent(record)}
            badge={getStatusBadge(record)}
          >
            <ActionButton
              label={record.webhookStatus === null ? 'Send' : 'Resend'}
              action={() => redeliverEvent(record)}
            />
          </Row>
        ))}
      </List>
    </Panel>
  );
}
