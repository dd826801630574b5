import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, Pressable } from 'react-native';
import { formatRelativeDay } from '../../../domain/calendar/dayLabels';
import { useAppearance } from '../../context/AppearanceContext';
import { useToday } from '../../hooks/useClock';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import type { DayPickerProps } from './DayPickerProps';
import { getInputBoxClasses } from './FieldFrame';

/** A button that opens Android's date dialog, or expands an inline calendar on iOS. */
export function DayPicker({
  label,
  value,
  onChange,
  hasError,
  minDay,
  maxDay,
}: DayPickerProps): ReactElement {
  const today = useToday();
  const { colors, scheme } = useAppearance();
  // A change does not collapse the calendar, because its month and year wheels also emit changes.
  const [isExpanded, setIsExpanded] = useState(false);
  const dayLabel = value ? formatRelativeDay(value, today) : 'Pick a day';
  const selectedDay = minDay && value < minDay ? minDay : value || today;

  // The system picker works in device-local dates, so days convert through local time both ways.
  const pickerProps = {
    value: dayjs(selectedDay).toDate(),
    minimumDate: minDay ? dayjs(minDay).toDate() : undefined,
    maximumDate: maxDay ? dayjs(maxDay).endOf('day').toDate() : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(dayjs(date).format('YYYY-MM-DD')),
  };

  function handlePress(): void {
    Keyboard.dismiss();
    // On Android the component would reset the open dialog's selection on every render.
    if (Platform.OS === 'android') return DateTimePickerAndroid.open(pickerProps);

    // iOS emits no change for a tap on the day that is already selected.
    if (selectedDay !== value) onChange(selectedDay);
    setIsExpanded(!isExpanded);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}, ${dayLabel}`}
        aria-expanded={Platform.select({ ios: isExpanded })}
        onPress={handlePress}
        className={`active:opacity-70 ${getInputBoxClasses(hasError, isExpanded)}`}
      >
        <AppText className="flex-1">{dayLabel}</AppText>
        <Icon name={isExpanded ? 'expand-less' : 'event'} tone="brand" />
      </Pressable>
      {isExpanded && (
        <DateTimePicker
          {...pickerProps}
          testID="inline-calendar"
          display="inline"
          accentColor={colors.brand}
          themeVariant={scheme}
          style={{ alignSelf: 'center' }}
        />
      )}
    </>
  );
}
