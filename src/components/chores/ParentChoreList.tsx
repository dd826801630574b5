import type { ReactElement } from 'react';
import type { Chore } from '../../../domain/chores/chore';
import type { Kid } from '../../../domain/family/kid';
import { useParentChores } from '../../hooks/chores/useParentChores';
import { Placeholder } from '../Placeholder';
import { QueryView } from '../QueryView';
import { ApproveAllButton } from './ApproveAllButton';
import { AwayNotice } from './AwayNotice';
import { ChoreSection } from './ChoreSection';
import { EditableChoreRow } from './EditableChoreRow';
import { FinishedChoresSection } from './FinishedChoresSection';
import { ParentChoreRow } from './ParentChoreRow';
import { ParentOfferRow } from './ParentOfferRow';
import { PausedSeriesRow } from './PausedSeriesRow';
import { SubmittedChoreRow } from './SubmittedChoreRow';
import { SuggestionsSection } from './SuggestionsSection';

function renderSubmittedRow(chore: Chore, kids: readonly Kid[]): ReactElement | undefined {
  const kid = kids.find(({ id }) => id === chore.kidId);
  return kid && <SubmittedChoreRow chore={chore} kid={kid} />;
}

function renderRow(chore: Chore): ReactElement {
  return chore.status === 'open' ? (
    <EditableChoreRow chore={chore} />
  ) : (
    <ParentChoreRow chore={chore} />
  );
}

/** Chores grouped by status. A null `kidId` selects every kid. */
export function ParentChoreList({ kidId }: { kidId: string | null }): ReactElement {
  const query = useParentChores(kidId);
  return (
    <QueryView query={query}>
      {({
        kids,
        submitted,
        submittable,
        upcoming,
        suspended,
        offers,
        pausedSeries,
        suggestions,
      }) => (
        <>
          {kids.map((kid) => (
            <AwayNotice key={kid.id} kid={kid} />
          ))}
          {[submitted, submittable, upcoming, suspended, offers, pausedSeries].every(
            (items) => items.length === 0,
          ) && (
            <Placeholder
              icon="checklist"
              title="No chores right now"
              message="Pick an idea below, or add your own. You approve the work before it pays."
            />
          )}
          <ChoreSection
            title="To approve"
            items={submitted}
            renderRow={(chore) => renderSubmittedRow(chore, kids)}
            footer={<ApproveAllButton chores={submitted} />}
          />
          <ChoreSection title="To do" items={submittable} renderRow={renderRow} />
          <ChoreSection
            title="Up for grabs"
            items={offers}
            renderRow={(offer) => <ParentOfferRow offer={offer} />}
          />
          <ChoreSection title="Coming up" items={upcoming} renderRow={renderRow} />
          <ChoreSection title="On hold while away" items={suspended} renderRow={renderRow} />
          <ChoreSection
            title="Paused"
            items={pausedSeries}
            renderRow={(series) => <PausedSeriesRow series={series} />}
          />
          {suggestions.length > 0 && <SuggestionsSection suggestions={suggestions} />}
          <FinishedChoresSection key={kidId} kidId={kidId} renderRow={renderRow} />
        </>
      )}
    </QueryView>
  );
}
