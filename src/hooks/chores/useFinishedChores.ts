import { useState } from 'react';
import type { Chore } from '../../../domain/chores/chore';
import { buildFinishedChoresQuery } from '../../../domain/chores/queries';
import { mapQuery, type QueryResult } from '../queryResult';
import { useCollection } from '../useCollection';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 20;

interface FinishedChores {
  query: QueryResult<Chore[]>;
  hasNextPage: boolean;
  isLoadingNextPage: boolean;
  loadNextPage: () => void;
}

/** Approved and expired chores, newest first. A null `kidId` selects every kid. */
export function useFinishedChores(kidId: string | null): FinishedChores {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  // The extra document shows whether another page exists.
  const query = useCollection(buildFinishedChoresQuery(kidId, rowCount + 1));
  return {
    query: mapQuery(query, (chores) => chores.slice(0, rowCount)),
    hasNextPage: query.isLoading || (query.data?.length ?? 0) > rowCount,
    isLoadingNextPage: query.isLoading,
    loadNextPage: () => setRowCount(rowCount + PAGE_SIZE),
  };
}
