import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatMonth } from '../../../domain/calendar/dayLabels';
import { addMonths, type Month } from '../../../domain/calendar/days';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface MonthStepperProps {
  month: Month;
  minMonth: Month;
  maxMonth: Month;
  onChange: (month: Month) => void;
}

export function MonthStepper({
  month,
  minMonth,
  maxMonth,
  onChange,
}: MonthStepperProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon="arrow-back"
        label="Previous month"
        disabledReason={month <= minMonth ? 'This is your first month' : null}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <AppText variant="heading" aria-live="polite" className="flex-1 text-center">
        {formatMonth(month)}
      </AppText>
      <IconButton
        icon="arrow-forward"
        label="Next month"
        disabledReason={month >= maxMonth ? 'This is the current month' : null}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}
