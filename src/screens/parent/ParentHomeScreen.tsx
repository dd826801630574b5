import type { ReactElement } from 'react';
import { LatestActivitySection } from '../../components/activity/LatestActivitySection';
import { FamilyBalanceCard } from '../../components/home/FamilyBalanceCard';
import { FundingWarning } from '../../components/home/FundingWarning';
import { KidsSection } from '../../components/home/KidsSection';
import { NeedsYouSection } from '../../components/home/NeedsYouSection';
import { OverdraftNotice } from '../../components/home/OverdraftNotice';
import { SetupSection } from '../../components/home/SetupSection';
import { HomeHeader } from '../../components/HomeHeader';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { usePendingLoads } from '../../hooks/bank/useTransfers';
import { combineQueries } from '../../hooks/queryResult';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { useCurrentParent, useFamily, useKids } from '../../hooks/useFamily';

// Home describes the next load, and says whether another follows.
const PENDING_LOAD_LIMIT = 2;

export function ParentHomeScreen(): ReactElement {
  const openTab = useOpenTab();
  const query = combineQueries({
    family: useFamily(),
    parent: useCurrentParent(),
    kids: useKids(),
  });
  // Outside `query`, so that cached balances still render offline.
  const pendingLoads = usePendingLoads(PENDING_LOAD_LIMIT).data ?? [];

  const header = query.data && (
    <HomeHeader
      title={query.data.family.name}
      memberName={query.data.parent.legalName ?? query.data.parent.email}
      onAvatarPress={() => openTab('Settings')}
    />
  );

  return (
    <Screen header={header}>
      <QueryView query={query}>
        {({ family, kids }) => (
          <>
            <FamilyBalanceCard family={family} pendingLoads={pendingLoads} />
            <OverdraftNotice family={family} />
            <FundingWarning family={family} />
            <SetupSection family={family} />
            <NeedsYouSection kids={kids} />
            <KidsSection kids={kids} />
            {family.ledgerSequence > 0 && <LatestActivitySection kidId={null} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
