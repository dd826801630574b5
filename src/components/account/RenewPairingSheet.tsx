import { type ReactElement, useState } from 'react';
import { renewPairingFormSchema } from '../../../domain/auth/formSchemas';
import { useCommandForm } from '../../hooks/useCommandForm';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { SubmitButton } from '../form/SubmitButton';
import type { KidSheetProps } from '../KidSheetProps';
import { Sheet } from '../Sheet';
import { NewPinFields } from './NewPinFields';
import { PairingCodePanel } from './PairingCodePanel';

/** Sets a new PIN for `kid`, then shows the new pairing code. */
export function RenewPairingSheet({ kid, onClose }: KidSheetProps): ReactElement {
  const [pairingCode, setPairingCode] = useState<string | null>(null);
  const form = useCommandForm('renewPairingCode', {
    schema: renewPairingFormSchema,
    defaultValues: { kidId: kid.id, pin: '', pinConfirmation: '' },
    onSuccess: (result) => setPairingCode(result.pairingCode),
  });

  return (
    <Sheet title={`New code for ${kid.firstName}`} isDirty={form.isDirty} onClose={onClose}>
      {pairingCode ? (
        <>
          <PairingCodePanel pairingCode={pairingCode} kidName={kid.firstName} />
          <Button label="Done" onPress={onClose} />
        </>
      ) : (
        <>
          <AppText tone="muted">
            Let {kid.firstName} pick a 4-digit PIN. The old PIN and any earlier code stop working.
          </AppText>
          <NewPinFields form={form} name="pin" />
          <SubmitButton form={form} label="Get pairing code" />
        </>
      )}
    </Sheet>
  );
}
