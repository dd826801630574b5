import { type ReactElement, useState } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { hasAnyIncentive } from '../../../domain/savings/plan';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { Section } from '../Section';
import { SavingsPlanPanel } from './SavingsPlanPanel';
import { SavingsSheet } from './SavingsSheet';

/** A parent's view of a kid's interest, match and round-ups. */
export function KidSavingsSection({ kid }: { kid: Kid }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const openSheet = (): void => setIsEditing(true);
  const isSetUp = hasAnyIncentive(kid.savings);
  return (
    <Section
      title="Savings boosts"
      action={isSetUp ? { label: 'Edit boosts', onPress: openSheet } : undefined}
    >
      {isSetUp ? (
        <SavingsPlanPanel kid={kid} />
      ) : (
        <Panel>
          <ListRow
            icon="trending-up"
            tone="success"
            title="Make saving pay"
            subtitle="Add interest, a match or round-ups"
            onPress={openSheet}
          />
        </Panel>
      )}
      {isEditing && <SavingsSheet kid={kid} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
