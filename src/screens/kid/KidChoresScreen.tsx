import type { ReactElement } from 'react';
import type { Chore } from '../../../domain/chores/chore';
import { AllowanceStandingPanel } from '../../components/chores/AllowanceStandingPanel';
import { ChoreSection } from '../../components/chores/ChoreSection';
import { FinishedChoresSection } from '../../components/chores/FinishedChoresSection';
import { KidChoreRow } from '../../components/chores/KidChoreRow';
import { KidOfferRow } from '../../components/chores/KidOfferRow';
import { NoChoresPlaceholder } from '../../components/chores/NoChoresPlaceholder';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useSession } from '../../context/SessionContext';
import { useActiveChores } from '../../hooks/chores/useActiveChores';
import { combineQueries } from '../../hooks/queryResult';
import { useCurrentKid } from '../../hooks/useFamily';

function renderRow(chore: Chore): ReactElement {
  return <KidChoreRow chore={chore} />;
}

export function KidChoresScreen(): ReactElement {
  const { memberId: kidId } = useSession();
  const query = combineQueries({ kid: useCurrentKid(), chores: useActiveChores(kidId) });
  return (
    <Screen title="Chores">
      <QueryView query={query}>
        {({ kid, chores: { submittable, submitted, upcoming, claimableOffers } }) => (
          <>
            <AllowanceStandingPanel kid={kid} />
            {submittable.length + claimableOffers.length === 0 && <NoChoresPlaceholder kid={kid} />}
            <ChoreSection title="To do" items={submittable} renderRow={renderRow} />
            <ChoreSection
              title="Up for grabs"
              items={claimableOffers}
              renderRow={(offer) => <KidOfferRow offer={offer} kidId={kidId} />}
            />
            <ChoreSection title="Marked done" items={submitted} renderRow={renderRow} />
            <ChoreSection title="Coming up" items={upcoming} renderRow={renderRow} />
            <FinishedChoresSection kidId={kidId} renderRow={renderRow} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
