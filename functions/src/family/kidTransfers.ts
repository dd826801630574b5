import { formatCents } from '../../../domain/money/cents';
import { notifyMember } from '../alerts/notify';
import { listAlertRuleDocuments } from '../alerts/subscriptions';
import { defineCommand } from '../core/command';
import { postEntry } from '../core/ledger';

export const sendToKid = defineCommand('sendToKid', {
  roles: ['parent'],
  prefetch: (_input, { familyId }) => listAlertRuleDocuments(familyId, 'balance_change'),
  async execute(transaction, { kidId, amountCents }) {
    const entry = await postEntry(transaction, { kind: 'to_kid', kidId, amountCents });
    notifyMember(transaction, kidId, {
      title: `You got ${formatCents(amountCents)}`,
      body: 'A parent sent you money to spend.',
      refType: 'ledger',
      refId: entry.id,
    });
  },
});

export const reclaimFromKid = defineCommand('reclaimFromKid', {
  roles: ['parent'],
  async execute(transaction, { kidId, amountCents }) {
    const entry = await postEntry(transaction, { kind: 'from_kid', kidId, amountCents });
    notifyMember(transaction, kidId, {
      title: `${formatCents(amountCents)} went back to the family`,
      body: 'A parent moved it from your spending money.',
      refType: 'ledger',
      refId: entry.id,
    });
  },
});
