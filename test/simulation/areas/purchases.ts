import { handleIssuerWebhook } from '../../../functions/src/cards/issuerWebhook';
import {
  amountArbitrary,
  createChanceArbitrary,
  indexArbitrary,
  pickItem,
  resolveAmount,
} from '../harness/choices';
import { compareCollection } from '../harness/invariants';
import { pickIssuedCard } from './cards';
import { applyPurchaseEvent, createPurchase, merchantArbitrary } from './purchaseModel';

export function createIssuerEventAction({ backend, model }, event) {
  const { type, purchaseId, amountCents, isFinal } = event;
  const purchase = model.purchases.find(({ id }) => id === purchaseId);
  return {
    name: type,
    input: { purchaseId, amountCents, isFinal },
    execute: (runtime) => handleIssuerWebhook(runtime, backend.issuer.signEvents([event])),
    apply: () => purchase && applyPurchaseEvent(model, purchase, event),
  };
}

const EVENT_CHOICES = {
  index: indexArbitrary,
  amount: amountArbitrary,
  isDelayed: createChanceArbitrary(40),
};

const isHeld = (record) => record.heldCents > 0;
const isCleared = (record) => record.clearedCents > 0;
const isDisputable = (purchase) =>
  !purchase.isDisputed && (isHeld(purchase) || purchase.clearedCents > purchase.refundedCents);

/** `isValidTarget` and `createEvent` see the issuer's record, which can be ahead of the product's. */
function defineEventOperation(weight, isValidTarget, createEvent) {
  return {
    weight,
    continuesAfterClosing: true,
    choices: EVENT_CHOICES,
    plan(world, { index, amount, isDelayed }) {
      const { purchases, state } = world.backend.issuer;
      const record = pickItem(Object.values(state.purchases), index, isValidTarget);
      if (!record) return null;
      const amountCents = resolveAmount(amount, record.heldCents || record.clearedCents);
      const partialCents = Math.min(amountCents, record.heldCents);
      const event = createEvent(purchases, record.fields.purchaseId, {
        amountCents,
        partialCents,
        record,
      });
      return event && world.deliverOrDelay(createIssuerEventAction(world, event), isDelayed);
    },
  };
}

export const purchasesArea = {
  createState: () => ({ purchases: [] }),
  operations: {
    clearPurchase: defineEventOperation(10, isHeld, (purchases, id, { amountCents }) =>
      purchases.clearPurchase(id, { amountCents }),
    ),
    clearPurchaseInPart: defineEventOperation(3, isHeld, (purchases, id, { partialCents }) =>
      purchases.clearPurchase(id, { amountCents: partialCents, isFinal: false }),
    ),
    reversePurchase: defineEventOperation(3, isHeld, (purchases, id, { partialCents }) =>
      purchases.reversePurchase(id, partialCents),
    ),
    expirePurchase: defineEventOperation(2, isHeld, (purchases, id) =>
      purchases.expirePurchase(id),
    ),
    declinePurchase: defineEventOperation(1, isHeld, (purchases, id) =>
      purchases.declinePurchase(id),
    ),
    refundPurchase: defineEventOperation(7, isCleared, (purchases, id, { amountCents }) =>
      purchases.refundPurchase(id, amountCents),
    ),
    closeDispute: defineEventOperation(
      2,
      (record) => record.dispute,
      (purchases, id, { record }) =>
        record.dispute?.status === 'open' ? purchases.closeDispute(id, 'won') : null,
    ),
    forcePurchase: {
      weight: 3,
      continuesAfterClosing: true,
      choices: {
        ...EVENT_CHOICES,
        merchant: merchantArbitrary,
        isRefund: createChanceArbitrary(40),
      },
      plan(world, { index, amount, isDelayed, merchant, isRefund }) {
        const { purchases } = world.backend.issuer;
        const card = pickIssuedCard(world, index);
        if (!card) return null;
        const { id } = createPurchase(world, card, merchant);
        const event = isRefund
          ? purchases.refundPurchase(id, amount.cents)
          : purchases.clearPurchase(id, { amountCents: amount.cents });
        return world.deliverOrDelay(createIssuerEventAction(world, event), isDelayed);
      },
    },
    shipCard: {
      weight: 1,
      plan(world) {
        const { issuer } = world.backend;
        const { cardId } = issuer.getLatestCard(world.model.kids[0].id, 'physical');
        return createIssuerEventAction(world, issuer.shipCard(cardId));
      },
    },
    disputePurchase: {
      weight: 1,
      choices: { index: indexArbitrary },
      plan(world, { index }) {
        const purchase = pickItem(world.model.purchases, index, isDisputable);
        if (!purchase) return null;
        return world.createCommandAction(
          'disputePurchase',
          { purchaseId: purchase.id },
          {
            isAllowed: () => isDisputable(purchase),
            apply() {
              purchase.isDisputed = true;
              purchase.kid.isLocked = true;
            },
          },
        );
      },
    },
  },
  invariants: {
    'purchases match the model': (world) =>
      compareCollection(
        world,
        'purchases',
        world.model.purchases.filter(({ day }) => day),
        ['id', 'day', 'clearedCents', 'refundedCents', 'coveredCents', 'needsAttention'],
      ),
  },
};
