import type { ReactElement } from 'react';
import type { Family } from '../../../domain/family/family';
import { KID_LIMIT_MESSAGE, MAX_KID_COUNT } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AppText } from '../AppText';
import { BalanceCard } from '../BalanceCard';
import { LoadMoneyButton } from '../bank/LoadMoneyButton';
import { Button } from '../Button';
import { PendingLoadsNote } from './PendingLoadsNote';

export function FamilyBalanceCard({ family }: { family: Family }): ReactElement {
  const navigation = useAppNavigation();
  const isAtKidLimit = family.kidCount >= MAX_KID_COUNT;

  return (
    <BalanceCard
      label="Family balance"
      amount={formatCents(family.familyBalanceCents)}
      notes={<PendingLoadsNote family={family} />}
    >
      <LoadMoneyButton label="Load money" icon="add" />
      <Button
        label="Add kid"
        icon="person-add"
        variant="secondary"
        size="compact"
        requiresConnection
        disabledReason={isAtKidLimit ? KID_LIMIT_MESSAGE : null}
        onPress={() => navigation.navigate('AddKid')}
      />
      {isAtKidLimit && (
        <AppText variant="caption" tone="white" className="w-full text-right">
          {KID_LIMIT_MESSAGE}
        </AppText>
      )}
    </BalanceCard>
  );
}
