import DateTimePicker from '@react-native-community/datetimepicker';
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

/** The system picker works in device-local dates, so days convert through local time both ways. */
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
  const [isOpen, setIsOpen] = useState(false);
  const dayLabel = value ? formatRelativeDay(value, today) : 'Pick a day';

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}, ${dayLabel}`}
        aria-expanded={isOpen}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(!isOpen);
        }}
        className={`active:opacity-70 ${getInputBoxClasses(hasError, isOpen)}`}
      >
        <AppText className="flex-1">{dayLabel}</AppText>
        <Icon name="event" tone="brand" />
      </Pressable>
      {isOpen && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          value={dayjs(value || today).toDate()}
          minimumDate={minDay ? dayjs(minDay).toDate() : undefined}
          maximumDate={maxDay ? dayjs(maxDay).endOf('day').toDate() : undefined}
          accentColor={colors.brand}
          themeVariant={scheme}
          onDismiss={() => setIsOpen(false)}
          onValueChange={(_event, date) => {
            setIsOpen(false);
            onChange(dayjs(date).format('YYYY-MM-DD'));
          }}
        />
      )}
    </>
  );
}
