import { type ReactElement, useState } from 'react';
import type { AutoTopUp } from '../../../domain/bank/autoTopUp';
import { useUsableAccounts } from '../../hooks/bank/useUsableAccounts';
import { useIsOwner } from '../../hooks/household/useIsOwner';
import { Button } from '../Button';
import { CommandButton } from '../CommandButton';
import { Notice } from '../Notice';
import { AutoTopUpSheet } from './AutoTopUpSheet';
import { BankAccountGuard } from './BankAccountGuard';

export function AutoTopUpActions({ autoTopUp }: { autoTopUp: AutoTopUp | null }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { accountsQuery } = useUsableAccounts();
  const isOwner = useIsOwner();
  if (!isOwner) return <Notice message="Only the account owner can change automatic top-up." />;

  return (
    <>
      <BankAccountGuard query={accountsQuery}>
        {(usableAccounts) => (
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
        )}
      </BankAccountGuard>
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
