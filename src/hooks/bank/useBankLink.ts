import { useState } from 'react';
import { Platform } from 'react-native';
import { useDeferSignOut } from '../../context/DeferSignOutContext';
import { useShowToast } from '../../context/ShowToastContext';
import { getBankLinkReturnUrl, requestPublicToken } from '../../services/bankLinkPage';
import { useCommandAction } from '../useCommandAction';

const PAGE_BLOCKED_MESSAGE = Platform.select({
  web: "We couldn't open your bank's page. Allow pop-ups and try again.",
  default: "We couldn't open your bank's page. Check that this device has a web browser.",
});

interface BankLink {
  linkAccount: () => Promise<void>;
  isPending: boolean;
}

/** Gets the provider's hosted page, opens it, and exchanges the token that it returns. */
export function useBankLink(): BankLink {
  const startAction = useCommandAction('startBankLink');
  const finishAction = useCommandAction('finishBankLink');
  const showToast = useShowToast();
  const deferSignOut = useDeferSignOut();
  const [isPageOpen, setIsPageOpen] = useState(false);

  async function completeLink(pageUrl: string): Promise<void> {
    setIsPageOpen(true);
    try {
      const publicToken = await requestPublicToken(pageUrl);
      if (publicToken) {
        await finishAction.run({ publicToken }, { successMessage: 'Bank account linked' });
      }
    } catch {
      showToast(PAGE_BLOCKED_MESSAGE, 'error');
    }
    setIsPageOpen(false);
  }

  async function linkAccount(): Promise<void> {
    await startAction.run(
      { returnUrl: getBankLinkReturnUrl() },
      { onSuccess: ({ url }) => void deferSignOut(() => completeLink(url)) },
    );
  }

  return { linkAccount, isPending: startAction.isPending || isPageOpen };
}
