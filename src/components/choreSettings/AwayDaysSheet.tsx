import { type ReactElement, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { addDays } from '../../../domain/calendar/days';
import { awayRepeatSchema, MAX_BACKDATED_DAYS } from '../../../domain/chores/awayPeriods';
import { AWAY_REPEAT_LABELS } from '../../../domain/chores/settingsText';
import { commandContracts } from '../../../domain/commands';
import type { Kid } from '../../../domain/family/kid';
import { useToday } from '../../hooks/useClock';
import { useCommandForm } from '../../hooks/useCommandForm';
import { ChoiceField, MultiChoiceField } from '../form/ChoiceFields';
import { DayField } from '../form/DayField';
import { SubmitButton } from '../form/SubmitButton';
import { createKidOptions } from '../KidPicker';
import { Sheet } from '../Sheet';

const REPEAT_OPTIONS = awayRepeatSchema.options.map((value) => ({
  value,
  label: AWAY_REPEAT_LABELS[value],
}));

interface AwayDaysSheetProps {
  initialKidId: string;
  kids: readonly Kid[];
  onClose: () => void;
}

export function AwayDaysSheet({ initialKidId, kids, onClose }: AwayDaysSheetProps): ReactElement {
  const today = useToday();
  const form = useCommandForm('addAwayPeriod', {
    schema: commandContracts.addAwayPeriod.input,
    defaultValues: { kidIds: [initialKidId], firstDay: today, lastDay: today, repeat: 'none' },
    getSuccessMessage: () => 'Away days added',
    onSuccess: onClose,
  });
  const { control, getValues, setValue } = form;
  const firstDay = useWatch({ control, name: 'firstDay' });

  useEffect(() => {
    if (getValues('lastDay') < firstDay) setValue('lastDay', firstDay);
  }, [firstDay, getValues, setValue]);

  return (
    <Sheet title="Add away days" isDirty={form.isDirty} onClose={onClose}>
      {kids.length > 1 && (
        <MultiChoiceField
          control={control}
          name="kidIds"
          label="Who is away"
          options={createKidOptions(kids)}
        />
      )}
      <DayField
        control={control}
        name="firstDay"
        label="First day away"
        hint="Already back? Past days work too."
        minDay={addDays(today, -MAX_BACKDATED_DAYS)}
      />
      <DayField control={control} name="lastDay" label="Last day away" minDay={firstDay} />
      <ChoiceField
        control={control}
        name="repeat"
        label="Repeat"
        options={REPEAT_OPTIONS}
        hint="Chores pause on these days. The allowance keeps coming."
      />
      <SubmitButton form={form} label="Save away days" />
    </Sheet>
  );
}
