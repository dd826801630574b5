import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { commandContracts } from '../../../domain/commands';
import { createTypedAmountSchema, formatAmountInput } from '../../../domain/input/amount';
import type { Goal } from '../../../domain/vault/goal';
import { useSession } from '../../context/SessionContext';
import { useCommandForm } from '../../hooks/useCommandForm';
import { AmountField } from '../form/AmountField';
import { ToggleField } from '../form/BooleanFields';
import { PercentField } from '../form/PercentField';
import { SubmitButton } from '../form/SubmitButton';
import { TextField } from '../form/TextField';
import { Sheet } from '../Sheet';
import { GoalIconField } from './GoalIconField';

const { input } = commandContracts.saveGoal;
const goalFormSchema = input.extend({
  targetCents: createTypedAmountSchema(input.shape.targetCents),
});

interface GoalSheetProps {
  kidId: string;
  /** The goal to edit. Omit it to create one. */
  goal?: Goal;
  onClose: () => void;
}

export function GoalSheet({ kidId, goal, onClose }: GoalSheetProps): ReactElement {
  const isParent = useSession().role === 'parent';
  const form = useCommandForm('saveGoal', {
    schema: goalFormSchema,
    defaultValues: {
      kidId,
      goalId: goal?.id,
      name: goal?.name ?? '',
      targetCents: formatAmountInput(goal?.targetCents ?? null),
      icon: goal?.icon ?? 'star',
      isGift: goal?.isGift ?? false,
      allowancePercent: goal?.allowancePercent ?? 0,
    },
    getSuccessMessage: () => (goal ? 'Goal saved' : 'Goal added'),
    onSuccess: onClose,
  });
  const isGift = useWatch({ control: form.control, name: 'isGift' });
  return (
    <Sheet title={goal ? 'Edit goal' : 'New goal'} isDirty={form.isDirty} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label={isGift ? 'Who is it for?' : 'What is it?'}
      />
      <AmountField
        control={form.control}
        name="targetCents"
        label={isGift ? 'How much to give?' : 'How much does it cost?'}
      />
      <GoalIconField control={form.control} name="icon" label="Pick a picture" />
      {isParent && (
        <ToggleField
          control={form.control}
          name="isGift"
          icon="favorite"
          tone="saving"
          label="A gift to a cause"
          hint="When it is full, a parent passes the money on."
        />
      )}
      {isGift && (
        <PercentField
          control={form.control}
          name="allowancePercent"
          label="Share of each allowance"
          hint="Set aside for this gift on every payday."
        />
      )}
      <SubmitButton form={form} label={goal ? 'Save goal' : 'Add goal'} />
    </Sheet>
  );
}
