import type { ReactElement } from 'react';
import { hasMonthlyPayout } from '../../../domain/savings/plan';
import { useSavingsForm } from '../../hooks/savings/useSavingsForm';
import { AmountField } from '../form/AmountField';
import { ToggleField } from '../form/BooleanFields';
import { PercentField } from '../form/PercentField';
import { SubmitButton } from '../form/SubmitButton';
import type { KidSheetProps } from '../KidSheetProps';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { MonthlyCostPanel } from './MonthlyCostPanel';

export function SavingsSheet({ kid, onClose }: KidSheetProps): ReactElement {
  const { form, draft } = useSavingsForm(kid, onClose);
  const { control } = form;
  return (
    <Sheet title="Savings boosts" isDirty={form.isDirty} onClose={onClose}>
      <PercentField
        control={control}
        name="interestPercent"
        label="Yearly interest"
        hint="Paid monthly on the vault's average balance."
        buttonStep={1}
      />
      <PercentField
        control={control}
        name="matchPercent"
        label="Savings match"
        hint={`On new money that ${kid.firstName} moves in. Taking it out and putting it back earns nothing.`}
      />
      <AmountField
        control={control}
        name="matchCapCents"
        label="Most you'll match in a month"
        placeholder="No limit"
      />
      <ToggleField
        control={control}
        name="roundUps"
        label="Round-ups"
        hint={`A $3.40 purchase moves 60¢ of ${kid.firstName}'s own money to the vault.`}
      />
      <MonthlyCostPanel kid={kid} terms={draft} />
      {hasMonthlyPayout(kid.savings) && <Notice message="A change applies to all of this month." />}
      <SubmitButton form={form} label="Save boosts" />
    </Sheet>
  );
}
