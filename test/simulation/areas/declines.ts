import { indexArbitrary, pickItem } from '../harness/choices';
import { getLimitUsage } from './purchaseModel';

export const LIMIT_FIELDS_BY_REASON = {
  per_purchase_limit: 'perTxnCents',
  daily_limit: 'dailyCents',
  weekly_limit: 'weeklyCents',
};

/** Returns a function that applies the one-tap fix to the model, or null when there is no fix. */
function findFix(model, { kid, block, decline: { reason, amountCents, shortfallCents } }) {
  if (reason === 'insufficient_balance') return () => model.payKid(kid, shortfallCents);
  if (reason === 'card_locked') return () => Object.assign(kid, { isLocked: false });
  if (reason === 'blocked_category' && kid.blocks.includes(block)) {
    return () => Object.assign(kid, { blocks: kid.blocks.filter((other) => other !== block) });
  }
  const field = LIMIT_FIELDS_BY_REASON[reason];
  if (!field) return null;
  const requiredCents = getLimitUsage(model, kid, model.today)[field] + amountCents;
  if (requiredCents <= (kid.limits[field] ?? Infinity)) return null;
  return () => Object.assign(kid.limits, { [field]: requiredCents });
}

export function recordDecline(model, purchase, reason, amountCents) {
  purchase.decline = { reason, amountCents, shortfallCents: amountCents - purchase.kid.spendCents };
  purchase.needsAttention = findFix(model, purchase) !== null;
}

function dismissIdenticalDeclines(model, purchase) {
  const getKey = ({ kid, merchant, decline }) =>
    [kid.id, merchant, decline?.reason, decline?.amountCents].join();
  for (const other of model.purchases) {
    if (getKey(other) === getKey(purchase)) other.needsAttention = false;
  }
}

function pickDecline(model, index) {
  return pickItem(
    model.purchases.filter(({ decline }) => decline),
    index,
    ({ needsAttention }) => needsAttention,
  );
}

function isFixAffordable(model, { reason, shortfallCents }) {
  return reason !== 'insufficient_balance' || shortfallCents <= model.familyCents;
}

export const declinesArea = {
  onKidRemoved(model, kid) {
    for (const purchase of model.purchases)
      if (purchase.kid === kid) purchase.needsAttention = false;
  },
  operations: {
    fixDecline: {
      weight: 5,
      choices: { index: indexArbitrary },
      plan(world, { index }) {
        const { model } = world;
        const purchase = pickDecline(model, index);
        if (!purchase) return null;
        return world.createCommandAction(
          'fixDecline',
          { purchaseId: purchase.id },
          {
            isAllowed: () => purchase.needsAttention && isFixAffordable(model, purchase.decline),
            apply() {
              const applyFix = findFix(model, purchase);
              applyFix?.();
              dismissIdenticalDeclines(model, purchase);
            },
          },
        );
      },
    },
    dismissDecline: {
      weight: 1,
      choices: { index: indexArbitrary },
      plan(world, { index }) {
        const purchase = pickDecline(world.model, index);
        if (!purchase) return null;
        return world.createCommandAction(
          'dismissDecline',
          { purchaseId: purchase.id },
          {
            apply: () => dismissIdenticalDeclines(world.model, purchase),
          },
        );
      },
    },
  },
};
