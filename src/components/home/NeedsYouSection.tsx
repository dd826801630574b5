import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { MAX_APPROVAL_BATCH_SIZE } from '../../../domain/chores/commands';
import type { Family } from '../../../domain/family/family';
import type { Kid } from '../../../domain/family/kid';
import { useAttentionItems } from '../../hooks/home/useAttentionItems';
import { ApproveAllButton } from '../chores/ApproveAllButton';
import { Panel } from '../Panel';
import { QueryFallback } from '../QueryView';
import { Section } from '../Section';
import { createAttentionRows } from './createAttentionRows';

interface NeedsYouSectionProps {
  family: Family;
  kids: Kid[];
}

/** Renders nothing while it loads, because it is usually empty. */
export function NeedsYouSection({ family, kids }: NeedsYouSectionProps): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  const query = useAttentionItems(isExpanded);
  if (!query.data) return query.error ? <QueryFallback query={query} /> : null;

  const { chores, requests, declines, paydays, failedLoads, gifts } = query.data;
  const rows = createAttentionRows(query.data, kids);
  const hasHiddenRows = [chores, requests, declines, paydays, failedLoads, gifts].some(
    ({ documents, visibleDocuments }) => documents.length > visibleDocuments.length,
  );
  if (rows.length === 0 && !hasHiddenRows) return null;

  // The family document lists them oldest first, so the chores that have no row cost no read.
  const submittedChores = family.forecastInputs.submittedChores
    .slice(0, MAX_APPROVAL_BATCH_SIZE)
    .map(({ id, amountCents }) => ({ id, rewardCents: amountCents }));
  const toggleAction = {
    label: isExpanded ? 'Show fewer' : 'Show all',
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <Section title="Needs you" action={hasHiddenRows || isExpanded ? toggleAction : undefined}>
      <Panel>
        {rows}
        {submittedChores.length > 1 && (
          <View className="pb-2 pt-1">
            <ApproveAllButton chores={submittedChores} />
          </View>
        )}
      </Panel>
    </Section>
  );
}
