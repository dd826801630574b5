import {
  type AutoTopUp,
  getActiveTopUp,
  getRemainingCapCents,
  type TopUpState,
} from '../bank/autoTopUp';
import { roundUpToLoadCents } from '../bank/loadAmount';
import { getExpectedSettlementDay, MAX_LOAD_CENTS, MIN_LOAD_CENTS } from '../bank/transfer';
import { addDays, type Day, getLaterDay } from '../calendar/days';
import type { Cents } from '../money/cents';
import {
  calculateForecast,
  type Forecast,
  type ForecastFamily,
  getDeficitThrough,
} from './forecast';
import type { ForecastInputs } from './inputs';

export type TopUpFamily = ForecastFamily & TopUpState;

function findPendingTopUp(family: TopUpFamily): ForecastInputs['pendingLoads'][number] | undefined {
  return family.forecastInputs.pendingLoads.find(({ isAutomatic }) => isAutomatic);
}

/** Paydays run at midnight, before that day's settlements, so a top-up must settle a day earlier. */
function isPaydayAtRisk({ payouts }: Forecast, today: Day): boolean {
  const postponedSettlementDay = getExpectedSettlementDay(addDays(today, 1));
  return getDeficitThrough(payouts, postponedSettlementDay) > 0;
}

/** The next top-up waits for this one, so this one covers each payday that the next cannot reach. */
function getPaydayTopUpCents({ payouts }: Forecast, today: Day): Cents {
  const nextRequestDay = addDays(getExpectedSettlementDay(today), 1);
  const deficitCents = getDeficitThrough(payouts, getExpectedSettlementDay(nextRequestDay));
  return deficitCents > 0 ? roundUpToLoadCents(deficitCents) : 0;
}

function getLowBalanceTopUpCents({ lowBalanceRule }: AutoTopUp, forecast: Forecast): Cents {
  if (!lowBalanceRule || forecast.availableCents >= lowBalanceRule.thresholdCents) return 0;
  return lowBalanceRule.amountCents;
}

/** Returns the amount of the top-up to start on `today`, or null when none is due or allowed. */
export function calculateTopUpCents(family: TopUpFamily, today: Day): Cents | null {
  const autoTopUp = getActiveTopUp(family);
  if (!autoTopUp || findPendingTopUp(family)) return null;

  const forecast = calculateForecast(family, today);
  const lowBalanceCents = getLowBalanceTopUpCents(autoTopUp, forecast);
  if (lowBalanceCents === 0 && !isPaydayAtRisk(forecast, today)) return null;

  const requiredCents = Math.max(lowBalanceCents, getPaydayTopUpCents(forecast, today));
  const amountCents = Math.min(requiredCents, getRemainingCapCents(family, today));
  return amountCents >= MIN_LOAD_CENTS ? amountCents : null;
}

/** True when a top-up will cover the first short payday no later than a manual load must. */
export function canTopUpCoverShortfall(
  family: TopUpFamily,
  { payouts, shortfall }: Forecast,
  today: Day,
): boolean {
  if (!shortfall) return false;

  const requestDay = getLaterDay(shortfall.loadByDay, today);
  const pendingTopUp = findPendingTopUp(family);
  if (pendingTopUp && getLaterDay(pendingTopUp.expectedAt, today) >= requestDay) return false;

  const requiredCents = Math.max(getDeficitThrough(payouts, shortfall.day), MIN_LOAD_CENTS);
  return requiredCents <= Math.min(getRemainingCapCents(family, requestDay), MAX_LOAD_CENTS);
}

/** True when withdrawing `amountCents` empties the balance, or a top-up would soon replace it. */
export function doesWithdrawalPauseTopUp(
  family: TopUpFamily,
  amountCents: Cents,
  today: Day,
): boolean {
  const autoTopUp = getActiveTopUp(family);
  if (!autoTopUp || amountCents > family.familyBalanceCents) return false;

  const familyBalanceCents = family.familyBalanceCents - amountCents;
  const forecast = calculateForecast({ ...family, familyBalanceCents }, today);
  return (
    familyBalanceCents === 0 ||
    getLowBalanceTopUpCents(autoTopUp, forecast) > 0 ||
    forecast.payouts.some(({ coverage }) => coverage === 'short')
  );
}
