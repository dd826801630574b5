import type { ReactElement } from 'react';
import { LatestActivitySection } from '../../components/activity/LatestActivitySection';
import { KidBalanceCard } from '../../components/kidHome/KidBalanceCard';
import { KidHomeHeader } from '../../components/kidHome/KidHomeHeader';
import { TodayChoresSection } from '../../components/kidHome/TodayChoresSection';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { GoalsSummarySection } from '../../components/vault/GoalsSummarySection';
import { useCurrentKid } from '../../hooks/useFamily';

export function KidHomeScreen(): ReactElement {
  const query = useCurrentKid();
  return (
    <Screen header={query.data && <KidHomeHeader kid={query.data} />}>
      <QueryView query={query}>
        {(kid) => (
          <>
            <KidBalanceCard kid={kid} />
            <TodayChoresSection kidId={kid.id} />
            <GoalsSummarySection kid={kid} />
            <LatestActivitySection kidId={kid.id} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
