import type { ReactElement } from 'react';
import { PAUSE_EXPLANATIONS, TOP_UP_PAUSED_TITLE } from '../../../domain/bank/autoTopUpText';
import { useUsableAccounts } from '../../hooks/bank/useUsableAccounts';
import { useIsOwner } from '../../hooks/household/useIsOwner';
import { useFamily } from '../../hooks/useFamily';
import { CommandButton } from '../CommandButton';
import { Notice } from '../Notice';

const UNUSABLE_ACCOUNT_MESSAGE = 'Link its account again, or pick another in its settings';

/** Renders nothing unless automatic top-up is paused. */
export function TopUpPausedNotice(): ReactElement | null {
  const autoTopUp = useFamily().data?.autoTopUp;
  const usableAccounts = useUsableAccounts().accountsQuery.data;
  const isOwner = useIsOwner();
  if (!autoTopUp?.pauseReason) return null;

  const { pauseReason, ...settings } = autoTopUp;
  const isAccountUnusable = usableAccounts?.every(({ id }) => id !== settings.bankAccountId);
  return (
    <Notice tone="warning" title={TOP_UP_PAUSED_TITLE} message={PAUSE_EXPLANATIONS[pauseReason]}>
      {isOwner && (
        <CommandButton
          command="setAutoTopUp"
          input={settings}
          label="Resume top-up"
          size="compact"
          disabledReason={isAccountUnusable ? UNUSABLE_ACCOUNT_MESSAGE : null}
          successMessage="Automatic top-up is on"
        />
      )}
    </Notice>
  );
}
