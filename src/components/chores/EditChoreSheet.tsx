import type { ReactElement, ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import type { ChoreFields } from '../../../domain/chores/commands';
import { commandContracts } from '../../../domain/commands';
import { useCommandForm } from '../../hooks/useCommandForm';
import { SubmitButton } from '../form/SubmitButton';
import { Sheet } from '../Sheet';
import { choreFormSchema, convertToFormValues } from './choreForm';
import { ChoreFormFields } from './ChoreFormFields';

const schema = commandContracts.updateChore.input.extend(choreFormSchema.shape);

interface EditChoreSheetProps {
  seriesId: string;
  initialFields: ChoreFields;
  onClose: () => void;
  onSaved?: (savedFields: ChoreFields) => void;
  /** Further buttons, below the submit button. */
  children?: ReactNode;
}

export function EditChoreSheet({
  seriesId,
  initialFields,
  onClose,
  onSaved,
  children,
}: EditChoreSheetProps): ReactElement {
  const form = useCommandForm('updateChore', {
    schema,
    defaultValues: { seriesId, ...convertToFormValues(initialFields) },
    getSuccessMessage: ({ title }) => `Saved “${title}”`,
    onSuccess: (_result, savedFields) => {
      onClose();
      onSaved?.(savedFields);
    },
  });
  return (
    <Sheet title="Edit chore" isDirty={form.isDirty} onClose={onClose}>
      <FormProvider {...form}>
        <ChoreFormFields />
      </FormProvider>
      <SubmitButton form={form} label="Save changes" />
      {children}
    </Sheet>
  );
}
