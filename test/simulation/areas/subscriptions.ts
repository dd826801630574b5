import fc from 'fast-check';
import {
  createChanceArbitrary,
  createFixedAmount,
  getPickIndex,
  indexArbitrary,
} from '../harness/choices';
import { planAuthorization } from './authorizations';
import { planJobRun } from './background';
import { pickIssuedCard } from './cards';
import { familyArea } from './family';
import { limitsArea } from './limits';
import { createPurchase } from './purchaseModel';
import { createIssuerEventAction } from './purchases';

const DAY_MINUTES = 24 * 60;
/** One day more than the warning period, so that an early warning is noticed. */
const FIRST_CHECK_LEAD_DAYS = 4;
const ONLINE = { mcc: '5815', channel: 'online', block: 'online' };

const SUBSCRIPTION_CHOICES = {
  index: indexArbitrary,
  merchant: fc.constantFrom(
    { ...ONLINE, merchant: 'Streamly' },
    { ...ONLINE, merchant: 'PAYPAL *STREAMLY 4029', brand: 'Streamly' },
    { ...ONLINE, merchant: 'Tunebox' },
    { merchant: 'Climbing gym', mcc: '7941' },
  ),
  priceCents: fc.integer({ min: 100, max: 600 }),
  /** The last charge's price, as a percentage of the others'. */
  lastPricePercent: fc.constantFrom(100, 100, 100, 100, 125, 130),
  chargeCount: fc.constantFrom(2, 3, 3, 3),
  intervalDays: fc.constantFrom(7, 7, 30),
  /** The last charge's delay. */
  delayDays: fc.constantFrom(0, 0, 0, 0, 1, 2, 6),
  /** Spend minus the price, when the checks start. */
  surplusCents: fc.constantFrom(-100, -1, -1, 0),
  isBlocked: createChanceArbitrary(10),
  isChargedEarly: createChanceArbitrary(25),
  /** After fewer than five, the remaining checks are left to other steps, where they can race. */
  checkCount: fc.constantFrom(1, 3, 3, 5),
};

function planClearing(world, card, merchant, amountCents) {
  const { id } = createPurchase(world, card, merchant);
  const event = world.backend.issuer.purchases.clearPurchase(id, { amountCents });
  return createIssuerEventAction(world, event);
}

function getKidIndex({ model }, kid) {
  return getPickIndex(model.kids.indexOf(kid));
}

/** Plans the transfer that brings the kid's spend to `spendCents`, if one is needed. */
function planSpendChange(world, kid, spendCents) {
  const changeCents = spendCents - kid.spendCents;
  if (changeCents === 0) return null;
  return familyArea.operations[changeCents > 0 ? 'sendToKid' : 'reclaimFromKid'].plan(world, {
    kidIndex: getKidIndex(world, kid),
    amount: createFixedAmount(Math.abs(changeCents)),
  });
}

/** Clears a series of charges, some just outside the rules, and checks daily before the next. */
async function* runSubscription(world, choices) {
  const { merchant, priceCents, intervalDays } = choices;
  const advanceDays = (dayCount) => world.clock.advanceMinutes(dayCount * DAY_MINUTES);
  const card = pickIssuedCard(world, choices.index);
  if (!card) return;
  const { kid } = card;
  const initialSpendCents = kid.spendCents;

  for (let count = 1; count < choices.chargeCount; count += 1) {
    yield planClearing(world, card, merchant, priceCents);
    advanceDays(intervalDays);
  }
  advanceDays(choices.delayDays);
  const lastPriceCents = Math.floor((priceCents * choices.lastPricePercent) / 100);
  yield planClearing(world, card, merchant, lastPriceCents);
  yield planSpendChange(world, kid, lastPriceCents + choices.surplusCents);
  if (choices.isBlocked) {
    yield limitsArea.operations.blockMerchant.plan(world, {
      kidIndex: getKidIndex(world, kid),
      merchant,
    });
  }

  advanceDays(intervalDays - FIRST_CHECK_LEAD_DAYS);
  for (let checkIndex = 0; checkIndex < choices.checkCount; checkIndex += 1) {
    if (choices.isChargedEarly && checkIndex === FIRST_CHECK_LEAD_DAYS - 1) {
      const amount = createFixedAmount(lastPriceCents);
      yield planAuthorization(world, createPurchase(world, card, merchant), { amount });
    }
    yield await planJobRun(world, 'checkRepeatingCharges');
    advanceDays(1);
  }
  // Otherwise most of the kid's later purchases would be declined for the balance.
  if (choices.checkCount > 1) yield planSpendChange(world, kid, initialSpendCents);
}

export const subscriptionsArea = {
  operations: {
    runSubscription: { weight: 4, choices: SUBSCRIPTION_CHOICES, planSequence: runSubscription },
  },
};
