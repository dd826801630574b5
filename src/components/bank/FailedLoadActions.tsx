import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Transfer } from '../../../domain/bank/transfer';
import { useCommandAction } from '../../hooks/useCommandAction';
import { Button } from '../Button';
import { LinkBankButton } from './LinkBankButton';
import { LoadMoneyButton } from './LoadMoneyButton';
import { RetryLoadButton } from './RetryLoadButton';

export function FailedLoadActions({ load }: { load: Transfer }): ReactElement {
  const dismissal = useCommandAction('dismissFailedLoad');
  const input = { transferId: load.id };

  return (
    <View className="gap-2.5">
      <RetryLoadButton
        load={load}
        fallback={
          <>
            <LinkBankButton label="Link the account again" icon="link" />
            <LoadMoneyButton
              label="Load from another account"
              variant="secondary"
              initialCents={load.amountCents}
              onSuccess={() => void dismissal.run(input)}
            />
          </>
        }
      />
      <Button
        label="Dismiss"
        variant="plain"
        requiresConnection
        isPending={dismissal.isPending}
        onPress={() => dismissal.run(input, { successMessage: 'Removed from your Home screen' })}
      />
    </View>
  );
}
