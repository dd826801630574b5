import type { ReactElement } from 'react';
import { MoneySummary } from '../../components/insights/MoneySummary';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useCurrentKid } from '../../hooks/useFamily';

export function MoneySummaryScreen(): ReactElement {
  const kidQuery = useCurrentKid();
  return (
    <Screen title="My money">
      <QueryView query={kidQuery}>{(kid) => <MoneySummary kid={kid} />}</QueryView>
    </Screen>
  );
}
