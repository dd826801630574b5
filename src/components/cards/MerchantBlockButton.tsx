import type { ReactElement } from 'react';
import { isMerchantBlocked } from '../../../domain/cards/limits';
import type { Kid } from '../../../domain/family/kid';
import { useSession } from '../../context/SessionContext';
import { useSpendingState } from '../../hooks/cards/useSpendingState';
import type { ButtonProps } from '../Button';
import { CommandButton } from '../CommandButton';

interface MerchantBlockButtonProps extends Pick<ButtonProps, 'size'> {
  kid: Kid;
  merchant: string;
}

/** Blocks or unblocks `merchant`. As with the card lock, only a parent can undo a block. */
export function MerchantBlockButton({
  kid,
  merchant,
  size,
}: MerchantBlockButtonProps): ReactElement | null {
  const { role } = useSession();
  const { data: state } = useSpendingState(kid);
  if (!state || kid.status === 'removed') return null;

  const isBlocked = isMerchantBlocked(state.limits, merchant);
  if (isBlocked && role === 'kid') return null;

  const verb = isBlocked ? 'Unblock' : 'Block';
  const buttonProps = {
    input: { kidId: kid.id, merchant },
    label: size === 'compact' ? verb : `${verb} this store`,
    accessibilityLabel: size === 'compact' ? `${verb} ${merchant}` : undefined,
    size,
    variant: 'secondary',
  } as const;

  if (isBlocked) {
    return (
      <CommandButton
        {...buttonProps}
        command="unblockMerchant"
        successMessage={`${merchant} is unblocked`}
      />
    );
  }
  return (
    <CommandButton
      {...buttonProps}
      command="blockMerchant"
      confirmation={{
        title: `Block ${merchant}?`,
        message:
          'New charges are declined until a parent unblocks it. To end a subscription, cancel it with the store too.',
        confirmLabel: 'Block store',
        isDestructive: true,
      }}
      successMessage={`${merchant} is blocked`}
    />
  );
}
