import {
  addDays,
  addMonths,
  countDaysBetween,
  type Day,
  getDayInMonth,
  getMonth,
} from '../calendar/days';
import type { Category } from '../cards/categories';
import type { Purchase } from '../cards/purchase';
import { calculatePercentOf, type Cents } from '../money/cents';
import type { Charge } from './merchantHistory';

/** A regular charge in one of these categories is a habit, not a subscription. */
const EXCLUDED_CATEGORIES: readonly Category[] = ['food', 'fast_food', 'groceries', 'atm'];
const PRICE_TOLERANCE_PERCENT = 25;
/** A recurrence whose charge is overdue by more than this has ended. */
const GRACE_PERIOD_DAYS = 7;

const INTERVALS = [
  { unit: 'week', minGapDays: 6, maxGapDays: 8, countPerYear: 52 },
  { unit: 'month', minGapDays: 26, maxGapDays: 35, countPerYear: 12 },
  { unit: 'year', minGapDays: 360, maxGapDays: 371, countPerYear: 1 },
] as const;
type Interval = (typeof INTERVALS)[number];

export interface Recurrence {
  intervalUnit: Interval['unit'];
  latestPurchaseId: string;
  /** The latest price. */
  amountCents: Cents;
  yearlyCents: Cents;
  dueDay: Day;
  lastActiveDay: Day;
}

export function canBeSubscription({ category, channel }: Purchase): boolean {
  return channel !== 'atm' && !EXCLUDED_CATEGORIES.includes(category);
}

function isSimilarPrice(previous: Charge | undefined, charge: Charge): boolean {
  if (!previous) return false;
  const toleranceCents = calculatePercentOf(previous.amountCents, PRICE_TOLERANCE_PERCENT);
  return Math.abs(charge.amountCents - previous.amountCents) <= toleranceCents;
}

/** Separates a subscription from the merchant's other charges. Each group is newest first. */
function groupByPrice(charges: readonly Charge[]): Charge[][] {
  const groups: Charge[][] = [];
  for (const charge of charges) {
    const group = groups.find(([latest]) => isSimilarPrice(latest, charge));
    if (group) group.unshift(charge);
    else groups.push([charge]);
  }
  return groups;
}

/** Returns the longest prefix of `group` whose charges are one `interval` apart. */
function takeRegularCharges(group: readonly Charge[], interval: Interval): Charge[] {
  const regularCharges: Charge[] = [];
  for (const charge of group) {
    const laterCharge = regularCharges.at(-1);
    if (laterCharge) {
      const gapDays = countDaysBetween(charge.day, laterCharge.day);
      if (gapDays < interval.minGapDays || gapDays > interval.maxGapDays) break;
    }
    regularCharges.push(charge);
  }
  return regularCharges;
}

function countMostCommonPrice(charges: readonly Charge[]): number {
  const prices = charges.map(({ amountCents }) => amountCents);
  return Math.max(...prices.map((price) => prices.filter((other) => other === price).length));
}

/** In person it takes three charges at one price, and a weekly visit never qualifies. */
function isSubscription(regularCharges: readonly Charge[], { unit }: Interval): boolean {
  const isOnline = regularCharges.every(({ channel }) => channel === 'online');
  if (isOnline && regularCharges.length >= 3) return true;
  return unit !== 'week' && countMostCommonPrice(regularCharges) >= (isOnline ? 2 : 3);
}

function addInterval(day: Day, { unit }: Interval): Day {
  if (unit === 'week') return addDays(day, 7);
  const dayOfMonth = Number(day.slice(-2));
  return getDayInMonth(addMonths(getMonth(day), unit === 'month' ? 1 : 12), dayOfMonth);
}

function findRecurrence(group: readonly Charge[]): Recurrence | null {
  const [latest] = group;
  const interval = INTERVALS.find((candidate) =>
    isSubscription(takeRegularCharges(group, candidate), candidate),
  );
  if (!latest || !interval) return null;

  const dueDay = addInterval(latest.day, interval);
  return {
    intervalUnit: interval.unit,
    latestPurchaseId: latest.purchaseId,
    amountCents: latest.amountCents,
    yearlyCents: latest.amountCents * interval.countPerYear,
    dueDay,
    lastActiveDay: addDays(dueDay, GRACE_PERIOD_DAYS),
  };
}

/** Detects the recurrences that are active on `today` in one merchant's `charges`, oldest first. */
export function detectRecurrences(charges: readonly Charge[], today: Day): Recurrence[] {
  return groupByPrice(charges)
    .flatMap((group) => findRecurrence(group) ?? [])
    .filter(({ lastActiveDay }) => lastActiveDay >= today);
}
