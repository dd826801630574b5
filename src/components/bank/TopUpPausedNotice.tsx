import type { ReactElement } from 'react';
import { PAUSE_EXPLANATIONS, TOP_UP_PAUSED_TITLE } from '../../../domain/bank/autoTopUpText';
import { useUsableAccounts } from '../../hooks/bank/useUsableAccounts';
import { useIsOwner } from '../../hooks/household/useIsOwner';
import { useFamily } from '../../hooks/useFamily';
import { CommandButton } from '../CommandButton';
import { Notice } from '../Notice';

const RELINK_INSTRUCTIONS = 'To resume, link the account again or pick another in its settings.';

/** Renders nothing unless automatic top-up is paused. */
export function TopUpPausedNotice(): ReactElement | null {
  const autoTopUp = useFamily().data?.autoTopUp;
  const usableAccounts = useUsableAccounts().accountsQuery.data;
  const isOwner = useIsOwner();
  if (!autoTopUp?.pauseReason) return null;

  const { pauseReason, ...settings } = autoTopUp;
  const explanation = PAUSE_EXPLANATIONS[pauseReason];
  const needsAccount = usableAccounts?.every(({ id }) => id !== settings.bankAccountId);
  return (
    <Notice
      tone="warning"
      title={TOP_UP_PAUSED_TITLE}
      message={needsAccount ? `${explanation} ${RELINK_INSTRUCTIONS}` : explanation}
    >
      {isOwner && !needsAccount && (
        <CommandButton
          command="setAutoTopUp"
          input={settings}
          label="Resume top-up"
          size="compact"
          successMessage="Automatic top-up is on"
        />
      )}
    </Notice>
  );
}
