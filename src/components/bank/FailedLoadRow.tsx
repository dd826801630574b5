import type { ReactElement } from 'react';
import type { Transfer } from '../../../domain/bank/transfer';
import { formatCompactCents } from '../../../domain/money/cents';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { RetryLoadButton } from './RetryLoadButton';

export function FailedLoadRow({ load }: { load: Transfer }): ReactElement {
  const navigation = useAppNavigation();
  const loadName = `${formatCompactCents(load.amountCents)} load`;

  function openDetail(): void {
    navigation.navigate('TransferDetail', { transferId: load.id });
  }

  return (
    <ListRow
      icon="account-balance"
      tone="danger"
      title={load.status === 'returned' ? `${loadName} returned` : `${loadName} failed`}
      subtitle={load.failureReason}
      onPress={openDetail}
      trailing={
        <RetryLoadButton
          load={load}
          size="compact"
          variant="secondary"
          fallback={
            <Button
              label="Fix"
              accessibilityLabel={`Fix the ${loadName}`}
              size="compact"
              variant="secondary"
              onPress={openDetail}
            />
          }
        />
      }
    />
  );
}
