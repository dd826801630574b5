import { type ReactElement, useState } from 'react';
import { type LimitUsage, listLimitUsages } from '../../../domain/cards/limitUsage';
import type { Kid } from '../../../domain/family/kid';
import { useSpendingState } from '../../hooks/cards/useSpendingState';
import { Panel } from '../Panel';
import { QueryView } from '../QueryView';
import { RequestsSection } from '../requests/RequestsSection';
import { Section } from '../Section';
import { BlockedMerchantsSection } from './BlockedMerchantsSection';
import { BlocksSection } from './BlocksSection';
import { LimitRow } from './LimitRow';
import { LimitSheet } from './LimitSheet';

export function KidLimitsTab({ kid }: { kid: Kid }): ReactElement {
  const [editedField, setEditedField] = useState<LimitUsage['field'] | null>(null);
  const query = useSpendingState(kid);
  return (
    <QueryView query={query} loadingRowCount={6}>
      {(spendingState) => (
        <>
          <RequestsSection kid={kid} />
          <Section title="Spending limits">
            <Panel>
              {listLimitUsages(spendingState).map((usage) => (
                <LimitRow
                  key={usage.field}
                  usage={usage}
                  onPress={() => setEditedField(usage.field)}
                />
              ))}
            </Panel>
          </Section>
          <BlocksSection limits={spendingState.limits} />
          <BlockedMerchantsSection kid={kid} merchants={spendingState.limits.blockedMerchants} />
          {editedField && (
            <LimitSheet
              kidName={kid.firstName}
              limits={spendingState.limits}
              field={editedField}
              onClose={() => setEditedField(null)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
