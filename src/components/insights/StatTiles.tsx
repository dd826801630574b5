import type { ReactElement } from 'react';
import { View } from 'react-native';
import { calculateCompletionPercent, type PeriodTotals } from '../../../domain/insights/totals';
import { formatCompactCents } from '../../../domain/money/cents';
import { AppText } from '../AppText';
import { Panel } from '../Panel';

function StatTile({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <Panel padding="content" className="flex-1">
      <View accessible>
        <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </AppText>
        <AppText variant="caption">{label}</AppText>
      </View>
    </Panel>
  );
}

export function StatTiles({ totals }: { totals: PeriodTotals }): ReactElement {
  const completionPercent = calculateCompletionPercent(totals);
  return (
    <View className="flex-row gap-3">
      {completionPercent === null ? (
        <StatTile value="0" label="Chores done" />
      ) : (
        <StatTile
          value={`${completionPercent}%`}
          label={`${totals.approvedChoreCount} of ${totals.finishedChoreCount} chores done`}
        />
      )}
      <StatTile value={formatCompactCents(totals.allowanceCents)} label="Allowance paid" />
    </View>
  );
}
