import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';
import { describeAccount } from '../../../domain/bank/accountSelection';
import type { BankAccount } from '../../../domain/bank/bankAccount';
import { FieldFrame, type FieldProps } from '../form/FieldFrame';
import { Icon } from '../Icon';
import { ListRow, ROW_CLASSES, RowLabel, type RowLabelProps } from '../ListRow';
import { RadioRow } from '../RadioRow';

function getLabelProps(account: BankAccount): RowLabelProps {
  return { icon: 'account-balance', title: account.nickname, subtitle: describeAccount(account) };
}

interface AccountSelectProps {
  label: string;
  accounts: readonly BankAccount[];
  selectedAccount: BankAccount;
  onChange: (bankAccountId: string) => void;
}

function AccountSelect({
  label,
  accounts,
  selectedAccount,
  onChange,
}: AccountSelectProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  function selectAccount(bankAccountId: string): void {
    onChange(bankAccountId);
    setIsExpanded(false);
  }

  if (accounts.length === 1) return <ListRow {...getLabelProps(selectedAccount)} />;
  if (!isExpanded) {
    return (
      <Pressable
        role="button"
        aria-label={`${label}: ${selectedAccount.nickname}`}
        aria-expanded={false}
        onPress={() => setIsExpanded(true)}
        className={`active:opacity-60 ${ROW_CLASSES}`}
      >
        <RowLabel {...getLabelProps(selectedAccount)} />
        <Icon name="expand-more" />
      </Pressable>
    );
  }
  return (
    <View role="radiogroup" aria-label={label}>
      {accounts.map((account) => (
        <RadioRow
          key={account.id}
          {...getLabelProps(account)}
          isSelected={account.id === selectedAccount.id}
          onSelect={() => selectAccount(account.id)}
        />
      ))}
    </View>
  );
}

/** Shows the first of `accounts` until the user selects another. */
export function BankAccountField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  accounts,
}: FieldProps<Values, Output> & Pick<AccountSelectProps, 'accounts'>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const selectedAccount = accounts.find(({ id }) => id === field.value) ?? accounts[0];

  return (
    <FieldFrame error={fieldState.error}>
      {selectedAccount && (
        <View className="rounded-3xl border border-border bg-background px-3.5 py-1">
          <AccountSelect
            label={label}
            accounts={accounts}
            selectedAccount={selectedAccount}
            onChange={field.onChange}
          />
        </View>
      )}
    </FieldFrame>
  );
}
