import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { Kid } from '../../../domain/family/kid';
import { formatAmountInput, parseAmount } from '../../../domain/input/amount';
import { idSchema } from '../../../domain/input/text';
import { type Cents, formatCents, formatCompactCents } from '../../../domain/money/cents';
import { getUnassignedCents, type Goal } from '../../../domain/vault/goal';
import { useCommandForm } from '../../hooks/useCommandForm';
import { AmountSubmitButton } from '../form/AmountSubmitButton';
import { RadioField } from '../form/ChoiceFields';
import { LargeAmountField } from '../form/LargeAmountField';
import { Sheet } from '../Sheet';
import { GOAL_ICONS } from './goalIcons';
import { listMovePresets, moveFormSchema } from './moveForm';
import { ParentMoveNotice } from './ParentMoveNotice';

// A form field cannot hold undefined, so null selects the unassigned money.
const moveOutFormSchema = moveFormSchema.extend({
  goalId: idSchema.nullable().transform((goalId) => goalId ?? undefined),
});

interface MoveOutSheetProps {
  kid: Kid;
  goals: readonly Goal[];
  initialCents?: Cents;
  initialGoalId?: string;
  onClose: () => void;
}

export function MoveOutSheet({
  kid,
  goals,
  initialCents,
  initialGoalId,
  onClose,
}: MoveOutSheetProps): ReactElement {
  const form = useCommandForm('moveVault', {
    schema: moveOutFormSchema,
    defaultValues: {
      kidId: kid.id,
      direction: 'out',
      amountCents: formatAmountInput(initialCents ?? null),
      goalId: initialGoalId ?? null,
    },
    getSuccessMessage: ({ amountCents }) => `${formatCents(amountCents)} is ready to spend`,
    onSuccess: onClose,
  });
  const [amountText, goalId] = useWatch({ control: form.control, name: ['amountCents', 'goalId'] });

  const amount = parseAmount(amountText);
  const unassignedCents = getUnassignedCents(kid.vaultCents, goals);
  const fundedGoals = goals.filter((goal) => goal.savedCents > 0);
  const selectedGoal = goals.find((goal) => goal.id === goalId);
  const exceedsUnassigned = unassignedCents === 0 || (amount.ok && amount.value > unassignedCents);
  const isSourceVisible = goalId !== null || (exceedsUnassigned && fundedGoals.length > 0);
  const sourceCents = selectedGoal?.savedCents ?? unassignedCents;
  const sourceOptions = [
    {
      value: null,
      label: 'Not in a goal',
      subtitle: formatCents(unassignedCents),
      icon: 'savings' as const,
    },
    ...fundedGoals.map((goal) => ({
      value: goal.id,
      label: goal.name,
      subtitle: `${formatCents(goal.savedCents)} saved`,
      icon: GOAL_ICONS[goal.icon].name,
    })),
  ];

  return (
    <Sheet title="Move out to spend" isDirty={form.isDirty} onClose={onClose}>
      <LargeAmountField
        control={form.control}
        name="amountCents"
        label="Amount"
        hint={`${formatCents(sourceCents)} is ${selectedGoal ? 'in this goal' : 'not in a goal'}`}
        presets={listMovePresets(sourceCents, formatCompactCents(sourceCents))}
      />
      {isSourceVisible && (
        <RadioField
          control={form.control}
          name="goalId"
          label="Which goal should it come from?"
          options={sourceOptions}
        />
      )}
      <ParentMoveNotice kidName={kid.firstName} />
      <AmountSubmitButton form={form} name="amountCents" verb="Move out" />
    </Sheet>
  );
}
