import { roundUpToLoadCents } from '../bank/loadAmount';
import { getLatestRequestDay } from '../bank/transfer';
import { addDays, type Day } from '../calendar/days';
import type { Family } from '../family/family';
import { type Cents, sumCents } from '../money/cents';
import { listPayouts, type Payout } from './payouts';

/** Long enough for two consecutive loads to settle across two weekends and two bank holidays. */
const FORECAST_DAY_COUNT = 14;
/** One load covers a week of payouts, so siblings with different paydays cause one warning. */
const SHORTFALL_DAY_COUNT = 7;

export type ForecastFamily = Pick<Family, 'familyBalanceCents' | 'forecastInputs'>;

export interface ForecastPayout extends Payout {
  /** `delayed`: covered only by a pending load that is expected after `day`. */
  coverage: 'covered' | 'delayed' | 'short';
  /** What the balance and all pending loads lack to pay this payout and every earlier one. */
  deficitCents: Cents;
}

export interface Shortfall {
  /** The first payday that the balance and all pending loads do not cover. */
  day: Day;
  /** The payouts on `day`, except chores. */
  payouts: ForecastPayout[];
  /** The last day on which a new load is expected by `day`. It can be in the past. */
  loadByDay: Day;
  /** The load that covers every payout through `lastCoveredDay`, within the limits of one load. */
  loadCents: Cents;
  lastCoveredDay: Day;
}

export interface Forecast {
  /** The family balance plus all pending loads. */
  availableCents: Cents;
  payouts: ForecastPayout[];
  shortfall: Shortfall | null;
}

function getFundsBy({ familyBalanceCents, forecastInputs }: ForecastFamily, day: Day): Cents {
  const arrivedLoads = forecastInputs.pendingLoads.filter(({ expectedAt }) => expectedAt <= day);
  return familyBalanceCents + sumCents(arrivedLoads.map(({ amountCents }) => amountCents));
}

function assessPayout(
  family: ForecastFamily,
  payout: Payout,
  { requiredCents, availableCents }: { requiredCents: Cents; availableCents: Cents },
): ForecastPayout {
  if (requiredCents > availableCents) {
    return { ...payout, coverage: 'short', deficitCents: requiredCents - availableCents };
  }
  const isOnTime = requiredCents <= getFundsBy(family, payout.day);
  return { ...payout, coverage: isOnTime ? 'covered' : 'delayed', deficitCents: 0 };
}

export function getDeficitThrough(payouts: readonly ForecastPayout[], lastDay: Day): Cents {
  return payouts.findLast(({ day }) => day <= lastDay)?.deficitCents ?? 0;
}

/** Submitted chores add to a shortfall but do not start one, because they have no payday. */
function findShortfall(payouts: readonly ForecastPayout[]): Shortfall | null {
  const paydays = payouts.filter(({ kind }) => kind !== 'chores');
  const day = paydays.find(({ coverage }) => coverage === 'short')?.day;
  if (day === undefined) return null;

  const windowEndDay = addDays(day, SHORTFALL_DAY_COUNT);
  const lastCoveredDay = paydays.findLast((payout) => payout.day < windowEndDay)?.day ?? day;
  return {
    day,
    payouts: paydays.filter((payout) => payout.day === day),
    loadByDay: getLatestRequestDay(day),
    loadCents: roundUpToLoadCents(getDeficitThrough(payouts, lastCoveredDay)),
    lastCoveredDay,
  };
}

/** Compares the next `FORECAST_DAY_COUNT` days of payouts with the balance and pending loads. */
export function calculateForecast(family: ForecastFamily, today: Day): Forecast {
  const lastDay = addDays(today, FORECAST_DAY_COUNT);
  const availableCents = getFundsBy(family, lastDay);

  const payouts: ForecastPayout[] = [];
  let requiredCents = 0;
  for (const payout of listPayouts(family.forecastInputs, today, lastDay)) {
    requiredCents += payout.amountCents;
    payouts.push(assessPayout(family, payout, { requiredCents, availableCents }));
  }
  return { availableCents, payouts, shortfall: findShortfall(payouts) };
}
