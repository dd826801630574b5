import type { ReactElement } from 'react';
import { getDayInTimeZone } from '../../../domain/calendar/timeZones';
import { TransferButtons } from '../../components/bank/TransferButtons';
import { TransferRow } from '../../components/bank/TransferRow';
import { DayList } from '../../components/DayList';
import { Placeholder } from '../../components/Placeholder';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useTransferHistory } from '../../hooks/bank/useTransfers';
import { useTimeZone } from '../../hooks/useClock';

export function TransfersScreen(): ReactElement {
  const { query, paging } = useTransferHistory();
  const timeZone = useTimeZone();

  return (
    <Screen title="Transfers" isScrollable={false}>
      <TransferButtons />
      <QueryView query={query} loadingRowCount={5}>
        {(transfers) => (
          <DayList
            items={transfers}
            paging={paging}
            getKey={(transfer) => transfer.id}
            getDay={(transfer) => getDayInTimeZone(transfer.createdAt, timeZone)}
            renderItem={(transfer) => <TransferRow transfer={transfer} />}
            placeholder={
              <Placeholder
                icon="swap-vert"
                title="No transfers yet"
                message="Load money from your bank, then follow it here until it arrives."
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
