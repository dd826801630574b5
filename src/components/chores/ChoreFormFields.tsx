import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { type ChoreRepeat, choreRepeatSchema } from '../../../domain/chores/chore';
import { REPEAT_LABELS } from '../../../domain/chores/choreText';
import { useToday } from '../../hooks/useClock';
import { AmountField } from '../form/AmountField';
import { ChoiceField, MultiChoiceField } from '../form/ChoiceFields';
import { DayField } from '../form/DayField';
import { TextField } from '../form/TextField';
import { WEEKDAY_OPTIONS } from '../form/weekdayOptions';
import type { ChoreFormValues } from './choreForm';

const REPEAT_OPTIONS = choreRepeatSchema.options.map((value) => ({
  value,
  label: REPEAT_LABELS[value],
}));

const REPEAT_HINTS: Record<ChoreRepeat, string> = {
  none: 'Can be done any day until it is due.',
  daily: 'Comes back every day, and pays each time.',
  weekly: 'Can be done in the 7 days up to each due date.',
  weekdays: 'Comes back on the days you pick, and pays each time.',
};

/** The fields that creating and editing share. Render it inside a `FormProvider`. */
export function ChoreFormFields(): ReactElement {
  const { control } = useFormContext<ChoreFormValues>();
  const repeat = useWatch({ control, name: 'repeat' });
  const today = useToday();
  return (
    <>
      <TextField control={control} name="title" label="Title" placeholder="What needs doing?" />
      <AmountField control={control} name="rewardCents" label="Reward" />
      <DayField
        control={control}
        name="dueDate"
        label={repeat === 'weekdays' ? 'Start date' : 'Due date'}
        minDay={today}
      />
      <ChoiceField
        control={control}
        name="repeat"
        label="Repeat"
        options={REPEAT_OPTIONS}
        hint={REPEAT_HINTS[repeat]}
      />
      {repeat === 'weekdays' && (
        <MultiChoiceField
          control={control}
          name="weekdays"
          label="Which days"
          options={WEEKDAY_OPTIONS}
        />
      )}
    </>
  );
}
