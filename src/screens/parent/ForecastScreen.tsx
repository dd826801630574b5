import type { ReactElement } from 'react';
import { calculateForecast } from '../../../domain/forecast/forecast';
import { ForecastNotice } from '../../components/forecast/ForecastNotice';
import { FundsSection } from '../../components/forecast/FundsSection';
import { PayoutsSection } from '../../components/forecast/PayoutsSection';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { combineQueries, mapQuery } from '../../hooks/queryResult';
import { useToday } from '../../hooks/useClock';
import { useFamily, useKids } from '../../hooks/useFamily';

export function ForecastScreen(): ReactElement {
  const today = useToday();
  const familyQuery = useFamily();
  const query = combineQueries({
    family: familyQuery,
    forecast: mapQuery(familyQuery, (family) => calculateForecast(family, today)),
    kids: useKids(),
  });

  return (
    <Screen title="Payday forecast">
      <QueryView query={query}>
        {({ family, forecast, kids }) => (
          <>
            <ForecastNotice family={family} forecast={forecast} />
            <FundsSection family={family} />
            <PayoutsSection payouts={forecast.payouts} kids={kids} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
