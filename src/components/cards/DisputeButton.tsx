import type { ReactElement } from 'react';
import { isPurchaseCharged, type Purchase } from '../../../domain/cards/purchase';
import { CommandButton } from '../CommandButton';

/** Renders nothing unless the purchase is charged and has no dispute yet. */
export function DisputeButton({ purchase }: { purchase: Purchase }): ReactElement | null {
  if (!isPurchaseCharged(purchase) || purchase.disputeStatus !== null) return null;

  return (
    <CommandButton
      command="disputePurchase"
      input={{ purchaseId: purchase.id }}
      label="I don't recognize this"
      variant="danger"
      confirmation={{
        title: 'Report this purchase?',
        message:
          "We'll lock the card and ask the card company to look into it. Only a parent can unlock the card.",
        confirmLabel: 'Lock and report',
        isDestructive: true,
      }}
      successMessage="Reported. The card is locked"
    />
  );
}
