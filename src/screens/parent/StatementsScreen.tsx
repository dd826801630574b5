import { type ReactElement, useState } from 'react';
import { getMonth } from '../../../domain/calendar/days';
import { getDayInTimeZone } from '../../../domain/calendar/timeZones';
import { MonthStepper } from '../../components/activity/MonthStepper';
import { StatementView } from '../../components/activity/StatementView';
import { KidPicker } from '../../components/KidPicker';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { combineQueries } from '../../hooks/queryResult';
import { useToday } from '../../hooks/useClock';
import { useFamily, useKids } from '../../hooks/useFamily';

export function StatementsScreen(): ReactElement {
  const query = combineQueries({ family: useFamily(), kids: useKids() });
  const currentMonth = getMonth(useToday());
  const [kidId, setKidId] = useState<string | null>(null);
  const [month, setMonth] = useState(currentMonth);

  return (
    <Screen title="Statements" isScrollable={false}>
      <QueryView query={query}>
        {({ family, kids }) => (
          <>
            {kids.length > 0 && (
              <KidPicker kids={kids} kidId={kidId} onChange={setKidId} allLabel="Family balance" />
            )}
            <MonthStepper
              month={month}
              minMonth={getMonth(getDayInTimeZone(family.createdAt, family.timeZone))}
              maxMonth={currentMonth}
              onChange={setMonth}
            />
            <StatementView scope={{ kidId, month }} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
