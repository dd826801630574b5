import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import type { AutoTopUp } from '../../../domain/bank/autoTopUp';
import type { BankAccount } from '../../../domain/bank/bankAccount';
import { commandContracts } from '../../../domain/commands';
import { createTypedAmountSchema, formatAmountInput } from '../../../domain/input/amount';
import { type CommandForm, useCommandForm } from '../useCommandForm';

const DEFAULT_MONTHLY_CAP_CENTS = 20_000;
const DEFAULT_LOW_BALANCE_RULE = { thresholdCents: 2000, amountCents: 5000 };

const { shape } = commandContracts.setAutoTopUp.input;
const ruleShape = shape.lowBalanceRule.unwrap().shape;

const sharedFieldsSchema = z.object({
  bankAccountId: shape.bankAccountId,
  monthlyCapCents: createTypedAmountSchema(shape.monthlyCapCents),
});

// The rule's fields are hidden while it is off, so their text is then not validated.
const formSchema = z.discriminatedUnion('hasLowBalanceRule', [
  sharedFieldsSchema.extend({
    hasLowBalanceRule: z.literal(true),
    lowBalanceRule: z.object({
      thresholdCents: createTypedAmountSchema(ruleShape.thresholdCents),
      amountCents: createTypedAmountSchema(ruleShape.amountCents),
    }),
  }),
  sharedFieldsSchema.extend({
    hasLowBalanceRule: z.literal(false),
    lowBalanceRule: z
      .object({ thresholdCents: z.string(), amountCents: z.string() })
      .transform(() => null),
  }),
]);

interface AutoTopUpForm {
  form: CommandForm<z.input<typeof formSchema>, z.output<typeof formSchema>>;
  hasLowBalanceRule: boolean;
}

/** Selects the first of `usableAccounts` when the saved account is not among them. */
export function useAutoTopUpForm(
  autoTopUp: AutoTopUp | null,
  usableAccounts: readonly BankAccount[],
  onSuccess: () => void,
): AutoTopUpForm {
  const savedAccount = usableAccounts.find(({ id }) => id === autoTopUp?.bankAccountId);
  const rule = autoTopUp?.lowBalanceRule ?? DEFAULT_LOW_BALANCE_RULE;
  const form = useCommandForm('setAutoTopUp', {
    schema: formSchema,
    defaultValues: {
      bankAccountId: (savedAccount ?? usableAccounts[0])?.id,
      monthlyCapCents: formatAmountInput(autoTopUp?.monthlyCapCents ?? DEFAULT_MONTHLY_CAP_CENTS),
      hasLowBalanceRule: Boolean(autoTopUp?.lowBalanceRule),
      lowBalanceRule: {
        thresholdCents: formatAmountInput(rule.thresholdCents),
        amountCents: formatAmountInput(rule.amountCents),
      },
    },
    getSuccessMessage: () => 'Automatic top-up is on',
    onSuccess,
  });
  const hasLowBalanceRule = useWatch({ control: form.control, name: 'hasLowBalanceRule' });
  return { form, hasLowBalanceRule };
}
