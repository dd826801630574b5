import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { Allowance } from '../../../domain/allowance/allowance';
import { getPaydayId, paydaysCollection } from '../../../domain/allowance/payday';
import { addDays, type Day, getWeekday } from '../../../domain/calendar/days';
import { commandContracts } from '../../../domain/commands';
import { createTypedAmountSchema, formatAmountInput } from '../../../domain/input/amount';
import { useToday } from '../useClock';
import { type CommandForm, useCommandForm } from '../useCommandForm';
import { useDocument } from '../useDocument';

const { shape } = commandContracts.setAllowance.input;

// `dayOfPeriod` has a field for each of its meanings, so a change of frequency keeps both valid.
const allowanceFormSchema = z
  .object({
    ...shape,
    amountCents: createTypedAmountSchema(shape.amountCents),
    weekday: shape.dayOfPeriod,
    dayOfMonth: shape.dayOfPeriod,
  })
  .omit({ dayOfPeriod: true })
  .transform(({ weekday, dayOfMonth, ...values }) => ({
    ...values,
    dayOfPeriod: values.frequency === 'monthly' ? dayOfMonth : weekday,
  }));

type AllowanceTerms = z.output<typeof allowanceFormSchema>;

interface AllowanceForm {
  form: CommandForm<z.input<typeof allowanceFormSchema>, AllowanceTerms>;
  isMonthly: boolean;
  /** What submitting would save. Undefined while any field is invalid. */
  draft: AllowanceTerms | undefined;
  /** The first day on which `draft` can pay. */
  earliestDay: Day;
}

export function useAllowanceForm(
  kidId: string,
  allowance: Allowance | null,
  onSuccess: () => void,
): AllowanceForm {
  const today = useToday();
  const { data: todaysPayday } = useDocument(paydaysCollection, getPaydayId(kidId, today));
  const form = useCommandForm('setAllowance', {
    schema: allowanceFormSchema,
    defaultValues: {
      kidId,
      amountCents: formatAmountInput(allowance?.amountCents ?? null),
      frequency: allowance?.frequency ?? 'weekly',
      weekday:
        allowance && allowance.frequency !== 'monthly' ? allowance.dayOfPeriod : getWeekday(today),
      dayOfMonth: allowance?.frequency === 'monthly' ? allowance.dayOfPeriod : 1,
      startDate: allowance?.startDate ?? today,
      vaultPercent: allowance?.vaultPercent ?? 0,
      enabled: allowance?.enabled ?? true,
    },
    getSuccessMessage: () => 'Allowance saved',
    onSuccess,
  });
  const values = useWatch({ control: form.control });

  return {
    form,
    isMonthly: values.frequency === 'monthly',
    draft: allowanceFormSchema.safeParse(values).data,
    earliestDay: todaysPayday ? addDays(today, 1) : today,
  };
}
