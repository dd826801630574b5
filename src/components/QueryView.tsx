import type { ReactElement, ReactNode } from 'react';
import type { QueryResult } from '../hooks/queryResult';
import { useIsOffline } from '../hooks/useIsOffline';
import { Button } from './Button';
import { LoadingRows } from './LoadingRows';
import { Placeholder } from './Placeholder';

interface QueryFallbackProps {
  query: QueryResult<unknown>;
  loadingRowCount?: number;
}

/** The error, offline or loading state of a query that has no data. */
export function QueryFallback({ query, loadingRowCount }: QueryFallbackProps): ReactElement {
  const isOffline = useIsOffline();

  if (query.error) {
    return (
      <Placeholder
        icon="error-outline"
        tone="danger"
        title="We couldn't load this"
        message={query.error}
      >
        <Button label="Try again" variant="secondary" onPress={query.retry} />
      </Placeholder>
    );
  }
  if (isOffline) {
    return (
      <Placeholder
        icon="cloud-off"
        tone="muted"
        title="No connection"
        message="This will show up when you're back online."
      />
    );
  }
  return <LoadingRows rowCount={loadingRowCount} />;
}

interface QueryViewProps<Data> extends QueryFallbackProps {
  query: QueryResult<Data>;
  /** The title shown when the query's data is null, such as "We can't find this chore". */
  missingTitle?: string;
  children: (data: NonNullable<Data>) => ReactNode;
}

export function QueryView<Data>({
  query,
  loadingRowCount,
  missingTitle = 'This is no longer here',
  children,
}: QueryViewProps<Data>): ReactNode {
  if (query.data === undefined)
    return <QueryFallback query={query} loadingRowCount={loadingRowCount} />;
  if (query.data === null) {
    return (
      <Placeholder
        icon="search-off"
        tone="muted"
        title={missingTitle}
        message="It may have been removed. Go back to see what's current."
      />
    );
  }
  return children(query.data);
}
