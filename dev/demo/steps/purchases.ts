import type { Channel } from '../../../domain/cards/categories';
import type { Cents } from '../../../domain/money/cents';
import { authorizePurchase, raisePurchaseEvent } from '../../sandbox/cardEvents';
import type { SignedInMember } from '../../SignedInMember';
import { EVERY_DAY, type HistoryStep, type StepContext } from '../HistoryStep';
import { fetchKid } from '../records';

interface DemoPurchase {
  merchant: string;
  mcc: string;
  channel?: Channel;
  amountCents: Cents;
}

const TOP_UP_INCREMENT_CENTS = 500;
const DECLINE_SHORTFALL_CENTS = 400;

/** The balance on a given day depends on today's weekday, so the parent sends any shortfall. */
async function ensureSpendable(
  context: StepContext,
  kid: SignedInMember,
  requiredCents: Cents,
): Promise<void> {
  const shortfallCents = requiredCents - (await fetchKid(context, kid)).spendCents;
  if (shortfallCents <= 0) return;
  const amountCents = Math.ceil(shortfallCents / TOP_UP_INCREMENT_CENTS) * TOP_UP_INCREMENT_CENTS;
  await context.parent.sendCommand('sendToKid', { kidId: kid.memberId, amountCents });
}

/** Returns the purchase's id. */
async function placeHold(
  context: StepContext,
  kid: SignedInMember,
  purchase: DemoPurchase,
): Promise<string> {
  await ensureSpendable(context, kid, purchase.amountCents);
  const request = { ...purchase, familyId: kid.familyId, kidId: kid.memberId };
  const { approved, reason, purchaseId } = await authorizePurchase(context.driver.sandbox, request);
  if (!approved) throw new Error(`Purchase at "${purchase.merchant}" was declined: ${reason}`);
  return purchaseId;
}

/** The purchase stays pending until the next morning. */
export async function makePurchase(
  context: StepContext,
  kid: SignedInMember,
  purchase: DemoPurchase,
): Promise<void> {
  context.unclearedPurchaseIds.push(await placeHold(context, kid, purchase));
}

async function clearPurchases({ driver, unclearedPurchaseIds }: StepContext): Promise<void> {
  for (const purchaseId of unclearedPurchaseIds.splice(0)) {
    await raisePurchaseEvent(driver.sandbox, { purchaseId, event: 'clear' });
  }
}

async function makeRefundedPurchase(context: StepContext): Promise<void> {
  const purchase = { merchant: 'Thread & Co.', mcc: '5651', amountCents: 1499 };
  const purchaseId = await placeHold(context, context.ava, purchase);
  await raisePurchaseEvent(context.driver.sandbox, { purchaseId, event: 'clear' });
  await raisePurchaseEvent(context.driver.sandbox, { purchaseId, event: 'refund' });
}

async function makeTippedPurchase(context: StepContext): Promise<void> {
  const purchase = { merchant: 'Luna Pizza', mcc: '5812', amountCents: 1000 };
  const purchaseId = await placeHold(context, context.ava, purchase);
  await raisePurchaseEvent(context.driver.sandbox, {
    purchaseId,
    event: 'clear',
    amountCents: 1200,
  });
}

function chargeSubscription(context: StepContext): Promise<void> {
  return makePurchase(context, context.ava, {
    merchant: 'TuneStream',
    mcc: '5815',
    channel: 'online',
    amountCents: 599,
  });
}

function makePendingPurchase(context: StepContext): Promise<void> {
  const purchase = { merchant: 'Starlight Cinema', mcc: '7832', amountCents: 850 };
  return makePurchase(context, context.ava, purchase);
}

async function makeDeclinedPurchase(context: StepContext): Promise<void> {
  const { familyId, id: kidId, spendCents } = await fetchKid(context, context.leo);
  await authorizePurchase(context.driver.sandbox, {
    familyId,
    kidId,
    merchant: 'Corner Deli',
    mcc: '5812',
    amountCents: spendCents + DECLINE_SHORTFALL_CENTS,
  });
}

export const purchaseSteps: HistoryStep[] = [
  { daysAgo: EVERY_DAY, hour: 8, run: clearPurchases },
  { daysAgo: [62, 32, 2], hour: 10, run: chargeSubscription },
  { daysAgo: 19, hour: 14, run: makeRefundedPurchase },
  { daysAgo: 5, hour: 13, run: makeTippedPurchase },
  { daysAgo: 0, hour: 15, run: makePendingPurchase },
  { daysAgo: 0, hour: 16, run: makeDeclinedPurchase },
];
