import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import type { PeriodDayCount } from '../../../domain/insights/periods';
import { useInsightReport } from '../../hooks/insights/useInsightReport';
import { KidLessonsSection } from '../lessons/KidLessonsSection';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { QueryFallback } from '../QueryView';
import { RecapLinkPanel } from '../recap/RecapLinkPanel';
import { Section } from '../Section';
import { CategorySection } from './CategorySection';
import { InsightRow } from './InsightRow';
import { SavedAndSpentSection } from './SavedAndSpentSection';
import { StatTiles } from './StatTiles';

interface KidInsightsProps {
  kid: Kid;
  dayCount: PeriodDayCount;
}

/** The parent's view of one kid's figures. */
export function KidInsights({ kid, dayCount }: KidInsightsProps): ReactElement {
  const query = useInsightReport(kid, dayCount);
  if (!query.data) return <QueryFallback query={query} loadingRowCount={5} />;

  const report = query.data;
  const [topInsight, ...otherInsights] = report.insights;
  return (
    <>
      <Panel>
        {topInsight ? (
          <InsightRow insight={topInsight} />
        ) : (
          <ListRow
            icon="hourglass-empty"
            tone="muted"
            title="Not enough to go on yet"
            subtitle={`Insights appear as ${kid.firstName} earns, saves and spends.`}
          />
        )}
      </Panel>
      <CategorySection title="Spend by category" categories={report.totals.categories} />
      <SavedAndSpentSection report={report} />
      <StatTiles totals={report.totals} />
      {otherInsights.length > 0 && (
        <Section title="More insights">
          <Panel>
            {otherInsights.map((insight) => (
              <InsightRow key={insight.kind} insight={insight} />
            ))}
          </Panel>
        </Section>
      )}
      <KidLessonsSection kid={kid} />
      <RecapLinkPanel />
    </>
  );
}
