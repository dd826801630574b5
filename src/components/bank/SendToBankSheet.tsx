import type { ReactElement } from 'react';
import { commandContracts } from '../../../domain/commands';
import { createTypedAmountSchema, formatAmountInput } from '../../../domain/input/amount';
import { type Cents, formatCents } from '../../../domain/money/cents';
import { useUsableAccounts } from '../../hooks/bank/useUsableAccounts';
import { useCommandForm } from '../../hooks/useCommandForm';
import { useFamily } from '../../hooks/useFamily';
import { AmountSubmitButton } from '../form/AmountSubmitButton';
import { CodeField } from '../form/CodeField';
import { LargeAmountField } from '../form/LargeAmountField';
import { Sheet } from '../Sheet';
import { BankAccountField } from './BankAccountField';
import { BankAccountGuard } from './BankAccountGuard';
import { SettlementNote } from './SettlementNote';

const { input } = commandContracts.withdraw;
const schema = input.extend({ amountCents: createTypedAmountSchema(input.shape.amountCents) });

interface SendToBankSheetProps {
  initialCents?: Cents;
  onClose: () => void;
}

export function SendToBankSheet({ initialCents, onClose }: SendToBankSheetProps): ReactElement {
  const balanceCents = useFamily().data?.familyBalanceCents ?? 0;
  const hasFunds = balanceCents > 0;
  const { accountsQuery, bankAccountIdSchema } = useUsableAccounts();
  const form = useCommandForm('withdraw', {
    schema: schema.extend({ bankAccountId: bankAccountIdSchema }),
    defaultValues: {
      bankAccountId: undefined,
      amountCents: formatAmountInput(initialCents ?? null),
      pin: '',
    },
    getSuccessMessage: ({ amountCents }) =>
      `${formatCents(amountCents)} is on its way to your bank`,
    onSuccess: onClose,
    onError: ({ field }): void => {
      if (field === 'pin') form.resetField('pin');
    },
  });
  const { control } = form;

  return (
    <Sheet title="Send to bank" isDirty={form.isDirty} onClose={onClose}>
      <BankAccountGuard query={accountsQuery}>
        {(accounts) => (
          <>
            <LargeAmountField
              control={control}
              name="amountCents"
              label="Amount"
              hint={`The family balance is ${formatCents(balanceCents)}`}
              presets={hasFunds ? [{ value: balanceCents, label: 'All of it' }] : []}
            />
            <BankAccountField
              control={control}
              name="bankAccountId"
              label="To"
              accounts={accounts}
            />
            <SettlementNote prefix="Arrives" />
            <CodeField control={control} name="pin" kind="pin" label="Your PIN" />
            <AmountSubmitButton
              form={form}
              name="amountCents"
              verb="Send"
              disabledReason={hasFunds ? null : 'There is no money in the family balance to send'}
            />
          </>
        )}
      </BankAccountGuard>
    </Sheet>
  );
}
