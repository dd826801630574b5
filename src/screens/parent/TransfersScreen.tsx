import type { ReactElement } from 'react';
import { transferHistoryQuery } from '../../../domain/bank/queries';
import { getDayInTimeZone } from '../../../domain/calendar/timeZones';
import { DayList } from '../../components/activity/DayList';
import { TransferButtons } from '../../components/bank/TransferButtons';
import { TransferRow } from '../../components/bank/TransferRow';
import { Placeholder } from '../../components/Placeholder';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { usePagedCollection } from '../../hooks/activity/usePagedCollection';
import { useTimeZone } from '../../hooks/useClock';

export function TransfersScreen(): ReactElement {
  const { query, paging } = usePagedCollection((limit) => ({ ...transferHistoryQuery, limit }));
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
