import type { ReactElement } from 'react';
import { formatRelativeDay } from '../../../domain/calendar/dayLabels';
import { getHoldCents, type Purchase } from '../../../domain/cards/purchase';
import { formatCents } from '../../../domain/money/cents';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useClock';
import { ListRow } from '../ListRow';
import { ChecklistStep } from './ChecklistStep';

export function PendingPurchasesStep({ purchases }: { purchases: Purchase[] }): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  return (
    <ChecklistStep
      title="Wait for pending purchases"
      explanation="Stores usually finish them in a few days. The final amount can change."
      isComplete={purchases.length === 0}
      completedTitle="No pending purchases"
    >
      {purchases.map((purchase) => (
        <ListRow
          key={purchase.id}
          icon="hourglass-top"
          tone="warning"
          title={purchase.merchant}
          subtitle={formatRelativeDay(purchase.day, today)}
          value={formatCents(getHoldCents(purchase))}
          onPress={() => navigation.navigate('PurchaseDetail', { purchaseId: purchase.id })}
        />
      ))}
    </ChecklistStep>
  );
}
