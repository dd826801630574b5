import type { ReactElement } from 'react';
import { describeAccount } from '../../../domain/bank/accountSelection';
import type { BankAccount } from '../../../domain/bank/bankAccount';
import { usePendingTransfers } from '../../hooks/bank/useTransfers';
import { CommandButton } from '../CommandButton';
import { ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { LinkBankButton } from './LinkBankButton';

const PENDING_TRANSFER_MESSAGE = 'You can remove this account once its pending transfer finishes';

interface BankAccountSheetProps {
  account: BankAccount;
  onClose: () => void;
}

export function BankAccountSheet({ account, onClose }: BankAccountSheetProps): ReactElement {
  const pendingTransfers = usePendingTransfers().data ?? [];
  const hasPendingTransfer = pendingTransfers.some(
    ({ bankAccountId }) => bankAccountId === account.id,
  );
  const input = { bankAccountId: account.id };

  return (
    <Sheet title="Bank account" onClose={onClose}>
      <ListRow
        icon="account-balance"
        title={account.nickname}
        subtitle={describeAccount(account)}
      />
      {account.needsRelink && (
        <>
          <Notice
            tone="warning"
            message="The bank turned down a transfer. Link this account again to keep using it."
          />
          <LinkBankButton label="Link again" icon="link" />
        </>
      )}
      {!account.isDefault && !account.needsRelink && (
        <CommandButton
          command="setDefaultBankAccount"
          input={input}
          label="Make default"
          variant="secondary"
          successMessage={`${account.nickname} is now your default`}
          onSuccess={onClose}
        />
      )}
      <CommandButton
        command="removeBankAccount"
        input={input}
        label="Remove account"
        variant="danger"
        disabledReason={hasPendingTransfer ? PENDING_TRANSFER_MESSAGE : null}
        confirmation={{
          title: `Remove ${account.nickname}?`,
          message: 'Your family balance stays the same. You can link this account again later.',
          confirmLabel: 'Remove',
          isDestructive: true,
        }}
        successMessage="Bank account removed"
        onSuccess={onClose}
      />
    </Sheet>
  );
}
