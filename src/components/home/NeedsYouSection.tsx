import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { Kid } from '../../../domain/family/kid';
import { useAttentionItems } from '../../hooks/home/useAttentionItems';
import { ApproveAllButton } from '../chores/ApproveAllButton';
import { Panel } from '../Panel';
import { QueryFallback } from '../QueryView';
import { Section } from '../Section';
import { createAttentionRows } from './createAttentionRows';

/** Renders nothing while it loads, because it is usually empty. */
export function NeedsYouSection({ kids }: { kids: Kid[] }): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  const query = useAttentionItems(isExpanded);
  if (!query.data) return query.error ? <QueryFallback query={query} /> : null;

  const { chores, requests, declines, paydays, failedLoads, gifts } = query.data;
  const rows = createAttentionRows(query.data, kids);
  const hasHiddenRows = [chores, requests, declines, paydays, failedLoads, gifts].some(
    ({ documents, visibleDocuments }) => documents.length > visibleDocuments.length,
  );
  if (rows.length === 0 && !hasHiddenRows) return null;

  const canApproveAll = chores.documents.length > 1 && (isExpanded || !chores.isTruncated);
  const toggleAction = {
    label: isExpanded ? 'Show fewer' : 'Show all',
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <Section title="Needs you" action={hasHiddenRows || isExpanded ? toggleAction : undefined}>
      <Panel>
        {rows}
        {canApproveAll && (
          <View className="pb-2 pt-1">
            <ApproveAllButton chores={chores.documents} />
          </View>
        )}
      </Panel>
    </Section>
  );
}
