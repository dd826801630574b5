/** Live data. `data` is undefined until it has loaded, and stays defined through later errors. */
export interface QueryResult<Data> {
  data: Data | undefined;
  isLoading: boolean;
  /** Shown to the user as is. */
  error: string | null;
  retry: () => void;
}

export function replaceQueryData<Data>(
  query: QueryResult<unknown>,
  data: Data | undefined,
): QueryResult<Data> {
  return { ...query, data, isLoading: data === undefined && query.error === null };
}

export function mapQuery<Data, MappedData>(
  query: QueryResult<Data>,
  mapData: (data: Data) => MappedData,
): QueryResult<MappedData> {
  return replaceQueryData(query, query.data === undefined ? undefined : mapData(query.data));
}

/** Combines `{ kids, goals }` into one result, which has data once every query has. */
export function combineQueries<Data extends object>(queriesByName: {
  [Name in keyof Data]: QueryResult<Data[Name]>;
}): QueryResult<Data> {
  const entries = Object.entries<QueryResult<unknown>>(queriesByName);
  const failedQueries = entries.map(([, query]) => query).filter((query) => query.error);
  const hasData = entries.every(([, query]) => query.data !== undefined);
  const dataEntries = entries.map(([name, query]) => [name, query.data]);
  return {
    data: hasData ? Object.fromEntries(dataEntries) : undefined,
    isLoading: !hasData && failedQueries.length === 0,
    error: failedQueries[0]?.error ?? null,
    retry: () => failedQueries.forEach((query) => query.retry()),
  };
}
