import type { ReactElement } from 'react';
import { LatestActivitySection } from '../../components/activity/LatestActivitySection';
import { KidHomeHeader } from '../../components/kidHome/KidHomeHeader';
import { OwnBalanceCard } from '../../components/kidHome/OwnBalanceCard';
import { TodayChoresSection } from '../../components/kidHome/TodayChoresSection';
import { LessonOfferSection } from '../../components/lessons/LessonOfferSection';
import { MilestonesShortcut } from '../../components/milestones/MilestonesShortcut';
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
            <OwnBalanceCard kid={kid} />
            <TodayChoresSection kid={kid} />
            <GoalsSummarySection kid={kid} />
            <MilestonesShortcut kid={kid} />
            <LessonOfferSection kid={kid} />
            <LatestActivitySection kidId={kid.id} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
