import type { Chore } from '../../../domain/chores/chore';
import { buildFinishedChoresQuery } from '../../../domain/chores/queries';
import { mapQuery } from '../queryResult';
import { type PagedResult, usePagedCollection } from '../usePagedCollection';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 20;

/** Approved and expired chores, newest first. A null `kidId` selects every kid. */
export function useFinishedChores(kidId: string | null): PagedResult<Chore> {
  const { query, paging } = usePagedCollection(
    (limit) => buildFinishedChoresQuery(kidId, limit),
    PAGE_SIZE,
    INITIAL_ROW_COUNT + 1,
  );

  // A full page's last chore is omitted, so that the next page always adds a row.
  return {
    query: mapQuery(query, (chores) => (paging.hasNextPage ? chores.slice(0, -1) : chores)),
    paging,
  };
}
