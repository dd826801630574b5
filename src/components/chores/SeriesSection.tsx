import type { ReactElement } from 'react';
import type { Chore } from '../../../domain/chores/chore';
import { useEditableSeries } from '../../hooks/chores/useEditableSeries';
import { Section } from '../Section';
import { SeriesButtons } from './SeriesButtons';

export function SeriesSection({ chore }: { chore: Chore }): ReactElement | null {
  const series = useEditableSeries(chore);
  if (!series) return null;
  return (
    <Section title="Change this chore">
      <SeriesButtons chore={chore} series={series} />
    </Section>
  );
}
