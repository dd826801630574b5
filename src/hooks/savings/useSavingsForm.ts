import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { commandContracts } from '../../../domain/commands';
import type { Kid } from '../../../domain/family/kid';
import { createNullableTypedAmountSchema, formatAmountInput } from '../../../domain/input/amount';
import { matchCapSchema } from '../../../domain/savings/commands';
import type { SavingsTerms } from '../../../domain/savings/plan';
import { type CommandForm, useCommandForm } from '../useCommandForm';

const savingsFormSchema = commandContracts.setSavings.input.extend({
  matchCapCents: createNullableTypedAmountSchema(matchCapSchema),
});

interface SavingsForm {
  form: CommandForm<z.input<typeof savingsFormSchema>, z.output<typeof savingsFormSchema>>;
  /** The terms as edited so far. An invalid cap counts as no cap. */
  draft: SavingsTerms;
}

export function useSavingsForm({ id, savings }: Kid, onSuccess: () => void): SavingsForm {
  const form = useCommandForm('setSavings', {
    schema: savingsFormSchema,
    defaultValues: {
      kidId: id,
      interestPercent: savings.interestPercent,
      matchPercent: savings.matchPercent,
      matchCapCents: formatAmountInput(savings.matchCapCents),
      roundUps: savings.roundUps,
    },
    getSuccessMessage: () => 'Savings boosts saved',
    onSuccess,
  });
  const [interestPercent, matchPercent, matchCapText, roundUps] = useWatch({
    control: form.control,
    name: ['interestPercent', 'matchPercent', 'matchCapCents', 'roundUps'],
  });
  const matchCapCents = savingsFormSchema.shape.matchCapCents.safeParse(matchCapText).data ?? null;
  return { form, draft: { interestPercent, matchPercent, matchCapCents, roundUps } };
}
