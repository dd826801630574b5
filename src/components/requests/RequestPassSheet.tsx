import type { ReactElement } from 'react';
import type { PurchaseInput } from '../../../domain/cards/commands';
import { PASS_LIFETIME_HOURS } from '../../../domain/cards/pass';
import { commandContracts } from '../../../domain/commands';
import { createTypedAmountSchema, formatAmountInput } from '../../../domain/input/amount';
import { useCommandForm } from '../../hooks/useCommandForm';
import { AppText } from '../AppText';
import { LargeAmountField } from '../form/LargeAmountField';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { Sheet } from '../Sheet';

const { input } = commandContracts.requestPass;
const schema = input.extend({ amountCents: createTypedAmountSchema(input.shape.amountCents) });

interface RequestPassSheetProps {
  purchase: PurchaseInput & { purchaseId?: string };
  onClose: () => void;
}

export function RequestPassSheet({ purchase, onClose }: RequestPassSheetProps): ReactElement {
  const form = useCommandForm('requestPass', {
    schema,
    defaultValues: { ...purchase, amountCents: formatAmountInput(purchase.amountCents), note: '' },
    getSuccessMessage: () => "Sent. We'll tell you the answer",
    onSuccess: onClose,
  });
  return (
    <Sheet title="Ask for a pass" isDirty={form.isDirty} onClose={onClose}>
      <AppText tone="muted">
        A pass lets this one purchase through, with your own money. It lasts {PASS_LIFETIME_HOURS}{' '}
        hours.
      </AppText>
      <LargeAmountField
        control={form.control}
        name="amountCents"
        label="Highest price"
        hint="The most it can cost, with tax"
      />
      <TextField control={form.control} name="note" label="What is it for? (optional)" />
      <SubmitButton form={form} label="Ask a parent" />
    </Sheet>
  );
}
