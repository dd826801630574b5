import type { ReactElement } from 'react';
import { requestsCollection } from '../../../domain/requests/request';
import { QueryView } from '../../components/QueryView';
import { RequestDetails } from '../../components/requests/RequestDetails';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useKidRecord } from '../../hooks/useKidRecord';

export function RequestDetailScreen({ route }: ScreenProps<'RequestDetail'>): ReactElement {
  const query = useKidRecord(requestsCollection, route.params.requestId);
  return (
    <Screen title="Request">
      <QueryView query={query} missingTitle="We can't find this request">
        {({ record: request, kid }) => <RequestDetails request={request} kid={kid} />}
      </QueryView>
    </Screen>
  );
}
