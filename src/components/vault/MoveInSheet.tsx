import type { ReactElement } from 'react';
import { formatCents } from '../../../domain/money/cents';
import { useCommandForm } from '../../hooks/useCommandForm';
import { AmountSubmitButton } from '../form/AmountSubmitButton';
import { LargeAmountField } from '../form/LargeAmountField';
import type { KidSheetProps } from '../KidSheetProps';
import { Sheet } from '../Sheet';
import { listMovePresets, moveFormSchema } from './moveForm';
import { ParentMoveNotice } from './ParentMoveNotice';

export function MoveInSheet({ kid, onClose }: KidSheetProps): ReactElement {
  const form = useCommandForm('moveVault', {
    schema: moveFormSchema,
    defaultValues: { kidId: kid.id, direction: 'in', amountCents: '' },
    getSuccessMessage: ({ amountCents }) => `Moved ${formatCents(amountCents)} into the vault`,
    onSuccess: onClose,
  });
  return (
    <Sheet title="Move into the vault" isDirty={form.isDirty} onClose={onClose}>
      <LargeAmountField
        control={form.control}
        name="amountCents"
        label="Amount"
        hint={`From ${formatCents(kid.spendCents)} of spending money`}
        presets={listMovePresets(kid.spendCents)}
      />
      <ParentMoveNotice kidName={kid.firstName} />
      <AmountSubmitButton form={form} name="amountCents" verb="Move in" />
    </Sheet>
  );
}
