import type { ReactElement } from 'react';
import { transfersCollection } from '../../../domain/bank/transfer';
import { CancelLoadButton } from '../../components/bank/CancelLoadButton';
import { FailedLoadActions } from '../../components/bank/FailedLoadActions';
import { TopUpPausedNotice } from '../../components/bank/TopUpPausedNotice';
import { TransferSummary } from '../../components/bank/TransferSummary';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useDocument } from '../../hooks/useDocument';

export function TransferDetailScreen({ route }: ScreenProps<'TransferDetail'>): ReactElement {
  const query = useDocument(transfersCollection, route.params.transferId);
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
