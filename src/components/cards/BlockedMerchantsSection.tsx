import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { Section } from '../Section';
import { MerchantBlockButton } from './MerchantBlockButton';

interface BlockedMerchantsSectionProps {
  kid: Kid;
  merchants: readonly string[];
}

export function BlockedMerchantsSection({
  kid,
  merchants,
}: BlockedMerchantsSectionProps): ReactElement {
  return (
    <Section title="Blocked stores">
      <Panel>
        {merchants.length === 0 && (
          <ListRow
            icon="storefront"
            tone="muted"
            title="None yet"
            subtitle="Open any purchase to block its store"
          />
        )}
        {merchants.map((merchant) => (
          <ListRow
            key={merchant}
            icon="storefront"
            tone="danger"
            title={merchant}
            trailing={<MerchantBlockButton kid={kid} merchant={merchant} size="compact" />}
          />
        ))}
      </Panel>
    </Section>
  );
}
