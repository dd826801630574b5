import type { ReactElement } from 'react';
import { formatPaydayDate } from '../../../domain/allowance/paydayText';
import type { Kid } from '../../../domain/family/kid';
import { usePaydayHistory } from '../../hooks/allowance/usePaydayHistory';
import { useToday } from '../../hooks/useClock';
import { NextPageButton } from '../NextPageButton';
import { Panel } from '../Panel';
import { QueryView } from '../QueryView';
import { Section } from '../Section';
import { PaydayRow } from './PaydayRow';

export function PaydayHistorySection({ kid }: { kid: Kid }): ReactElement | null {
  const today = useToday();
  const { query, paging } = usePaydayHistory(kid.id);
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
            <NextPageButton paging={paging} />
          </Panel>
        )}
      </QueryView>
    </Section>
  );
}
