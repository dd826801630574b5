import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { type ChoreRepeat, choreRepeatSchema } from '../../../domain/chores/chore';
import { REPEAT_LABELS } from '../../../domain/chores/choreText';
import { type ChoreFields, choreFieldsSchema } from '../../../domain/chores/commands';
import { createTypedAmountSchema, formatAmountInput } from '../../../domain/input/amount';
import { useToday } from '../../hooks/useClock';
import { AmountField } from '../form/AmountField';
import { ChoiceField } from '../form/ChoiceFields';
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
}: ChoreFields): ChoreFormValues {
  return { title, rewardCents: formatAmountInput(rewardCents), dueDate, repeat };
}

const REPEAT_OPTIONS = choreRepeatSchema.options.map((value) => ({
  value,
  label: REPEAT_LABELS[value],
}));

const REPEAT_HINTS: Record<ChoreRepeat, string> = {
  none: 'Can be done any day until it is due.',
  daily: 'Comes back every day, and pays each time.',
  weekly: 'Can be done in the 7 days up to each due date.',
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
      <DayField control={control} name="dueDate" label="Due date" minDay={today} />
      <ChoiceField
        control={control}
        name="repeat"
        label="Repeat"
        options={REPEAT_OPTIONS}
        hint={REPEAT_HINTS[repeat]}
      />
    </>
  );
}
