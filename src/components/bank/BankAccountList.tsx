import { type ReactElement, useState } from 'react';
import { describeAccount } from '../../../domain/bank/accountSelection';
import type { BankAccount } from '../../../domain/bank/bankAccount';
import { useIsOwner } from '../../hooks/household/useIsOwner';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { StatusPill } from '../StatusPill';
import { BankAccountSheet } from './BankAccountSheet';

export function BankAccountList({ accounts }: { accounts: readonly BankAccount[] }): ReactElement {
  const isOwner = useIsOwner();
  const [selectedAccountId, setSelectedAccountId] = useState<string | null>(null);
  const selectedAccount = accounts.find(({ id }) => id === selectedAccountId);

  return (
    <Panel>
      {accounts.map((account) => (
        <ListRow
          key={account.id}
          icon="account-balance"
          tone={account.needsRelink ? 'warning' : 'brand'}
          title={account.nickname}
          subtitle={describeAccount(account)}
          footer={
            account.needsRelink && (
              <StatusPill tone="warning" icon="link-off" label="Needs to be linked again" />
            )
          }
          onPress={isOwner ? () => setSelectedAccountId(account.id) : undefined}
        />
      ))}
      {selectedAccount && (
        <BankAccountSheet account={selectedAccount} onClose={() => setSelectedAccountId(null)} />
      )}
    </Panel>
  );
}
