import type { ReactElement } from 'react';
import { describeRequirement } from '../../../domain/chores/allowanceCondition';
import { commandContracts } from '../../../domain/commands';
import { useCommandForm } from '../../hooks/useCommandForm';
import { RadioField } from '../form/ChoiceFields';
import { SubmitButton } from '../form/SubmitButton';
import type { KidSheetProps } from '../KidSheetProps';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';

const OPTIONS = [
  { value: null, label: 'No matter what' },
  ...[50, 75, 100].map((value) => ({ value, label: `For ${describeRequirement(value)}` })),
];

export function AllowanceConditionSheet({ kid, onClose }: KidSheetProps): ReactElement {
  const form = useCommandForm('setAllowanceCondition', {
    schema: commandContracts.setAllowanceCondition.input,
    defaultValues: {
      kidId: kid.id,
      requiredPercent: kid.choreSettings.allowanceCondition?.requiredPercent ?? null,
    },
    getSuccessMessage: () => `Saved for ${kid.firstName}`,
    onSuccess: onClose,
  });
  return (
    <Sheet title="Tie payday to chores" isDirty={form.isDirty} onClose={onClose}>
      <RadioField
        control={form.control}
        name="requiredPercent"
        label={`Pay ${kid.firstName}'s allowance`}
        options={OPTIONS}
      />
      <Notice message="A new or stricter rule counts from today. Chores waiting for you count as done, and away days don't count. You can always pay anyway." />
      <SubmitButton form={form} label="Save" />
    </Sheet>
  );
}
