// A second implementation of the calendar rules that shares no code with domain/.

const DAY_MS = 86_400_000;

const formattersByTimeZone = {};

/** Swedish dates are written as YYYY-MM-DD. */
export function getLocalDay(instant, timeZone) {
  formattersByTimeZone[timeZone] ??= new Intl.DateTimeFormat('sv-SE', { timeZone });
  return formattersByTimeZone[timeZone].format(new Date(instant));
}

export function shiftDay(day, dayCount) {
  return new Date(Date.parse(day) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

function getIsoWeekday(day) {
  return new Date(day).getUTCDay() || 7;
}

export function getMonday(day) {
  return shiftDay(day, 1 - getIsoWeekday(day));
}

export function isPayday({ frequency, dayOfPeriod, startDate }, day) {
  if (day < startDate) return false;
  if (frequency === 'monthly') {
    const dayOfMonth = new Date(day).getUTCDate();
    const isLastDayOfMonth = shiftDay(day, 1).endsWith('-01');
    return dayOfMonth === dayOfPeriod || (isLastDayOfMonth && dayOfMonth < dayOfPeriod);
  }
  const weekIndex = Math.floor((Date.parse(day) - Date.parse(startDate)) / (7 * DAY_MS));
  return getIsoWeekday(day) === dayOfPeriod && (frequency === 'weekly' || weekIndex % 2 === 0);
}
