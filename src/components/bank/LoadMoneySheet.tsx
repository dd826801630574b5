import type { ReactElement } from 'react';
import { suggestLoadCents } from '../../../domain/bank/loadAmount';
import { MAX_LOAD_CENTS, MIN_LOAD_CENTS } from '../../../domain/bank/transfer';
import { commandContracts } from '../../../domain/commands';
import { createTypedAmountSchema, formatAmountInput } from '../../../domain/input/amount';
import { type Cents, formatCents, formatCompactCents } from '../../../domain/money/cents';
import { useUsableAccounts } from '../../hooks/bank/useUsableAccounts';
import { useCommandForm } from '../../hooks/useCommandForm';
import { useFamily } from '../../hooks/useFamily';
import { AmountSubmitButton } from '../form/AmountSubmitButton';
import { LargeAmountField } from '../form/LargeAmountField';
import { Sheet } from '../Sheet';
import { BankAccountField } from './BankAccountField';
import { BankAccountGuard } from './BankAccountGuard';
import { SettlementNote } from './SettlementNote';
import { ShortfallNotice } from './ShortfallNotice';

const PRESET_CENTS = [2000, 5000, 10_000, 20_000];
const RANGE_HINT = `${formatCompactCents(MIN_LOAD_CENTS)} to ${formatCompactCents(MAX_LOAD_CENTS)}`;

const { input } = commandContracts.createLoad;
const schema = input.extend({ amountCents: createTypedAmountSchema(input.shape.amountCents) });

interface LoadMoneySheetProps {
  /** Defaults to `shortfallCents`, and then to the family's usual amount. */
  initialCents?: Cents;
  /** The `shortfallCents` of a command's error. The sheet explains it above the form. */
  shortfallCents?: Cents;
  onSuccess?: () => void;
  onClose: () => void;
}

export function LoadMoneySheet({
  shortfallCents,
  initialCents = shortfallCents,
  onSuccess,
  onClose,
}: LoadMoneySheetProps): ReactElement {
  const usualLoadCents = useFamily().data?.usualLoadCents ?? null;
  const { accountsQuery, bankAccountIdSchema } = useUsableAccounts();
  const form = useCommandForm('createLoad', {
    schema: schema.extend({ bankAccountId: bankAccountIdSchema }),
    defaultValues: {
      bankAccountId: undefined,
      amountCents: formatAmountInput(suggestLoadCents(usualLoadCents, initialCents)),
      isOneOff: initialCents !== undefined,
    },
    getSuccessMessage: ({ amountCents }) => `${formatCents(amountCents)} is on its way`,
    onSuccess: () => {
      onSuccess?.();
      onClose();
    },
  });
  const { control } = form;

  return (
    <Sheet title="Load money" isDirty={form.isDirty} onClose={onClose}>
      {shortfallCents !== undefined && <ShortfallNotice shortfallCents={shortfallCents} />}
      <BankAccountGuard query={accountsQuery}>
        {(accounts) => (
          <>
            <LargeAmountField
              control={control}
              name="amountCents"
              label="Amount"
              hint={RANGE_HINT}
              presets={PRESET_CENTS}
            />
            <BankAccountField
              control={control}
              name="bankAccountId"
              label="From"
              accounts={accounts}
            />
            <SettlementNote prefix="Available" />
            <AmountSubmitButton form={form} name="amountCents" verb="Load" />
          </>
        )}
      </BankAccountGuard>
    </Sheet>
  );
}
