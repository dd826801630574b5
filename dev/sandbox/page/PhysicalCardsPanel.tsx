import type { ReactElement } from 'react';
import { ActionButton } from './controls';
import { List, Panel, Row } from './layout';
import { describeDelivery, type FamilyPanelProps, getKidName } from './panelSupport';
import { client } from './SandboxContext';

export function PhysicalCardsPanel({
  detail: { family, kids, cards },
  delivery,
}: FamilyPanelProps): ReactElement {
  const physicalCards = cards.filter(
    ({ type, state }) => type === 'physical' && state !== 'cancelled',
  );
  const shipCard = (kidId: string): Promise<string> =>
    client.post('/card/ship', { familyId: family.id, kidId, delivery }).then(describeDelivery);

  return (
    <Panel title="Physical cards">
      <List emptyText="Adding a kid orders a card.">
        {physicalCards.map(({ id, kidId, last4, state, shippedAt }) => (
          <Row
            key={id}
            title={getKidName(kids, kidId)}
            detail={last4 ? `Ends in ${last4}` : 'Being issued'}
            badge={{ label: state === 'ordered' && shippedAt ? 'Shipped' : state }}
          >
            {state === 'ordered' && !shippedAt && (
              <ActionButton label="Ship" action={() => shipCard(kidId)} />
            )}
          </Row>
        ))}
      </List>
    </Panel>
  );
}
