import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const PAGE_SIZE = 200;

/** Yields the results of `query` in non-empty pages, holding one page in memory at a time. */
export async function* paginateQuery(query: Query): AsyncGenerator<QueryDocumentSnapshot[]> {
  let page = await query.limit(PAGE_SIZE).get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < PAGE_SIZE) return;
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
  }
}
