import { getCategoryForMcc } from '../../../domain/cards/merchantCodes';
import type { Cents } from '../../../domain/money/cents';
import {
  HISTORY_DAY_COUNT,
  type HistoryStep,
  listDayOffsets,
  type StepContext,
} from '../HistoryStep';
import { getSeededFraction } from '../seededRandom';
import { makePurchase } from './purchases';

interface SpendingHabit {
  kidName: 'ava' | 'leo' | 'mia';
  merchant: string;
  mcc: string;
  /** Used in rotation. Three similar prices a month apart would count as a repeating charge. */
  pricesCents: readonly [Cents, ...Cents[]];
  intervalDays: number;
}

// Ava spends most of what she gets, Leo buys little but books, and Mia buys treats and toys.
// prettier-ignore
const HABITS: readonly SpendingHabit[] = [
  { kidName: 'ava', merchant: 'Boba Garden', mcc: '5812', pricesCents: [525, 575, 650], intervalDays: 7 },
  { kidName: 'ava', merchant: 'Burger Barn', mcc: '5814', pricesCents: [489, 739, 865], intervalDays: 15 },
  { kidName: 'ava', merchant: 'Second Spin Thrift', mcc: '5651', pricesCents: [1200, 1850, 700], intervalDays: 18 },
  { kidName: 'ava', merchant: 'Metro Transit', mcc: '4111', pricesCents: [180], intervalDays: 12 },
  { kidName: 'leo', merchant: 'Chapter One Books', mcc: '5942', pricesCents: [599, 349, 899], intervalDays: 15 },
  { kidName: 'leo', merchant: 'Corner Market', mcc: '5411', pricesCents: [149, 225, 275], intervalDays: 12 },
  { kidName: 'mia', merchant: 'Sunny Scoops', mcc: '5451', pricesCents: [275, 350], intervalDays: 11 },
  { kidName: 'mia', merchant: 'Tumble Toys', mcc: '5945', pricesCents: [299, 525, 849], intervalDays: 16 },
];

/** Skips a purchase that the card would decline. */
async function buyIfAllowed(
  context: StepContext,
  habit: SpendingHabit,
  visitIndex: number,
): Promise<void> {
  const { kidName, merchant, mcc, pricesCents } = habit;
  const kid = context[kidName];
  const amountCents = pricesCents[visitIndex % pricesCents.length] ?? pricesCents[0];

  const { approved } = await kid.sendCommand('checkPurchase', {
    kidId: kid.memberId,
    amountCents,
    category: getCategoryForMcc(mcc),
  });
  if (approved) await makePurchase(context, kid, { merchant, mcc, amountCents });
}

/** Picks one past day in each window of `intervalDays`. */
function listPurchaseDayOffsets({ merchant, intervalDays }: SpendingHabit): number[] {
  return listDayOffsets(HISTORY_DAY_COUNT, 1, intervalDays)
    .map(
      (windowStart) =>
        windowStart - Math.floor(getSeededFraction(merchant, windowStart) * intervalDays),
    )
    .filter((daysAgo) => daysAgo > 0);
}

export const spendingHabitSteps: HistoryStep[] = HABITS.flatMap((habit, habitIndex) =>
  listPurchaseDayOffsets(habit).map((daysAgo, visitIndex): HistoryStep => ({
    daysAgo,
    hour: 15 + (habitIndex % 3),
    run: (context) => buyIfAllowed(context, habit, visitIndex),
  })),
);
