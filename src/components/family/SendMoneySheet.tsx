import { type ReactElement, useState } from 'react';
import { commandContracts } from '../../../domain/commands';
import { createTypedAmountSchema } from '../../../domain/input/amount';
import { type Cents, formatCents } from '../../../domain/money/cents';
import { useCommandForm } from '../../hooks/useCommandForm';
import { useFamily } from '../../hooks/useFamily';
import { LoadMoneyButton } from '../bank/LoadMoneyButton';
import { AmountSubmitButton } from '../form/AmountSubmitButton';
import { LargeAmountField } from '../form/LargeAmountField';
import type { KidSheetProps } from '../KidSheetProps';
import { Sheet } from '../Sheet';

const PRESET_CENTS = [200, 500, 1000, 2000];

const { input } = commandContracts.sendToKid;
const schema = input.extend({ amountCents: createTypedAmountSchema(input.shape.amountCents) });

export function SendMoneySheet({ kid, onClose }: KidSheetProps): ReactElement {
  const balanceCents = useFamily().data?.familyBalanceCents ?? 0;
  const [shortfallCents, setShortfallCents] = useState<Cents>();
  const form = useCommandForm('sendToKid', {
    schema,
    defaultValues: { kidId: kid.id, amountCents: '' },
    getSuccessMessage: ({ amountCents }) => `Sent ${formatCents(amountCents)} to ${kid.firstName}`,
    onSuccess: onClose,
    onError: (error) => setShortfallCents(error.shortfallCents),
  });

  return (
    <Sheet title={`Send to ${kid.firstName}`} isDirty={form.isDirty} onClose={onClose}>
      <LargeAmountField
        control={form.control}
        name="amountCents"
        label="Amount"
        hint={`From the family balance of ${formatCents(balanceCents)}`}
        presets={PRESET_CENTS}
      />
      <AmountSubmitButton form={form} name="amountCents" verb="Send" />
      {shortfallCents !== undefined && (
        <LoadMoneyButton
          label="Load the difference"
          variant="secondary"
          initialCents={shortfallCents}
          onSuccess={onClose}
        />
      )}
    </Sheet>
  );
}
