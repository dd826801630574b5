import type { Day } from '../calendar/days';
import type { ChoreFields } from './commands';
import { type ChoreSeries, findDueDateFrom } from './series';

/** Returns the fields of `series` with its next due date, so that saving them keeps its schedule. */
export function getEditableFields(series: ChoreSeries, today: Day): ChoreFields {
  const { title, rewardCents, repeat, weekdays } = series;
  return { title, rewardCents, repeat, weekdays, dueDate: findDueDateFrom(series, today) ?? today };
}
