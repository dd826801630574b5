import type { ReactElement } from 'react';
import { commandContracts } from '../../../domain/commands';
import { useCommandForm } from '../../hooks/useCommandForm';
import { TimeZoneField } from '../account/TimeZoneField';
import { AppText } from '../AppText';
import { SubmitButton } from '../form/SubmitButton';
import { Sheet } from '../Sheet';

interface TimeZoneSheetProps {
  timeZone: string;
  onClose: () => void;
}

export function TimeZoneSheet({ timeZone, onClose }: TimeZoneSheetProps): ReactElement {
  const form = useCommandForm('setTimeZone', {
    schema: commandContracts.setTimeZone.input,
    defaultValues: { timeZone },
    getSuccessMessage: () => 'Time zone saved',
    onSuccess: onClose,
  });

  return (
    <Sheet title="Family time zone" isDirty={form.isDirty} onClose={onClose}>
      <AppText tone="muted">
        Paydays, chores and daily limits follow it, even when you travel. Changing it never repeats
        or skips a payday.
      </AppText>
      <TimeZoneField control={form.control} name="timeZone" />
      <SubmitButton form={form} label="Save" />
    </Sheet>
  );
}
