import type { ReactElement } from 'react';
import { formatPaydayDate } from '../../../domain/allowance/paydayText';
import { buildRecentPaydaysQuery } from '../../../domain/allowance/queries';
import type { Kid } from '../../../domain/family/kid';
import { usePagedCollection } from '../../hooks/activity/usePagedCollection';
import { useToday } from '../../hooks/useClock';
import { Button } from '../Button';
import { Panel } from '../Panel';
import { QueryView } from '../QueryView';
import { Section } from '../Section';
import { PaydayRow } from './PaydayRow';

const PAGE_SIZE = 8;

export function PaydayHistorySection({ kid }: { kid: Kid }): ReactElement | null {
  const today = useToday();
  const { query, paging } = usePagedCollection(
    (limit) => buildRecentPaydaysQuery(kid.id, limit),
    PAGE_SIZE,
  );
  if (query.data?.length === 0) return null;

  return (
    <Section title="Past paydays">
      <QueryView query={query}>
        {(paydays) => (
          <Panel>
            {paydays.map((payday) => (
              <PaydayRow
                key={payday.id}
                payday={payday}
                kid={kid}
                title={formatPaydayDate(payday, today)}
              />
            ))}
            {paging.hasNextPage && (
              <Button
                label="Show earlier paydays"
                variant="plain"
                isPending={paging.isLoadingNextPage}
                onPress={paging.loadNextPage}
              />
            )}
          </Panel>
        )}
      </QueryView>
    </Section>
  );
}
