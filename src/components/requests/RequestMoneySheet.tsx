import type { ReactElement } from 'react';
import { commandContracts } from '../../../domain/commands';
import { createTypedAmountSchema, formatAmountInput } from '../../../domain/input/amount';
import type { Cents } from '../../../domain/money/cents';
import { useCommandForm } from '../../hooks/useCommandForm';
import { AmountSubmitButton } from '../form/AmountSubmitButton';
import { LargeAmountField } from '../form/LargeAmountField';
import { TextField } from '../form/TextField';
import { Sheet } from '../Sheet';

const PRESET_CENTS = [200, 500, 1000, 2000];

const { input } = commandContracts.requestMoney;
const schema = input.extend({ amountCents: createTypedAmountSchema(input.shape.amountCents) });

interface RequestMoneySheetProps {
  kidId: string;
  initialCents?: Cents;
  /** The declined purchase that the money is for. */
  purchase?: { purchaseId?: string; merchant?: string };
  onClose: () => void;
}

export function RequestMoneySheet({
  kidId,
  initialCents,
  purchase,
  onClose,
}: RequestMoneySheetProps): ReactElement {
  const form = useCommandForm('requestMoney', {
    schema,
    defaultValues: {
      kidId,
      amountCents: formatAmountInput(initialCents ?? null),
      note: purchase?.merchant ? `For ${purchase.merchant}` : '',
      purchaseId: purchase?.purchaseId,
    },
    getSuccessMessage: () => "Sent. We'll tell you the answer",
    onSuccess: onClose,
  });
  return (
    <Sheet title="Ask for money" isDirty={form.isDirty} onClose={onClose}>
      <LargeAmountField
        control={form.control}
        name="amountCents"
        label="Amount"
        presets={PRESET_CENTS}
      />
      <TextField control={form.control} name="note" label="What is it for? (optional)" />
      <AmountSubmitButton form={form} name="amountCents" verb="Ask for" emptyLabel="Ask a parent" />
    </Sheet>
  );
}
