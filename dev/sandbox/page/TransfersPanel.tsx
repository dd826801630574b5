import { type ReactElement, useState } from 'react';
import { describeReturnCode } from '../../../domain/bank/returnCodes';
import type { Transfer } from '../../../domain/bank/transfer';
import { formatDay } from '../../../domain/calendar/days';
import { formatCents } from '../../../domain/money/cents';
import type { PostBody } from '../api';
import { ActionButton, SelectField } from './controls';
import { type Badge, List, Panel, Row } from './layout';
import { describeDelivery, type FamilyPanelProps, formatIdentifier } from './panelSupport';
import { client } from './SandboxContext';

const RETURN_CODE_OPTIONS = Object.fromEntries(
  ['R01', 'R02', 'R03', 'R10'].map((code) => [code, `${code} · ${describeReturnCode(code)}`]),
);

const STATUS_VIEWS: Record<
  Transfer['status'],
  { tone?: Badge['tone']; nextEvents: PostBody<'/bank/transfer'>['event'][] }
> = {
  pending: { tone: 'warning', nextEvents: ['settle', 'fail'] },
  settled: { tone: 'success', nextEvents: ['return'] },
  failed: { tone: 'danger', nextEvents: [] },
  returned: { tone: 'danger', nextEvents: [] },
  cancelled: { nextEvents: [] },
};

export function TransfersPanel({ detail, delivery }: FamilyPanelProps): ReactElement {
  const [code, setCode] = useState('R01');

  return (
    <Panel title="Bank transfers">
      <SelectField
        label="Reason for a failure or return"
        value={code}
        options={RETURN_CODE_OPTIONS}
        onChange={setCode}
      />
      <List emptyText="Load money in the app, then settle it here.">
        {detail.transfers.map(
          ({ id: transferId, familyId, direction, amountCents, status, expectedAt }) => (
            <Row
              key={transferId}
              title={`${formatCents(amountCents)} ${direction === 'in' ? 'load' : 'to the bank'}`}
              detail={`Expected ${formatDay(expectedAt)}`}
              badge={{ label: status, tone: STATUS_VIEWS[status].tone }}
            >
              {STATUS_VIEWS[status].nextEvents.map((event) => (
                <ActionButton
                  key={event}
                  label={formatIdentifier(event)}
                  isPrimary={event === 'settle'}
                  action={() =>
                    client
                      .post('/bank/transfer', { familyId, transferId, event, code, delivery })
                      .then(describeDelivery)
                  }
                />
              ))}
            </Row>
          ),
        )}
      </List>
    </Panel>
  );
}
