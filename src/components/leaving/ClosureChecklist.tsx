import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { FamilyClosure } from '../../hooks/leaving/useFamilyClosure';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { AutoTopUpStep } from './AutoTopUpStep';
import { CloseFamilySheet } from './CloseFamilySheet';
import { FamilyBalanceStep } from './FamilyBalanceStep';
import { KidFundsStep } from './KidFundsStep';
import { LockCardsStep } from './LockCardsStep';
import { PendingPurchasesStep } from './PendingPurchasesStep';
import { PendingTransfersStep } from './PendingTransfersStep';

export function ClosureChecklist({
  familyBalanceCents,
  isTopUpActive,
  kids,
  pendingPurchases,
  pendingTransfers,
  canClose,
}: FamilyClosure): ReactElement {
  const navigation = useAppNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <AppText tone="muted" className="px-1">
        Every cent goes back to your bank before we close. Work from the top. You can leave and come
        back at any time.
      </AppText>
      <View className="gap-2.5">
        <AutoTopUpStep isActive={isTopUpActive} />
        <LockCardsStep kids={kids} />
        <PendingPurchasesStep purchases={pendingPurchases} />
        <KidFundsStep kids={kids} />
        <FamilyBalanceStep balanceCents={familyBalanceCents} />
        <PendingTransfersStep transfers={pendingTransfers} />
      </View>
      <Button
        label="Save your statements first"
        icon="download"
        variant="secondary"
        onPress={() => navigation.navigate('Statements')}
      />
      <Button
        label="Close family account"
        variant="danger"
        requiresConnection
        disabledReason={canClose ? null : 'Finish the steps above first'}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <CloseFamilySheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
