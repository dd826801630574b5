import type { ReactElement } from 'react';
import type { Allowance, Frequency } from '../../../domain/allowance/allowance';
import { LAST_DAY_OF_MONTH } from '../../../domain/allowance/scheduleText';
import type { Kid } from '../../../domain/family/kid';
import { useAllowanceForm } from '../../hooks/allowance/useAllowanceForm';
import type { ChoiceOption } from '../ChoiceChips';
import { ToggleField } from '../form/BooleanFields';
import { ChoiceField } from '../form/ChoiceFields';
import { DayField } from '../form/DayField';
import { LargeAmountField } from '../form/LargeAmountField';
import { PercentField } from '../form/PercentField';
import { SubmitButton } from '../form/SubmitButton';
import { WEEKDAY_OPTIONS } from '../form/weekdayOptions';
import { Sheet } from '../Sheet';
import { PaydayPreview } from './PaydayPreview';

const PRESET_CENTS = [500, 1000, 1500, 2000];

const FREQUENCY_OPTIONS: ChoiceOption<Frequency>[] = [
  { value: 'weekly', label: 'Weekly' },
  { value: 'biweekly', label: 'Every 2 weeks' },
  { value: 'monthly', label: 'Monthly' },
];

const DAY_OF_MONTH_OPTIONS = Array.from({ length: LAST_DAY_OF_MONTH }, (_, index) => {
  const value = index + 1;
  return { value, label: value === LAST_DAY_OF_MONTH ? 'Last day' : String(value) };
});

interface AllowanceSheetProps {
  kid: Kid;
  allowance: Allowance | null;
  onClose: () => void;
}

export function AllowanceSheet({ kid, allowance, onClose }: AllowanceSheetProps): ReactElement {
  const { form, isMonthly, draft, earliestDay } = useAllowanceForm(kid.id, allowance, onClose);
  const { control } = form;
  return (
    <Sheet title={`${kid.firstName}'s allowance`} isDirty={form.isDirty} onClose={onClose}>
      <LargeAmountField
        control={control}
        name="amountCents"
        label="Amount"
        hint="$1 to $500, from the family balance"
        presets={PRESET_CENTS}
      />
      <ChoiceField
        control={control}
        name="frequency"
        label="How often"
        options={FREQUENCY_OPTIONS}
      />
      {isMonthly && (
        <ChoiceField
          control={control}
          name="dayOfMonth"
          label="Day of the month"
          hint="Shorter months pay on their last day."
          options={DAY_OF_MONTH_OPTIONS}
        />
      )}
      {!isMonthly && (
        <ChoiceField
          control={control}
          name="weekday"
          label="Day of the week"
          options={WEEKDAY_OPTIONS}
        />
      )}
      <DayField control={control} name="startDate" label="Start date" />
      <PercentField
        control={control}
        name="vaultPercent"
        label="Save to the vault"
        hint="Chore rewards are split the same way."
      />
      <ToggleField
        control={control}
        name="enabled"
        label="Pay automatically"
        hint="While this is off, paydays are skipped and not paid later."
      />
      {draft?.enabled && <PaydayPreview terms={draft} fromDay={earliestDay} />}
      <SubmitButton form={form} label="Save allowance" />
    </Sheet>
  );
}
