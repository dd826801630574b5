import { shiftDay } from '../../backend/support/referenceCalendar';

const DAY_MS = 86_400_000;
const GRACE_DAY_COUNT = 7;

/** A month that lacks the day uses its last. */
function shiftMonth(day, monthCount) {
  const [year, month, dayOfMonth] = day.split('-').map(Number);
  const sameDayMs = Date.UTC(year, month - 1 + monthCount, dayOfMonth);
  const lastDayMs = Date.UTC(year, month + monthCount, 0);
  return new Date(Math.min(sameDayMs, lastDayMs)).toISOString().slice(0, 10);
}

const WEEKLY = { gapRange: [6, 8], countPerYear: 52, getDueDay: (day) => shiftDay(day, 7) };
const MONTHLY = { gapRange: [26, 35], countPerYear: 12, getDueDay: (day) => shiftMonth(day, 1) };
const YEARLY = { gapRange: [360, 371], countPerYear: 1, getDueDay: (day) => shiftMonth(day, 12) };

/** In each series, a price is within 25% of the one before. */
function splitIntoSeries(charges) {
  const seriesList = [];
  for (const charge of charges) {
    const series = seriesList.find((candidate) => {
      const previousCents = candidate.at(-1).amountCents;
      return 4 * Math.abs(charge.amountCents - previousCents) <= previousCents;
    });
    if (series) series.push(charge);
    else seriesList.push([charge]);
  }
  return seriesList;
}

function repeatsAtInterval(series, interval) {
  const [minGapDays, maxGapDays] = interval.gapRange;
  const startIndex = series.findLastIndex(({ day }, index) => {
    if (index === 0) return true;
    const gapDays = (Date.parse(day) - Date.parse(series[index - 1].day)) / DAY_MS;
    return gapDays < minGapDays || gapDays > maxGapDays;
  });
  const charges = series.slice(startIndex);
  const hasEqualPrices = (count) =>
    charges.some(
      ({ amountCents }) =>
        charges.filter((other) => other.amountCents === amountCents).length >= count,
    );

  const isOnline = charges.every(({ purchase }) => purchase.channel === 'online');
  if (interval === WEEKLY) return isOnline && charges.length >= 3;
  return isOnline ? charges.length >= 3 || hasEqualPrices(2) : hasEqualPrices(3);
}

/** `charges` are one kid's at one brand, each `{ purchase, day, amountCents }`, oldest first. */
export function listSubscriptions(charges, today) {
  return splitIntoSeries(charges).flatMap((series) => {
    const interval = [WEEKLY, MONTHLY, YEARLY].find((other) => repeatsAtInterval(series, other));
    if (!interval) return [];
    const { purchase: latestPurchase, day, amountCents } = series.at(-1);
    const dueDay = interval.getDueDay(day);
    if (today > shiftDay(dueDay, GRACE_DAY_COUNT)) return [];
    return {
      latestPurchase,
      dueDay,
      amountCents,
      yearlyCents: amountCents * interval.countPerYear,
    };
  });
}
