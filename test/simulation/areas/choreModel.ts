import { shiftDay } from '../../backend/support/referenceCalendar';

export function findChore(model, choreId) {
  return model.chores.find(({ id }) => id === choreId);
}

export function listSeriesChores(model, series, statuses) {
  return model.chores.filter((chore) => chore.series === series && statuses.includes(chore.status));
}

export function deleteSeriesChores(model, series, statuses) {
  deleteChores(model, listSeriesChores(model, series, statuses));
}

export function deleteChores(model, deletedChores) {
  model.chores = model.chores.filter((chore) => !deletedChores.includes(chore));
}

function isDueDate({ repeat, weekdays, firstDueDate }, day) {
  if (repeat === 'weekdays') return weekdays.includes(new Date(day).getUTCDay() || 7);
  return repeat !== 'weekly' || new Date(day).getUTCDay() === new Date(firstDueDate).getUTCDay();
}

/** Returns the first due date on or after `fromDay`, or null. */
export function findDueDate(series, fromDay) {
  const { repeat, firstDueDate } = series;
  if (series.isPaused || series.isDeleted) return null;
  if (repeat === 'none' && firstDueDate < fromDay) return null;

  let dueDate = fromDay > firstDueDate ? fromDay : firstDueDate;
  while (!isDueDate(series, dueDate)) dueDate = shiftDay(dueDate, 1);
  return dueDate;
}

export function buildInstance(model, series, kid, dueDate) {
  const { repeat, rewardCents } = series;
  return {
    id: `${series.id}_${dueDate}`,
    series,
    kid,
    repeat,
    rewardCents,
    dueDate,
    firstDay: repeat === 'none' ? model.today : shiftDay(dueDate, repeat === 'weekly' ? -6 : 0),
    lastDay: dueDate,
    status: 'open',
  };
}

/** Creates, if absent, the first instance due on or after `fromDay`. Returns its due date or null. */
function ensureInstance(model, series, fromDay) {
  const dueDate = series.kid && findDueDate(series, fromDay);
  if (!dueDate) return null;
  const chore = buildInstance(model, series, series.kid, dueDate);
  if (!findChore(model, chore.id)) model.chores.push(chore);
  return dueDate;
}

/** A series without a kid is claimable. It has no instance to create, and a one-off simply ends. */
export function advanceSeries(model, series) {
  const isOneOff = series.repeat === 'none';
  if (series.kid) {
    const dueDate = ensureInstance(model, series, model.today);
    series.currentDueDate = isOneOff ? null : dueDate;
  } else if (isOneOff && series.firstDueDate < model.today) deleteSeries(model, series, []);
  else series.currentDueDate = isOneOff ? series.firstDueDate : null;
}

export function payChore(model, chore) {
  model.payKid(chore.kid, chore.rewardCents, chore.kid.allowance?.vaultPercent);
  finishChore(model, chore, 'approved');
}

export function finishChore(model, chore, status) {
  chore.status = status;
  if (chore.repeat === 'none') return;
  const { today } = model;
  ensureInstance(model, chore.series, chore.dueDate < today ? today : shiftDay(chore.dueDate, 1));
}

export function updateSeries(model, series, { rewardCents, repeat, weekdays, dueDate: startDay }) {
  const dueDate = findDueDate({ repeat, weekdays, firstDueDate: startDay }, startDay);
  const isSameRecurrence = repeat === series.repeat && weekdays.join() === series.weekdays.join();
  const openChores = listSeriesChores(model, series, ['open']);
  if (isSameRecurrence && openChores.some((chore) => chore.dueDate === dueDate)) {
    for (const chore of openChores) chore.rewardCents = rewardCents;
  } else {
    deleteSeriesChores(model, series, ['open']);
    series.firstDueDate = dueDate;
  }
  Object.assign(series, {
    rewardCents,
    repeat,
    weekdays,
    isPaused: series.isPaused && repeat !== 'none',
  });
  advanceSeries(model, series);
}

export function deleteSeries(model, series, deletedStatuses) {
  deleteSeriesChores(model, series, deletedStatuses);
  Object.assign(series, { isDeleted: true, currentDueDate: null });
}
