import { shiftDay } from '../../backend/support/referenceCalendar';

const PERIOD_DAYS = { daily: 1, weekly: 7 };

export function findChore(model, choreId) {
  return model.chores.find(({ id }) => id === choreId);
}

export function listSeriesChores(model, series, statuses) {
  return model.chores.filter((chore) => chore.series === series && statuses.includes(chore.status));
}

export function deleteSeriesChores(model, series, statuses) {
  const deletedChores = listSeriesChores(model, series, statuses);
  model.chores = model.chores.filter((chore) => !deletedChores.includes(chore));
}

/** Creates, if absent, the first instance due on or after `fromDay`. Returns its due date or null. */
function ensureInstance(model, series, fromDay) {
  const { repeat, rewardCents, firstDueDate } = series;
  const isOneOff = repeat === 'none';
  if (series.isPaused || series.isDeleted || (isOneOff && firstDueDate < fromDay)) return null;

  let dueDate = firstDueDate;
  while (dueDate < fromDay) dueDate = shiftDay(dueDate, PERIOD_DAYS[repeat]);
  const id = `${series.id}_${dueDate}`;
  if (!findChore(model, id)) {
    const firstDay = isOneOff ? model.today : shiftDay(dueDate, 1 - PERIOD_DAYS[repeat]);
    model.chores.push({
      id,
      series,
      repeat,
      rewardCents,
      dueDate,
      firstDay,
      lastDay: dueDate,
      status: 'open',
    });
  }
  return dueDate;
}

export function advanceSeries(model, series) {
  const dueDate = ensureInstance(model, series, model.today);
  series.currentDueDate = series.repeat === 'none' ? null : dueDate;
}

export function finishChore(model, chore, status) {
  chore.status = status;
  if (chore.repeat === 'none') return;
  const { today } = model;
  ensureInstance(model, chore.series, chore.dueDate < today ? today : shiftDay(chore.dueDate, 1));
}

export function updateSeries(model, series, { rewardCents, repeat, dueDate }) {
  const openChores = listSeriesChores(model, series, ['open']);
  if (repeat === series.repeat && openChores.some((chore) => chore.dueDate === dueDate)) {
    for (const chore of openChores) chore.rewardCents = rewardCents;
  } else {
    deleteSeriesChores(model, series, ['open']);
    series.firstDueDate = dueDate;
  }
  Object.assign(series, { rewardCents, repeat, isPaused: series.isPaused && repeat !== 'none' });
  advanceSeries(model, series);
}

export function deleteSeries(model, series, deletedStatuses) {
  deleteSeriesChores(model, series, deletedStatuses);
  Object.assign(series, { isDeleted: true, currentDueDate: null });
}
