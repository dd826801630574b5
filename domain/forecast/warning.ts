import { addDays, type Day } from '../calendar/days';
import type { Family } from '../family/family';
import { calculateForecast, type Shortfall } from './forecast';
import { canTopUpCoverShortfall, type TopUpFamily } from './topUp';

/** How many days before a shortfall's `loadByDay` the warning starts. */
const WARNING_LEAD_DAY_COUNT = 2;

/** Returns the shortfall that a parent must act on now, if there is one. */
export function findUrgentShortfall(family: TopUpFamily, today: Day): Shortfall | null {
  const forecast = calculateForecast(family, today);
  const { shortfall } = forecast;
  if (!shortfall || shortfall.loadByDay > addDays(today, WARNING_LEAD_DAY_COUNT)) return null;
  return canTopUpCoverShortfall(family, forecast, today) ? null : shortfall;
}

/** Omits a payday that is already due, because it gets its own "waiting for funds" alert. */
export function findUnalertedShortfall(
  family: TopUpFamily & Pick<Family, 'lastAlertedPayday'>,
  today: Day,
): Shortfall | null {
  const shortfall = findUrgentShortfall(family, today);
  if (!shortfall || shortfall.day === today) return null;
  const isAlerted = family.lastAlertedPayday !== null && shortfall.day <= family.lastAlertedPayday;
  return isAlerted ? null : shortfall;
}
