import type { ReactElement } from 'react';
import { choresCollection } from '../../../domain/chores/chore';
import { isChoreSubmittable } from '../../../domain/chores/displayStatus';
import { ChoreDetailPanel } from '../../components/chores/ChoreDetailPanel';
import { ChoreSummary } from '../../components/chores/ChoreSummary';
import { KidChoreActions } from '../../components/chores/KidChoreActions';
import { ParentChoreActions } from '../../components/chores/ParentChoreActions';
import { RejectionNotice } from '../../components/chores/RejectionNotice';
import { ReleaseChoreButton } from '../../components/chores/ReleaseChoreButton';
import { SeriesSection } from '../../components/chores/SeriesSection';
import { SubmissionSection } from '../../components/chores/SubmissionSection';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useSession } from '../../context/SessionContext';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useClock';
import { useKidRecord } from '../../hooks/useKidRecord';

export function ChoreDetailScreen({ route }: ScreenProps<'ChoreDetail'>): ReactElement {
  const { role } = useSession();
  const today = useToday();
  const query = useKidRecord(choresCollection, route.params.choreId);
  return (
    <Screen title="Chore">
      <QueryView query={query} missingTitle="We can't find this chore">
        {({ record: chore, kid }) => (
          <>
            <ChoreSummary chore={chore} />
            {chore.rejectReason !== null && chore.status !== 'approved' && (
              <RejectionNotice reason={chore.rejectReason} />
            )}
            <SubmissionSection chore={chore} kid={kid} />
            {role === 'parent' && <ParentChoreActions chore={chore} kid={kid} />}
            {role === 'kid' && isChoreSubmittable(chore, today) && (
              <KidChoreActions chore={chore} />
            )}
            <ChoreDetailPanel chore={chore} kid={kid} />
            <ReleaseChoreButton chore={chore} />
            {role === 'parent' && <SeriesSection chore={chore} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
