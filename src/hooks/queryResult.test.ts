import { combineQueries, mapQuery } from './queryResult';

function createQuery(fields = {}) {
  return { data: undefined, isLoading: false, error: null, retry: jest.fn(), ...fields };
}

describe('combineQueries', () => {
  it('is loading until every query has data', () => {
    const result = combineQueries({ kids: createQuery({ data: [] }), goals: createQuery() });
    expect(result).toMatchObject({ data: undefined, isLoading: true });
  });

  it('counts a missing document as loaded', () => {
    expect(combineQueries({ goal: createQuery({ data: null }) }).data).toEqual({ goal: null });
  });

  it('reports an error instead of loading', () => {
    const result = combineQueries({ kids: createQuery(), goals: createQuery({ error: 'Denied' }) });
    expect(result).toMatchObject({ error: 'Denied', isLoading: false });
  });

  it('retries only the failed queries', () => {
    const kids = createQuery({ data: [] });
    const goals = createQuery({ error: 'Denied' });
    combineQueries({ kids, goals }).retry();
    expect(goals.retry).toHaveBeenCalledTimes(1);
    expect(kids.retry).not.toHaveBeenCalled();
  });
});

describe('mapQuery', () => {
  it('has no data while its source is loading', () => {
    expect(mapQuery(createQuery(), () => 'mapped').data).toBeUndefined();
  });
});
