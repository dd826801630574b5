import type { z } from 'zod';
import { type ChoreFields, choreFieldsSchema } from '../../../domain/chores/commands';
import { createTypedAmountSchema, formatAmountInput } from '../../../domain/input/amount';

export const choreFormSchema = choreFieldsSchema.extend({
  rewardCents: createTypedAmountSchema(choreFieldsSchema.shape.rewardCents),
});
export type ChoreFormValues = z.input<typeof choreFormSchema>;

export function convertToFormValues({
  title,
  rewardCents,
  dueDate,
  repeat,
  weekdays = [],
}: ChoreFields): ChoreFormValues {
  return { title, rewardCents: formatAmountInput(rewardCents), dueDate, repeat, weekdays };
}
