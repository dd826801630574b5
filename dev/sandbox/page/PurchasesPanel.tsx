import { type ReactElement, useState } from 'react';
import { formatCents } from '../../../domain/money/cents';
import type { IssuerPurchase } from '../../fakes/IssuerPurchases';
import type { DeliveryMode, PostBody } from '../api';
import { ActionButton, TextField } from './controls';
import { type Badge, List, Panel, Row } from './layout';
import { describeDelivery, type FamilyPanelProps, getKidName, parseCents } from './panelSupport';
import { client } from './SandboxContext';

interface PurchaseActionsProps {
  purchase: IssuerPurchase;
  amountText: string;
  delivery: DeliveryMode;
}

function getPurchaseBadge(purchase: IssuerPurchase): Badge {
  if (purchase.dispute?.status === 'open') return { label: 'Disputed', tone: 'danger' };
  if (purchase.heldCents > 0) return { label: 'Pending', tone: 'warning' };
  if (purchase.refundedCents > 0) return { label: 'Refunded' };
  if (purchase.clearedCents > 0) return { label: 'Cleared', tone: 'success' };
  return purchase.isDeclined ? { label: 'Declined', tone: 'danger' } : { label: 'Released' };
}

function describeAmounts({
  requestedCents,
  heldCents,
  clearedCents,
  refundedCents,
}: IssuerPurchase): string {
  const amounts = Object.entries({
    held: heldCents,
    cleared: clearedCents,
    refunded: refundedCents,
  })
    .filter(([, cents]) => cents > 0)
    .map(([label, cents]) => `${formatCents(cents)} ${label}`);
  return amounts.join(', ') || formatCents(requestedCents);
}

function PurchaseActions({ purchase, amountText, delivery }: PurchaseActionsProps): ReactElement {
  const { purchaseId } = purchase.fields;

  async function raiseEvent(
    event: PostBody<'/card/event'>['event'],
    isFinal?: boolean,
  ): Promise<string> {
    const amountCents = amountText.trim() ? parseCents(amountText) : undefined;
    const body = { purchaseId, event, amountCents, isFinal, delivery };
    return describeDelivery(await client.post('/card/event', body));
  }

  async function clearPartially(): Promise<string> {
    if (!amountText.trim()) throw new Error('Enter the amount to clear first.');
    return raiseEvent('clear', false);
  }

  function closeDispute(result: 'won' | 'lost'): Promise<string> {
    return client.post('/card/dispute', { purchaseId, result, delivery }).then(describeDelivery);
  }

  return (
    <>
      {purchase.clearedCents > purchase.refundedCents && (
        <ActionButton label="Refund" action={() => raiseEvent('refund')} />
      )}
      {purchase.heldCents === 0 && purchase.clearedCents === 0 && (
        <ActionButton label="Clear late" action={() => raiseEvent('clear')} />
      )}
      {purchase.heldCents > 0 && (
        <div className="controls">
          <ActionButton label="Clear" action={() => raiseEvent('clear')} isPrimary />
          <ActionButton label="Clear part" action={clearPartially} />
          <ActionButton label="Reverse" action={() => raiseEvent('reverse')} />
          <ActionButton label="Expire" action={() => raiseEvent('expire')} />
          <ActionButton label="Decline" action={() => raiseEvent('decline')} />
        </div>
      )}
      {purchase.dispute?.status === 'open' && (
        <div className="controls">
          <ActionButton label="Dispute won" action={() => closeDispute('won')} />
          <ActionButton label="Dispute lost" action={() => closeDispute('lost')} />
        </div>
      )}
    </>
  );
}

export function PurchasesPanel({
  detail: { kids, purchases },
  delivery,
}: FamilyPanelProps): ReactElement {
  const [amountText, setAmountText] = useState('');

  return (
    <Panel title="Purchases">
      <TextField
        label="Amount to clear, reverse or refund ($)"
        placeholder="The full amount"
        value={amountText}
        onChange={setAmountText}
      />
      <List emptyText="Swipe a card, then clear, reverse or refund the purchase here.">
        {purchases.map((purchase) => (
          <Row
            key={purchase.fields.purchaseId}
            title={purchase.fields.merchant}
            detail={`${getKidName(kids, purchase.fields.kidId)} · ${describeAmounts(purchase)}`}
            badge={getPurchaseBadge(purchase)}
          >
            <PurchaseActions purchase={purchase} amountText={amountText} delivery={delivery} />
          </Row>
        ))}
      </List>
    </Panel>
  );
}
