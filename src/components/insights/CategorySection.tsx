import type { ReactElement } from 'react';
import { CATEGORY_LABELS } from '../../../domain/cards/categories';
import { type CategorySpending, mergeMinorCategories } from '../../../domain/insights/totals';
import { useAppearance } from '../../context/AppearanceContext';
import { AppText } from '../AppText';
import { DonutChart } from '../charts/DonutChart';
import { Panel } from '../Panel';
import { Section } from '../Section';

interface CategorySectionProps {
  title: string;
  categories: readonly CategorySpending[];
}

export function CategorySection({ title, categories }: CategorySectionProps): ReactElement {
  const { colors, chartColors } = useAppearance();
  const seriesColors = chartColors.slice(0, -1);
  const slices = mergeMinorCategories(categories, seriesColors.length).map(
    ({ category, spentCents }, index) => ({
      label: CATEGORY_LABELS[category],
      amountCents: spentCents,
      color: category === 'other' ? colors.muted : (seriesColors[index] ?? colors.muted),
    }),
  );

  return (
    <Section title={title}>
      <Panel padding="content">
        {slices.length > 0 ? (
          <DonutChart slices={slices} />
        ) : (
          <AppText tone="muted">No card spending to show.</AppText>
        )}
      </Panel>
    </Section>
  );
}
