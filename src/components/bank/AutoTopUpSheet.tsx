import type { ReactElement } from 'react';
import type { AutoTopUp } from '../../../domain/bank/autoTopUp';
import type { BankAccount } from '../../../domain/bank/bankAccount';
import { useAutoTopUpForm } from '../../hooks/bank/useAutoTopUpForm';
import { AppText } from '../AppText';
import { AmountField } from '../form/AmountField';
import { ToggleField } from '../form/BooleanFields';
import { SubmitButton } from '../form/SubmitButton';
import { Sheet } from '../Sheet';
import { BankAccountField } from './BankAccountField';
import { PaydayTopUpRow } from './PaydayTopUpRow';

interface AutoTopUpSheetProps {
  autoTopUp: AutoTopUp | null;
  usableAccounts: readonly BankAccount[];
  onClose: () => void;
}

function getSubmitLabel(autoTopUp: AutoTopUp | null): string {
  if (autoTopUp === null) return 'Turn on';
  return autoTopUp.pauseReason === null ? 'Save' : 'Save and resume';
}

export function AutoTopUpSheet({
  autoTopUp,
  usableAccounts,
  onClose,
}: AutoTopUpSheetProps): ReactElement {
  const { form, hasLowBalanceRule } = useAutoTopUpForm(autoTopUp, usableAccounts, onClose);
  const { control } = form;
  return (
    <Sheet title="Automatic top-up" isDirty={form.isDirty} onClose={onClose}>
      <PaydayTopUpRow />
      <ToggleField
        control={control}
        name="hasLowBalanceRule"
        icon="trending-down"
        label="Also when it runs low"
        hint="Keeps extra on hand"
      />
      {hasLowBalanceRule && (
        <>
          <AmountField
            control={control}
            name="lowBalanceRule.thresholdCents"
            label="When the balance is below"
          />
          <AmountField
            control={control}
            name="lowBalanceRule.amountCents"
            label="Amount to load"
            hint="We load more only if a payday needs it."
          />
        </>
      )}
      <AmountField
        control={control}
        name="monthlyCapCents"
        label="Monthly cap"
        hint="Top-ups never add up to more in a calendar month."
      />
      <BankAccountField
        control={control}
        name="bankAccountId"
        label="From"
        accounts={usableAccounts}
      />
      <AppText variant="caption" className="px-1">
        You allow Pennyburrow to load from this account, up to the cap, until you turn this off.
      </AppText>
      <SubmitButton form={form} label={getSubmitLabel(autoTopUp)} />
    </Sheet>
  );
}
