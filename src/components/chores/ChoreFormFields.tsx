import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { WEEKDAY_NAMES } from '../../../domain/calendar/dayLabels';
import { type ChoreRepeat, choreRepeatSchema } from '../../../domain/chores/chore';
import { REPEAT_LABELS } from '../../../domain/chores/choreText';
import { type ChoreFields, choreFieldsSchema } from '../../../domain/chores/commands';
import { createTypedAmountSchema, formatAmountInput } from '../../../domain/input/amount';
import { useToday } from '../../hooks/useClock';
import { AmountField } from '../form/AmountField';
import { ChoiceField, MultiChoiceField } from '../form/ChoiceFields';
import { DayField } from '../form/DayField';
import { TextField } from '../form/TextField';

export const choreFormSchema = choreFieldsSchema.extend({
  rewardCents: createTypedAmountSchema(choreFieldsSchema.shape.rewardCents),
});
type ChoreFormValues = z.input<typeof choreFormSchema>;

export function convertToFormValues({
  title,
  rewardCents,
  dueDate,
  repeat,
  weekdays = [],
}: ChoreFields): ChoreFormValues {
  return { title, rewardCents: formatAmountInput(rewardCents), dueDate, repeat, weekdays };
}

const REPEAT_OPTIONS = choreRepeatSchema.options.map((value) => ({
  value,
  label: REPEAT_LABELS[value],
}));

const WEEKDAY_OPTIONS = WEEKDAY_NAMES.map((name, index) => ({
  value: index + 1,
  label: name.slice(0, 3),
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
