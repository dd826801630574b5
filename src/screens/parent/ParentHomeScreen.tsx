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
import { combineQueries } from '../../hooks/queryResult';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { useCurrentParent, useFamily, useKids } from '../../hooks/useFamily';

export function ParentHomeScreen(): ReactElement {
  const openTab = useOpenTab();
  const query = combineQueries({
    family: useFamily(),
    parent: useCurrentParent(),
    kids: useKids(),
  });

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
            <FamilyBalanceCard family={family} />
            <OverdraftNotice family={family} />
            <FundingWarning family={family} />
            <SetupSection family={family} />
            <NeedsYouSection family={family} kids={kids} />
            <KidsSection kids={kids} />
            {family.ledgerSequence > 0 && <LatestActivitySection kidId={null} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
