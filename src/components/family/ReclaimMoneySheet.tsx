import type { ReactElement } from 'react';
import { commandContracts } from '../../../domain/commands';
import { createTypedAmountSchema } from '../../../domain/input/amount';
import { formatCents } from '../../../domain/money/cents';
import { useCommandForm } from '../../hooks/useCommandForm';
import { AmountSubmitButton } from '../form/AmountSubmitButton';
import { LargeAmountField } from '../form/LargeAmountField';
import type { KidSheetProps } from '../KidSheetProps';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';

const { input } = commandContracts.reclaimFromKid;
const schema = input.extend({ amountCents: createTypedAmountSchema(input.shape.amountCents) });

export function ReclaimMoneySheet({ kid, onClose }: KidSheetProps): ReactElement {
  const { firstName, spendCents } = kid;
  const hasFunds = spendCents > 0;
  const form = useCommandForm('reclaimFromKid', {
    schema,
    defaultValues: { kidId: kid.id, amountCents: '' },
    getSuccessMessage: ({ amountCents }) =>
      `${formatCents(amountCents)} is back in the family balance`,
    onSuccess: onClose,
  });

  return (
    <Sheet title={`Take back from ${firstName}`} isDirty={form.isDirty} onClose={onClose}>
      <LargeAmountField
        control={form.control}
        name="amountCents"
        label="Amount"
        hint={`${firstName} has ${formatCents(spendCents)} to spend`}
        presets={hasFunds ? [{ value: spendCents, label: 'All of it' }] : []}
      />
      <Notice
        message={`It goes to the family balance, and we tell ${firstName}. The vault isn't touched.`}
      />
      <AmountSubmitButton
        form={form}
        name="amountCents"
        verb="Take back"
        disabledReason={hasFunds ? null : 'There is nothing to take back'}
      />
    </Sheet>
  );
}
