import { type ReactElement, useState } from 'react';
import { buildRecentPaydaysQuery } from '../../../domain/allowance/queries';
import { formatRelativeDay } from '../../../domain/calendar/dayLabels';
import type { Kid } from '../../../domain/family/kid';
import { useToday } from '../../hooks/useClock';
import { useCollection } from '../../hooks/useCollection';
import { Button } from '../Button';
import { Panel } from '../Panel';
import { QueryView } from '../QueryView';
import { Section } from '../Section';
import { PaydayRow } from './PaydayRow';

const PAGE_SIZE = 8;

export function PaydayHistorySection({ kid }: { kid: Kid }): ReactElement | null {
  const today = useToday();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  // The extra document shows whether another page exists.
  const query = useCollection(buildRecentPaydaysQuery(kid.id, rowCount + 1));
  if (query.data?.length === 0) return null;

  return (
    <Section title="Past paydays">
      <QueryView query={query}>
        {(paydays) => (
          <Panel>
            {paydays.slice(0, rowCount).map((payday) => (
              <PaydayRow
                key={payday.id}
                payday={payday}
                kid={kid}
                title={formatRelativeDay(payday.day, today)}
              />
            ))}
            {paydays.length > rowCount && (
              <Button
                label="Show earlier paydays"
                variant="plain"
                onPress={() => setRowCount(rowCount + PAGE_SIZE)}
              />
            )}
          </Panel>
        )}
      </QueryView>
    </Section>
  );
}
