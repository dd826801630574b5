import { type DeclineFix, getDeclineFix } from '../../../domain/cards/declineFix';
import { applyCategoryBlock, type Limits, limitsCollection } from '../../../domain/cards/limits';
import { purchasesCollection } from '../../../domain/cards/purchase';
import { kidsCollection } from '../../../domain/family/kid';
import { notifyMember } from '../alerts/notify';
import { listAlertRuleDocuments } from '../alerts/subscriptions';
import { defineCommand } from '../core/command';
import { createStateError } from '../core/errors';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { postEntry } from '../core/ledger';
import { setKidCardLock } from './cardState';
import { buildMerchantDeclinesQuery, resolveIdenticalDeclines } from './declines';
import { loadSpendingState } from './spendingState';

async function applyDeclineFix(
  transaction: FamilyTransaction,
  limits: Limits,
  fix: DeclineFix,
): Promise<void> {
  const { kidId } = limits;
  switch (fix.type) {
    case 'send_money':
      await postEntry(transaction, { kind: 'to_kid', kidId, amountCents: fix.amountCents });
      break;
    case 'raise_limit':
      transaction.update(limitsCollection, kidId, { [fix.field]: fix.limitCents });
      break;
    case 'remove_block':
      transaction.set(limitsCollection, applyCategoryBlock(limits, fix.block, false));
      break;
    case 'unlock':
      await setKidCardLock(transaction, kidId, false);
  }
}

export async function dismissKidDeclines(
  transaction: FamilyTransaction,
  kidId: string,
): Promise<void> {
  const declines = await transaction.query({
    collection: purchasesCollection,
    where: [
      ['needsAttention', '==', true],
      ['kidId', '==', kidId],
    ],
  });
  for (const { id } of declines)
    transaction.update(purchasesCollection, id, { needsAttention: false });
}

export const fixDecline = defineCommand('fixDecline', {
  roles: ['parent'],
  prefetch: ({ purchaseId }) => [[purchasesCollection, purchaseId]],
  async execute(transaction, { purchaseId }) {
    const purchase = await transaction.require(purchasesCollection, purchaseId);
    if (!purchase.decline || !purchase.needsAttention) {
      throw createStateError('This decline was already taken care of');
    }

    await transaction.prefetch([
      [kidsCollection, purchase.kidId],
      [limitsCollection, purchase.kidId],
      buildMerchantDeclinesQuery(purchase),
      ...listAlertRuleDocuments(transaction.familyId, 'balance_change'),
    ]);
    const state = await loadSpendingState(transaction, purchase.kidId);
    const fix = getDeclineFix(purchase.decline, state);
    if (fix) await applyDeclineFix(transaction, state.limits, fix);
    await resolveIdenticalDeclines(transaction, purchase);
    notifyMember(transaction, purchase.kidId, {
      title: `Try again at ${purchase.merchant}`,
      body: 'A parent fixed what stopped your card.',
      refType: 'purchase',
      refId: purchaseId,
    });
  },
});

export const dismissDecline = defineCommand('dismissDecline', {
  roles: ['parent'],
  prefetch: ({ purchaseId }) => [[purchasesCollection, purchaseId]],
  async execute(transaction, { purchaseId }) {
    await resolveIdenticalDeclines(
      transaction,
      await transaction.require(purchasesCollection, purchaseId),
    );
  },
});
