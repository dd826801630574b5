import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { PurchaseChecker } from '../../components/purchaseCheck/PurchaseChecker';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useSpendingState } from '../../hooks/cards/useSpendingState';
import { useCurrentKid } from '../../hooks/useFamily';

function PurchaseCheckContent({ kid }: { kid: Kid }): ReactElement {
  const query = useSpendingState(kid);
  return (
    <QueryView query={query}>{(state) => <PurchaseChecker kid={kid} state={state} />}</QueryView>
  );
}

export function PurchaseCheckScreen(): ReactElement {
  const query = useCurrentKid();
  return (
    <Screen title="Can I buy this?">
      <QueryView query={query}>{(kid) => <PurchaseCheckContent kid={kid} />}</QueryView>
    </Screen>
  );
}
