import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Kid } from '../../../domain/family/kid';
import { describeDueDay, describeYearlyCost } from '../../../domain/repeatingCharges/chargeText';
import type { RepeatingCharge } from '../../../domain/repeatingCharges/repeatingCharge';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useClock';
import { MerchantBlockButton } from '../cards/MerchantBlockButton';
import { ListRow } from '../ListRow';
import { StatusPill } from '../StatusPill';

export function RepeatingChargeRow({
  charge,
  kid,
}: {
  charge: RepeatingCharge;
  kid: Kid;
}): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  return (
    <ListRow
      icon={charge.isBlocked ? 'block' : 'autorenew'}
      tone={charge.isBlocked ? 'danger' : 'brand'}
      title={charge.merchant}
      subtitle={describeYearlyCost(charge)}
      onPress={() => navigation.navigate('PurchaseDetail', { purchaseId: charge.latestPurchaseId })}
      footer={
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          {charge.isBlocked ? (
            <StatusPill label="Blocked" tone="danger" />
          ) : (
            <StatusPill label={`Next: ${describeDueDay(charge, today)}`} tone="muted" />
          )}
          <MerchantBlockButton kid={kid} merchant={charge.merchant} size="compact" />
        </View>
      }
    />
  );
}
