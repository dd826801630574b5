import type { ReactElement } from 'react';
import { formatRelativeDay } from '../../../domain/calendar/dayLabels';
import { CATEGORY_LABELS } from '../../../domain/cards/categories';
import { listAvailablePasses, PASS_LIFETIME_HOURS } from '../../../domain/cards/pass';
import { formatCents } from '../../../domain/money/cents';
import {
  getRequestDisplayStatus,
  type RequestDisplayStatus,
} from '../../../domain/requests/displayStatus';
import {
  describePassTerms,
  describeWaivedRestrictions,
} from '../../../domain/requests/requestText';
import { useSession } from '../../context/SessionContext';
import { useSpendingState } from '../../hooks/cards/useSpendingState';
import type { Tone } from '../../theme/tones';
import { DetailRow } from '../DetailRow';
import { DetailSummary } from '../DetailSummary';
import { Notice } from '../Notice';
import { Panel } from '../Panel';
import { QueryFallback } from '../QueryView';
import { StatusPill } from '../StatusPill';
import { PassRow } from './PassRow';
import { RequestActions } from './RequestActions';
import { getRequestIcon } from './requestIcons';
import type { RequestProps } from './RequestProps';

const STATUS_PILLS: Record<RequestDisplayStatus, { label: string; tone: Tone }> = {
  pending: { label: 'Waiting for a parent', tone: 'warning' },
  expired: { label: 'No answer in time', tone: 'muted' },
  denied: { label: 'Not this time', tone: 'danger' },
  cancelled: { label: 'Canceled', tone: 'muted' },
  money_sent: { label: 'Money sent', tone: 'success' },
  pass_available: { label: 'Ready to use', tone: 'success' },
  pass_used: { label: 'Used', tone: 'muted' },
  pass_ended: { label: 'Ended', tone: 'muted' },
};

export function RequestDetails({ request, kid }: RequestProps): ReactElement {
  const { role } = useSession();
  const query = useSpendingState(kid);
  if (!query.data) return <QueryFallback query={query} />;

  const { limits, now, today } = query.data;
  const { passTerms, category, note, reply } = request;
  const status = getRequestDisplayStatus(request, query.data);
  const pass = listAvailablePasses(limits, now).find(({ requestId }) => requestId === request.id);
  return (
    <>
      <DetailSummary
        icon={getRequestIcon(request)}
        title={passTerms ? 'One-time pass' : 'Money to spend'}
        amount={formatCents(request.amountCents)}
      >
        <StatusPill {...STATUS_PILLS[status]} />
      </DetailSummary>
      {reply ? <Notice icon="chat-bubble-outline" title="A parent said" message={reply} /> : null}
      {passTerms && status === 'pending' && (
        <Notice
          message={`${describePassTerms(passTerms)}, even over the spending limits. It lasts ${PASS_LIFETIME_HOURS} hours and adds no money.`}
        />
      )}
      {pass && (
        <Panel>
          <PassRow pass={pass} />
        </Panel>
      )}
      <Panel>
        <DetailRow
          label={`${role === 'kid' ? 'You' : kid.firstName} asked`}
          value={formatRelativeDay(request.day, today)}
        />
        {note ? <DetailRow label="Note" value={note} /> : null}
        {category && <DetailRow label="Kind of store" value={CATEGORY_LABELS[category]} />}
        {passTerms && (
          <DetailRow label="Why a pass" value={describeWaivedRestrictions(passTerms)} />
        )}
      </Panel>
      {kid.status === 'active' && <RequestActions request={request} kid={kid} status={status} />}
    </>
  );
}
