import { type ReactElement, useState } from 'react';
import type { AutoTopUp } from '../../../domain/bank/autoTopUp';
import type { BankAccount } from '../../../domain/bank/bankAccount';
import { useUsableAccounts } from '../../hooks/bank/useUsableAccounts';
import { useIsOwner } from '../../hooks/household/useIsOwner';
import { Button } from '../Button';
import { CommandButton } from '../CommandButton';
import { Notice } from '../Notice';
import { QueryView } from '../QueryView';
import { AutoTopUpSheet } from './AutoTopUpSheet';
import { LinkBankButton } from './LinkBankButton';

interface SettingsButtonProps {
  autoTopUp: AutoTopUp | null;
  usableAccounts: BankAccount[];
}

function SettingsButton({ autoTopUp, usableAccounts }: SettingsButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (usableAccounts.length === 0) return <LinkBankButton label="Link a bank account" icon="add" />;

  return (
    <>
      <Button
        label={autoTopUp ? 'Change settings' : 'Set up'}
        variant={autoTopUp ? 'secondary' : 'primary'}
        requiresConnection
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AutoTopUpSheet
          autoTopUp={autoTopUp}
          usableAccounts={usableAccounts}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function AutoTopUpActions({ autoTopUp }: { autoTopUp: AutoTopUp | null }): ReactElement {
  const { accountsQuery } = useUsableAccounts();
  const isOwner = useIsOwner();
  if (!isOwner) return <Notice message="Only the account owner can change automatic top-up." />;

  return (
    <>
      <QueryView query={accountsQuery} loadingRowCount={1}>
        {(usableAccounts) => (
          <SettingsButton autoTopUp={autoTopUp} usableAccounts={usableAccounts} />
        )}
      </QueryView>
      {autoTopUp && (
        <CommandButton
          command="disableAutoTopUp"
          input={{}}
          label="Turn off"
          variant="danger"
          confirmation={{
            title: 'Turn off automatic top-up?',
            message:
              "A top-up that is on its way still arrives. We'll warn you before a payday runs short.",
            confirmLabel: 'Turn off top-up',
            isDestructive: true,
          }}
          successMessage="Automatic top-up is off"
        />
      )}
    </>
  );
}
