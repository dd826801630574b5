import type { ReactElement } from 'react';
import { commandContracts } from '../../../domain/commands';
import { useCommandForm } from '../../hooks/useCommandForm';
import { CodeField } from '../form/CodeField';
import { SubmitButton } from '../form/SubmitButton';
import { Sheet } from '../Sheet';

interface ActivateCardSheetProps {
  cardId: string;
  onClose: () => void;
}

export function ActivateCardSheet({ cardId, onClose }: ActivateCardSheetProps): ReactElement {
  const form = useCommandForm('activateCard', {
    schema: commandContracts.activateCard.input,
    defaultValues: { cardId, last4: '' },
    getSuccessMessage: () => 'Card activated',
    onSuccess: onClose,
  });
  return (
    <Sheet title="Activate card" onClose={onClose}>
      <CodeField
        control={form.control}
        name="last4"
        kind="last4"
        label="Last 4 digits"
        hint="They're on the card that came in the mail."
        onFilled={form.submit}
      />
      <SubmitButton form={form} label="Activate" />
    </Sheet>
  );
}
