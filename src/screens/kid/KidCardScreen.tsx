import type { ReactElement } from 'react';
import { KidSpendingSection } from '../../components/cards/KidSpendingSection';
import { KidWallet } from '../../components/cards/KidWallet';
import { OwnLimitsSection } from '../../components/cards/OwnLimitsSection';
import { QueryView } from '../../components/QueryView';
import { RequestsSection } from '../../components/requests/RequestsSection';
import { Screen } from '../../components/Screen';
import { useCurrentKid } from '../../hooks/useFamily';

export function KidCardScreen(): ReactElement {
  const query = useCurrentKid();
  return (
    <Screen title="Card">
      <QueryView query={query}>
        {(kid) => (
          <>
            <KidWallet kid={kid} />
            <KidSpendingSection kid={kid} />
            <RequestsSection kid={kid} />
            <OwnLimitsSection kid={kid} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
