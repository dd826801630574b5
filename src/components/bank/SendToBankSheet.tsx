import type { ReactElement } from 'react';
import { commandContracts } from '../../../domain/commands';
import { doesWithdrawalPauseTopUp } from '../../../domain/forecast/topUp';
import { createTypedAmountSchema, formatAmountInput } from '../../../domain/input/amount';
import { type Cents, formatCents } from '../../../domain/money/cents';
import type { Confirmation } from '../../context/ConfirmContext';
import { useUsableAccounts } from '../../hooks/bank/useUsableAccounts';
import { useToday } from '../../hooks/useClock';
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

const PAUSE_CONFIRMATION: Confirmation = {
  title: 'Pause automatic top-up?',
  message:
    'It would pull this money back from your bank, so sending pauses it. You can resume it in Settings.',
  confirmLabel: 'Send and pause',
};

interface SendToBankSheetProps {
  initialCents?: Cents;
  onClose: () => void;
}

export function SendToBankSheet({ initialCents, onClose }: SendToBankSheetProps): ReactElement {
  const today = useToday();
  const family = useFamily().data;
  const balanceCents = family?.familyBalanceCents ?? 0;
  const hasFunds = balanceCents > 0;
  const { accountsQuery, bankAccountIdSchema } = useUsableAccounts();
  const form = useCommandForm('withdraw', {
    schema: schema.extend({ bankAccountId: bankAccountIdSchema }),
    defaultValues: {
      bankAccountId: undefined,
      amountCents: formatAmountInput(initialCents ?? null),
      pin: '',
    },
    getConfirmation: ({ amountCents }) =>
      family && doesWithdrawalPauseTopUp(family, amountCents, today) ? PAUSE_CONFIRMATION : null,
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
