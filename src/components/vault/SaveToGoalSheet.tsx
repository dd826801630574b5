import { type ReactElement, useState } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { type Cents, formatCents } from '../../../domain/money/cents';
import { getRemainingGoalCents, type Goal } from '../../../domain/vault/goal';
import { useCommandForm } from '../../hooks/useCommandForm';
import type { ChoiceOption } from '../ChoiceChips';
import { AmountSubmitButton } from '../form/AmountSubmitButton';
import { LargeAmountField } from '../form/LargeAmountField';
import { SegmentedTabs } from '../SegmentedTabs';
import { Sheet } from '../Sheet';
import { listMovePresets, moveFormSchema } from './moveForm';

type SavingsSource = 'spend' | 'vault';

const SOURCE_OPTIONS: ChoiceOption<SavingsSource>[] = [
  { value: 'spend', label: 'From spending' },
  { value: 'vault', label: 'From the vault' },
];

interface SaveToGoalSheetProps {
  kid: Kid;
  goal: Goal;
  unassignedCents: Cents;
  onGoalReached?: () => void;
  onClose: () => void;
}

export function SaveToGoalSheet({
  kid,
  goal,
  unassignedCents,
  onGoalReached,
  onClose,
}: SaveToGoalSheetProps): ReactElement {
  const [source, setSource] = useState<SavingsSource>(
    kid.spendCents === 0 && unassignedCents > 0 ? 'vault' : 'spend',
  );
  const isFromVault = source === 'vault';
  const availableCents = isFromVault ? unassignedCents : kid.spendCents;
  const remainingCents = getRemainingGoalCents(goal);
  const presets =
    availableCents >= remainingCents
      ? listMovePresets(remainingCents, 'Finish it')
      : listMovePresets(availableCents);

  const form = useCommandForm(isFromVault ? 'assignToGoal' : 'moveVault', {
    schema: moveFormSchema,
    defaultValues: { kidId: kid.id, goalId: goal.id, direction: 'in', amountCents: '' },
    getSuccessMessage: ({ amountCents }) => `Saved ${formatCents(amountCents)}`,
    onSuccess: (_result, { amountCents }) => {
      onClose();
      if (amountCents >= remainingCents) onGoalReached?.();
    },
  });

  return (
    <Sheet title={goal.name} isDirty={form.isDirty} onClose={onClose}>
      {(isFromVault || unassignedCents > 0) && (
        <SegmentedTabs
          label="Where the money comes from"
          options={SOURCE_OPTIONS}
          value={source}
          onChange={setSource}
        />
      )}
      <LargeAmountField
        control={form.control}
        name="amountCents"
        label="Amount"
        hint={`${formatCents(remainingCents)} to go · ${formatCents(availableCents)} ${isFromVault ? 'is not in a goal' : 'to spend'}`}
        presets={presets}
      />
      <AmountSubmitButton form={form} name="amountCents" verb="Save" />
    </Sheet>
  );
}
