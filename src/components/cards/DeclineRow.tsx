import type { ReactElement } from 'react';
import type { Decline } from '../../../domain/cards/decline';
import { describeDecline } from '../../../domain/cards/declineText';
import type { Purchase } from '../../../domain/cards/purchase';
import type { Kid } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import { useDeclineFix } from '../../hooks/cards/useDeclineFix';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ListRow } from '../ListRow';
import { DismissDeclineButton, FixDeclineButton } from './DeclineButtons';

interface DeclineRowProps {
  purchase: Purchase;
  kid: Kid;
}

function summarizeDecline(decline: Decline, kidName: string): string {
  return decline.reason === 'insufficient_balance'
    ? `${kidName} was ${formatCents(decline.excessCents)} short`
    : `${kidName} · ${describeDecline(decline)}`;
}

/** A decline that needs a parent, with its fix on the row. */
export function DeclineRow({ purchase, kid }: DeclineRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { data: fix } = useDeclineFix(purchase, kid);
  const buttonProps = { purchaseId: purchase.id, size: 'compact', variant: 'secondary' } as const;

  return (
    <ListRow
      icon="credit-card-off"
      tone="danger"
      title={`Declined at ${purchase.merchant}`}
      subtitle={purchase.decline && summarizeDecline(purchase.decline, kid.firstName)}
      onPress={() => navigation.navigate('PurchaseDetail', { purchaseId: purchase.id })}
      trailing={
        <>
          {fix && <FixDeclineButton {...buttonProps} fix={fix} kidName={kid.firstName} />}
          {fix === null && <DismissDeclineButton {...buttonProps} />}
        </>
      }
    />
  );
}
