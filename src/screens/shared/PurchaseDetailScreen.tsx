import type { ReactElement } from 'react';
import { purchasesCollection } from '../../../domain/cards/purchase';
import { DeclineNotice } from '../../components/cards/DeclineNotice';
import { DisputeButton } from '../../components/cards/DisputeButton';
import { DisputeNotice } from '../../components/cards/DisputeNotice';
import { MerchantBlockButton } from '../../components/cards/MerchantBlockButton';
import { PurchaseFacts } from '../../components/cards/PurchaseFacts';
import { PurchaseHistory } from '../../components/cards/PurchaseHistory';
import { PurchaseSummary } from '../../components/cards/PurchaseSummary';
import { LessonOfferSection } from '../../components/lessons/LessonOfferSection';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useKidRecord } from '../../hooks/useKidRecord';

export function PurchaseDetailScreen({ route }: ScreenProps<'PurchaseDetail'>): ReactElement {
  const query = useKidRecord(purchasesCollection, route.params.purchaseId);
  return (
    <Screen title="Purchase">
      <QueryView query={query} missingTitle="We can't find this purchase">
        {({ record: purchase, kid }) => (
          <>
            <PurchaseSummary purchase={purchase} />
            {purchase.decline && (
              <DeclineNotice purchase={purchase} decline={purchase.decline} kid={kid} />
            )}
            {purchase.disputeStatus && <DisputeNotice status={purchase.disputeStatus} />}
            <PurchaseFacts purchase={purchase} kid={kid} />
            <LessonOfferSection kid={kid} sourceId={purchase.id} />
            <PurchaseHistory purchase={purchase} />
            <MerchantBlockButton kid={kid} merchant={purchase.merchant} />
            <DisputeButton purchase={purchase} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
