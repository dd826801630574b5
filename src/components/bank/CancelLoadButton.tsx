import type { ReactElement } from 'react';
import type { Transfer } from '../../../domain/bank/transfer';
import { formatCents } from '../../../domain/money/cents';
import { CommandButton } from '../CommandButton';

export function CancelLoadButton({ load }: { load: Transfer }): ReactElement {
  return (
    <CommandButton
      command="cancelLoad"
      input={{ transferId: load.id }}
      label="Cancel load"
      variant="danger"
      disabledReason={load.isCancelling ? "We're asking your bank to cancel it" : null}
      confirmation={{
        title: `Stop this ${formatCents(load.amountCents)} load?`,
        message: 'The money stays in your bank account.',
        confirmLabel: 'Stop load',
        isDestructive: true,
      }}
    />
  );
}
