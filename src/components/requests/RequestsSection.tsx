import type { ReactElement } from 'react';
import { listAvailablePasses } from '../../../domain/cards/pass';
import type { Kid } from '../../../domain/family/kid';
import { useSpendingState } from '../../hooks/cards/useSpendingState';
import { combineQueries } from '../../hooks/queryResult';
import { useOpenRequests } from '../../hooks/requests/useOpenRequests';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Panel } from '../Panel';
import { QueryFallback } from '../QueryView';
import { Section } from '../Section';
import { OpenRequestRow } from './OpenRequestRow';
import { PassRow } from './PassRow';

/** A kid's available passes and open requests. Renders nothing while loading or empty. */
export function RequestsSection({ kid }: { kid: Kid }): ReactElement | null {
  const navigation = useAppNavigation();
  const query = combineQueries({ requests: useOpenRequests(kid.id), state: useSpendingState(kid) });
  if (!query.data) return query.error ? <QueryFallback query={query} /> : null;

  const { requests, state } = query.data;
  const passes = listAvailablePasses(state.limits, state.now);
  if (passes.length === 0 && requests.length === 0) return null;

  return (
    <Section title="Passes and requests">
      <Panel>
        {passes.map((pass) => (
          <PassRow
            key={pass.requestId}
            pass={pass}
            onPress={() => navigation.navigate('RequestDetail', { requestId: pass.requestId })}
          />
        ))}
        {requests.map((request) => (
          <OpenRequestRow key={request.id} request={request} kid={kid} />
        ))}
      </Panel>
    </Section>
  );
}
