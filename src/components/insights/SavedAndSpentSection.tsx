import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { formatDay } from '../../../domain/calendar/days';
import type { Period } from '../../../domain/insights/periods';
import type { InsightReport } from '../../../domain/insights/report';
import { formatCompactCents } from '../../../domain/money/cents';
import { useAppearance } from '../../context/AppearanceContext';
import { AppText } from '../AppText';
import { BarChart, type BarGroup } from '../charts/BarChart';
import { LegendItem } from '../charts/LegendItem';
import { Panel } from '../Panel';
import { Section } from '../Section';

function formatPeriod({ firstDay, lastDay }: Period): string {
  if (firstDay === lastDay) return formatDay(firstDay);
  return `${formatDay(firstDay, 'MMM D')} to ${formatDay(lastDay, 'MMM D')}`;
}

function SavedAndSpentChart({ report }: { report: InsightReport }): ReactElement {
  const { colors } = useAppearance();
  const [selectedLabel, setSelectedLabel] = useState<string | null>(null);
  const selectedInterval = report.intervals.find(({ label }) => label === selectedLabel);
  const { savedCents, spentCents } = (selectedInterval ?? report).totals;

  const groups = report.intervals.map(({ label, totals, ...period }): BarGroup => ({
    label,
    accessibilityLabel: `${formatPeriod(period)}: saved ${formatCompactCents(totals.savedCents)}, spent ${formatCompactCents(totals.spentCents)}`,
    bars: [
      { value: totals.savedCents, color: colors.success },
      { value: totals.spentCents, color: colors.brand },
    ],
  }));

  return (
    <>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        <LegendItem label={`Saved ${formatCompactCents(savedCents)}`} color={colors.success} />
        <LegendItem label={`Spent ${formatCompactCents(spentCents)}`} color={colors.brand} />
      </View>
      <BarChart
        groups={groups}
        selectedLabel={selectedInterval?.label ?? null}
        onSelect={setSelectedLabel}
      />
      <AppText variant="caption" className="text-center">
        {selectedInterval ? formatPeriod(selectedInterval) : 'Tap a bar to see its amounts'}
      </AppText>
    </>
  );
}

export function SavedAndSpentSection({ report }: { report: InsightReport }): ReactElement {
  const hasBars = report.intervals.some(
    ({ totals }) => totals.savedCents !== 0 || totals.spentCents !== 0,
  );
  return (
    <Section title="Saved and spent">
      <Panel padding="content">
        {hasBars ? (
          <SavedAndSpentChart report={report} />
        ) : (
          <AppText tone="muted">No saving or spending to show.</AppText>
        )}
      </Panel>
    </Section>
  );
}
