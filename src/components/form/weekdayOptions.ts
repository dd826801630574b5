import { WEEKDAY_NAMES } from '../../../domain/calendar/dayLabels';

export const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((name, index) => ({
  value: index + 1,
  label: name.slice(0, 3),
}));
