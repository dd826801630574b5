import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import type { ChoreFields } from '../../../domain/chores/commands';
import { listChoreSuggestions } from '../../../domain/chores/suggestions';
import { commandContracts } from '../../../domain/commands';
import { useToday } from '../../hooks/useClock';
import { useCommandForm } from '../../hooks/useCommandForm';
import { useKids } from '../../hooks/useFamily';
import { SubmitButton } from '../form/SubmitButton';
import { Sheet } from '../Sheet';
import { AssigneeField } from './AssigneeField';
import { choreFormSchema, convertToFormValues } from './choreForm';
import { ChoreFormFields } from './ChoreFormFields';
import { SuggestionChips } from './SuggestionChips';

const schema = commandContracts.assignChore.input.extend(choreFormSchema.shape);

function getSubmitLabel(kidIds: readonly string[] | null): string {
  if (kidIds === null) return 'Put it up for grabs';
  return kidIds.length > 1 ? `Assign to ${kidIds.length} kids` : 'Assign chore';
}

interface NewChoreSheetProps {
  initialKidId: string | null;
  initialFields?: ChoreFields;
  onClose: () => void;
}

export function NewChoreSheet({
  initialKidId,
  initialFields,
  onClose,
}: NewChoreSheetProps): ReactElement {
  const today = useToday();
  const kids = useKids().data ?? [];
  const form = useCommandForm('assignChore', {
    schema,
    defaultValues: {
      kidIds: initialKidId ? [initialKidId] : [],
      title: '',
      rewardCents: '',
      dueDate: today,
      repeat: 'none',
      ...(initialFields && convertToFormValues(initialFields)),
    },
    getSuccessMessage: (input) =>
      input.kidIds ? `Assigned “${input.title}”` : `“${input.title}” is up for grabs`,
    onSuccess: onClose,
  });
  const [kidIds, title] = useWatch({ control: form.control, name: ['kidIds', 'title'] });
  const selectedKids = kids.filter((kid) => kidIds?.includes(kid.id));
  const suggestions = listChoreSuggestions(selectedKids.length > 0 ? selectedKids : kids, today);

  function applySuggestion(fields: ChoreFields): void {
    form.reset({ kidIds, ...convertToFormValues(fields) }, { keepDefaultValues: true });
  }

  return (
    <Sheet title="New chore" isDirty={form.isDirty} onClose={onClose}>
      {kids.length > 1 && (
        <FormProvider {...form}>
          <AssigneeField kids={kids} />
        </FormProvider>
      )}
      {!initialFields && (
        <SuggestionChips
          suggestions={suggestions}
          selectedTitle={title}
          onSelect={applySuggestion}
        />
      )}
      <FormProvider {...form}>
        <ChoreFormFields />
      </FormProvider>
      <SubmitButton
        form={form}
        label={getSubmitLabel(kidIds)}
        disabledReason={kidIds?.length === 0 ? 'Pick who does it first' : undefined}
      />
    </Sheet>
  );
}
