import type { ReactElement } from 'react';
import type { Chore } from '../../../domain/chores/chore';
import { ChoreSection } from '../../components/chores/ChoreSection';
import { FinishedChoresSection } from '../../components/chores/FinishedChoresSection';
import { KidChoreRow } from '../../components/chores/KidChoreRow';
import { NoChoresPlaceholder } from '../../components/chores/NoChoresPlaceholder';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useSession } from '../../context/SessionContext';
import { useActiveChores } from '../../hooks/chores/useActiveChores';

function renderRow(chore: Chore): ReactElement {
  return <KidChoreRow chore={chore} />;
}

export function KidChoresScreen(): ReactElement {
  const { memberId: kidId } = useSession();
  const query = useActiveChores(kidId);
  return (
    <Screen title="Chores">
      <QueryView query={query}>
        {({ submittable, submitted, upcoming }) => (
          <>
            {submittable.length === 0 && <NoChoresPlaceholder />}
            <ChoreSection title="To do" items={submittable} renderRow={renderRow} />
            <ChoreSection title="Marked done" items={submitted} renderRow={renderRow} />
            <ChoreSection title="Coming up" items={upcoming} renderRow={renderRow} />
            <FinishedChoresSection kidId={kidId} renderRow={renderRow} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
