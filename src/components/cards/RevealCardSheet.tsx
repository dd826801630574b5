import type { ReactElement } from 'react';
import { requiresParentPin } from '../../../domain/cards/reveal';
import { commandContracts } from '../../../domain/commands';
import type { Kid } from '../../../domain/family/kid';
import { useSession } from '../../context/SessionContext';
import { type CardCredentials, REVEAL_SECONDS } from '../../hooks/cards/useCardReveal';
import { useToday } from '../../hooks/useClock';
import { useCommandForm } from '../../hooks/useCommandForm';
import { AppText } from '../AppText';
import { CodeField } from '../form/CodeField';
import { SubmitButton } from '../form/SubmitButton';
import { Sheet } from '../Sheet';

interface RevealCardSheetProps {
  cardId: string;
  kid: Kid;
  onReveal: (credentials: CardCredentials) => void;
  onClose: () => void;
}

export function RevealCardSheet({
  cardId,
  kid,
  onReveal,
  onClose,
}: RevealCardSheetProps): ReactElement {
  const { role } = useSession();
  const today = useToday();
  const needsParentPin = requiresParentPin(role, kid, today);
  const form = useCommandForm('revealCard', {
    schema: commandContracts.revealCard.input,
    defaultValues: { cardId, pin: '' },
    onSuccess: (credentials) => {
      onReveal(credentials);
      onClose();
    },
    onError: ({ field }): void => {
      if (field === 'pin') form.setValue('pin', '');
    },
  });
  return (
    <Sheet title="Show card number" onClose={onClose}>
      <AppText tone="muted">
        {needsParentPin ? 'Ask a parent to type their PIN. ' : ''}The number shows for{' '}
        {REVEAL_SECONDS} seconds. Keep it secret.
      </AppText>
      <CodeField
        control={form.control}
        name="pin"
        kind="pin"
        label={needsParentPin ? "Parent's PIN" : 'Your PIN'}
        onFilled={form.submit}
      />
      <SubmitButton form={form} label="Show number" />
    </Sheet>
  );
}
