import { getCategoryForMcc } from '../../../domain/cards/merchantCodes';
import type { Cents } from '../../../domain/money/cents';
import { EVERY_PAST_DAY, type HistoryStep, type StepContext } from '../HistoryStep';
import { getSeededFraction } from '../seededRandom';
import { makePurchase } from './purchases';

interface SpendingHabit {
  kidName: 'ava' | 'leo' | 'mia';
  merchant: string;
  mcc: string;
  pricesCents: readonly [Cents, ...Cents[]];
  meanIntervalDays: number;
}

// Ava spends most of what she gets, Leo buys little but books, and Mia buys treats and toys.
// prettier-ignore
const HABITS: readonly SpendingHabit[] = [
  { kidName: 'ava', merchant: 'Boba Garden', mcc: '5812', pricesCents: [525, 575, 650], meanIntervalDays: 7 },
  { kidName: 'ava', merchant: 'Burger Barn', mcc: '5814', pricesCents: [489, 739, 865], meanIntervalDays: 15 },
  { kidName: 'ava', merchant: 'Second Spin Thrift', mcc: '5651', pricesCents: [1200, 1650], meanIntervalDays: 14 },
  { kidName: 'ava', merchant: 'Metro Transit', mcc: '4111', pricesCents: [180], meanIntervalDays: 12 },
  { kidName: 'leo', merchant: 'Chapter One Books', mcc: '5942', pricesCents: [499, 599, 799], meanIntervalDays: 14 },
  { kidName: 'leo', merchant: 'Corner Market', mcc: '5411', pricesCents: [149, 225, 275], meanIntervalDays: 12 },
  { kidName: 'mia', merchant: 'Sunny Scoops', mcc: '5451', pricesCents: [275, 350], meanIntervalDays: 11 },
  { kidName: 'mia', merchant: 'Tumble Toys', mcc: '5945', pricesCents: [399, 650, 799], meanIntervalDays: 16 },
];

/** Skips a purchase that the card would decline. */
async function buyIfAllowed(context: StepContext, habit: SpendingHabit): Promise<void> {
  const { kidName, merchant, mcc, pricesCents } = habit;
  const kid = context[kidName];
  const priceFraction = getSeededFraction('price', merchant, context.daysAgo);
  const amountCents = pricesCents[Math.floor(priceFraction * pricesCents.length)] ?? pricesCents[0];

  const { approved } = await kid.sendCommand('checkPurchase', {
    kidId: kid.memberId,
    amountCents,
    category: getCategoryForMcc(mcc),
  });
  if (approved) await makePurchase(context, kid, { merchant, mcc, amountCents });
}

export const spendingHabitSteps: HistoryStep[] = HABITS.map((habit, index) => ({
  daysAgo: EVERY_PAST_DAY.filter(
    (daysAgo) => getSeededFraction(habit.merchant, daysAgo) < 1 / habit.meanIntervalDays,
  ),
  hour: 15 + (index % 3),
  run: (context) => buyIfAllowed(context, habit),
}));
