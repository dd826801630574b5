import { type ReactElement, useState } from 'react';
import { CATEGORY_LABELS, type Channel } from '../../../domain/cards/categories';
import { getCategoryForMcc } from '../../../domain/cards/merchantCodes';
import type { PostBody } from '../api';
import { ActionButton, SelectField, TextField } from './controls';
import { Panel } from './layout';
import {
  describeDelivery,
  type FamilyPanelProps,
  formatIdentifier,
  parseCents,
} from './panelSupport';
import { client } from './SandboxContext';

const SAMPLE_MCCS = '4111 5411 5651 5812 5814 5816 5921 5942 5945 6011 7832 7995 8999'.split(' ');
const MCC_OPTIONS = Object.fromEntries(
  SAMPLE_MCCS.map((mcc) => [mcc, `${CATEGORY_LABELS[getCategoryForMcc(mcc)]} (${mcc})`]),
);
const CHANNEL_OPTIONS = { in_person: 'In person', online: 'Online', atm: 'ATM' };
const CARD_TYPE_OPTIONS = { virtual: 'Virtual', physical: 'Physical' };

export function TerminalPanel({
  detail: { family, kids },
  delivery,
}: FamilyPanelProps): ReactElement {
  const [selectedKidId, setSelectedKidId] = useState('');
  const [amountText, setAmountText] = useState('3.00');
  const [merchant, setMerchant] = useState('Corner Market');
  const [mcc, setMcc] = useState('5411');
  const [channel, setChannel] = useState<Channel>('in_person');
  const [cardType, setCardType] = useState<keyof typeof CARD_TYPE_OPTIONS>('virtual');

  const kid = kids.find(({ id }) => id === selectedKidId) ?? kids[0];
  if (!kid) {
    return (
      <Panel title="Card terminal">
        <p className="muted">Add a kid in the app to get a card to swipe.</p>
      </Panel>
    );
  }

  const kidOptions = Object.fromEntries(kids.map(({ id, firstName }) => [id, firstName]));
  const purchase = { familyId: family.id, kidId: kid.id, merchant, mcc, channel, cardType };

  async function authorizePurchase(): Promise<string> {
    const amountCents = parseCents(amountText);
    const { approved, reason = 'unknown' } = await client.post('/card/purchase', {
      ...purchase,
      amountCents,
    });
    return approved ? 'Approved.' : `Declined. Reason: ${formatIdentifier(reason)}.`;
  }

  async function forceEvent(event: PostBody<'/card/force'>['event']): Promise<string> {
    const body = { ...purchase, amountCents: parseCents(amountText), event, delivery };
    return describeDelivery(await client.post('/card/force', body));
  }

  return (
    <Panel title="Card terminal">
      <div className="controls">
        <SelectField label="Kid" value={kid.id} options={kidOptions} onChange={setSelectedKidId} />
        <TextField label="Amount ($)" value={amountText} onChange={setAmountText} />
        <TextField label="Merchant" value={merchant} onChange={setMerchant} />
        <SelectField label="Category" value={mcc} options={MCC_OPTIONS} onChange={setMcc} />
        <SelectField
          label="Card"
          value={cardType}
          options={CARD_TYPE_OPTIONS}
          onChange={setCardType}
        />
        <SelectField
          label="Channel"
          value={channel}
          options={CHANNEL_OPTIONS}
          onChange={setChannel}
        />
      </div>
      <ActionButton label="Swipe card" action={authorizePurchase} isPrimary />
      <div className="row">
        <p className="row-text muted">With no authorization</p>
        <ActionButton label="Charge" action={() => forceEvent('clear')} />
        <ActionButton label="Refund" action={() => forceEvent('refund')} />
      </div>
    </Panel>
  );
}
