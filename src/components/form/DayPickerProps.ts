import type { Day } from '../../../domain/calendar/days';

export interface DayPickerProps {
  label: string;
  value: Day;
  onChange: (day: Day) => void;
  hasError: boolean;
  minDay?: Day;
  maxDay?: Day;
}
