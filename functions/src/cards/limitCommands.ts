import {
  applyCategoryBlock,
  isMerchantBlocked,
  limitsCollection,
  MAX_BLOCKED_MERCHANT_COUNT,
  normalizeBlocks,
} from '../../../domain/cards/limits';
import { isSameMerchant } from '../../../domain/cards/merchantKey';
import { notifyParents } from '../alerts/notify';
import { defineCommand } from '../core/command';
import { createStateError } from '../core/errors';
import { listLimitsDocuments, loadSpendingState } from './spendingState';

export const setLimits = defineCommand('setLimits', {
  roles: ['parent'],
  prefetch: listLimitsDocuments,
  async execute(transaction, input) {
    const limits = await transaction.require(limitsCollection, input.kidId);
    const blockedCategories = normalizeBlocks(input.blockedCategories, input.atmAllowed);
    transaction.set(limitsCollection, { ...limits, ...input, blockedCategories });
  },
});

export const setSpendingLimit = defineCommand('setSpendingLimit', {
  roles: ['parent'],
  prefetch: listLimitsDocuments,
  async execute(transaction, { kidId, field, limitCents }) {
    const limits = await transaction.require(limitsCollection, kidId);
    transaction.set(limitsCollection, { ...limits, [field]: limitCents });
  },
});

export const setCategoryBlock = defineCommand('setCategoryBlock', {
  roles: ['parent'],
  prefetch: listLimitsDocuments,
  async execute(transaction, { kidId, block, blocked }) {
    const limits = await transaction.require(limitsCollection, kidId);
    transaction.set(limitsCollection, applyCategoryBlock(limits, block, blocked));
  },
});

export const blockMerchant = defineCommand('blockMerchant', {
  roles: ['parent', 'kid'],
  prefetch: listLimitsDocuments,
  async execute(transaction, { kidId, merchant }, { session }) {
    const { kid, limits } = await loadSpendingState(transaction, kidId);
    if (isMerchantBlocked(limits, merchant)) return;
    if (limits.blockedMerchants.length >= MAX_BLOCKED_MERCHANT_COUNT) {
      throw createStateError(`A card can block up to ${MAX_BLOCKED_MERCHANT_COUNT} stores`);
    }

    transaction.update(limitsCollection, kidId, {
      blockedMerchants: [...limits.blockedMerchants, merchant],
    });
    if (session.role === 'kid') {
      notifyParents(transaction, {
        title: `${kid.firstName} blocked ${merchant}`,
        body: 'It stays blocked until a parent unblocks it under Limits.',
        refType: 'kid',
        refId: kidId,
      });
    }
  },
});

export const unblockMerchant = defineCommand('unblockMerchant', {
  roles: ['parent'],
  prefetch: listLimitsDocuments,
  async execute(transaction, { kidId, merchant }) {
    const { blockedMerchants } = await transaction.require(limitsCollection, kidId);
    transaction.update(limitsCollection, kidId, {
      blockedMerchants: blockedMerchants.filter((other) => !isSameMerchant(other, merchant)),
    });
  },
});
