import type { ReactElement } from 'react';
import { BLOCK_NAMES } from '../../../domain/cards/declineText';
import { listLimitUsages } from '../../../domain/cards/limitUsage';
import type { Kid } from '../../../domain/family/kid';
import { useSpendingState } from '../../hooks/cards/useSpendingState';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { QueryView } from '../QueryView';
import { Section } from '../Section';
import { LimitRow } from './LimitRow';

/** The signed-in kid's limits and blocks, read-only. */
export function OwnLimitsSection({ kid }: { kid: Kid }): ReactElement {
  const query = useSpendingState(kid);
  return (
    <Section title="Your card's rules">
      <QueryView query={query} loadingRowCount={2}>
        {(spendingState) => (
          <Panel>
            {listLimitUsages(spendingState)
              .filter((usage) => usage.limitCents !== null)
              .map((usage) => (
                <LimitRow key={usage.field} usage={usage} />
              ))}
            <ListRow
              icon="block"
              tone="danger"
              title="Where it won't work"
              subtitle={`Blocked for ${spendingState.limits.blockedCategories.map((block) => BLOCK_NAMES[block]).join(', ')}`}
            />
            {spendingState.limits.blockedMerchants.length > 0 && (
              <ListRow
                icon="storefront"
                tone="danger"
                title="Blocked stores"
                subtitle={spendingState.limits.blockedMerchants.join(', ')}
              />
            )}
          </Panel>
        )}
      </QueryView>
    </Section>
  );
}
