import type { ReactElement } from 'react';
import { describeRequestSubject, summarizeRequest } from '../../../domain/requests/requestText';
import { useSession } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ListRow } from '../ListRow';
import { AnswerButtons } from './AnswerButtons';
import { getRequestIcon } from './requestIcons';
import type { RequestProps } from './RequestProps';

/** An unanswered request. A parent gets both answers on the row. */
export function OpenRequestRow({ request, kid }: RequestProps): ReactElement {
  const { role } = useSession();
  const navigation = useAppNavigation();
  const subject = describeRequestSubject(request);
  const rowProps = {
    icon: getRequestIcon(request),
    onPress: (): void => navigation.navigate('RequestDetail', { requestId: request.id }),
  };

  if (role === 'kid') {
    return (
      <ListRow
        {...rowProps}
        tone="warning"
        title={`You asked for ${subject}`}
        subtitle="Waiting for a parent"
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      title={`${kid.firstName} wants ${subject}`}
      subtitle={summarizeRequest(request)}
      footer={<AnswerButtons request={request} kid={kid} size="compact" />}
    />
  );
}
