import type { ReactElement } from 'react';
import { CancelLoadButton } from '../../components/bank/CancelLoadButton';
import { FailedLoadActions } from '../../components/bank/FailedLoadActions';
import { TopUpPausedNotice } from '../../components/bank/TopUpPausedNotice';
import { TransferSummary } from '../../components/bank/TransferSummary';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useTransfer } from '../../hooks/bank/useTransfers';
import type { ScreenProps } from '../../hooks/useAppNavigation';

export function TransferDetailScreen({ route }: ScreenProps<'TransferDetail'>): ReactElement {
  const query = useTransfer(route.params.transferId);
  return (
    <Screen title="Transfer">
      <QueryView query={query} missingTitle="We can't find this transfer">
        {(transfer) => (
          <>
            <TransferSummary transfer={transfer} />
            {transfer.direction === 'in' && transfer.status === 'pending' && (
              <CancelLoadButton load={transfer} />
            )}
            {transfer.needsAttention && <FailedLoadActions load={transfer} />}
            {transfer.failureReason !== null && <TopUpPausedNotice />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
