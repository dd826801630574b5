import type { ReactElement, ReactNode } from 'react';
import type { Chore } from '../../../domain/chores/chore';
import { useFinishedChores } from '../../hooks/chores/useFinishedChores';
import { Button } from '../Button';
import { QueryView } from '../QueryView';
import { ChoreSection } from './ChoreSection';

interface FinishedChoresSectionProps {
  /** Null selects every kid. */
  kidId: string | null;
  renderRow: (chore: Chore) => ReactNode;
}

export function FinishedChoresSection({
  kidId,
  renderRow,
}: FinishedChoresSectionProps): ReactElement {
  const { query, hasNextPage, isLoadingNextPage, loadNextPage } = useFinishedChores(kidId);
  const nextPageButton = hasNextPage && (
    <Button
      label="Show more"
      variant="plain"
      size="compact"
      requiresConnection
      isPending={isLoadingNextPage}
      onPress={loadNextPage}
    />
  );
  return (
    <QueryView query={query} loadingRowCount={1}>
      {(chores) => (
        <ChoreSection
          title="Past chores"
          items={chores}
          renderRow={renderRow}
          footer={nextPageButton}
        />
      )}
    </QueryView>
  );
}
