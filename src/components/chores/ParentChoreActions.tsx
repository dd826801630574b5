import type { ReactElement } from 'react';
import type { Chore } from '../../../domain/chores/chore';
import { isChoreSubmittable } from '../../../domain/chores/displayStatus';
import type { Kid } from '../../../domain/family/kid';
import { useEditableSeries } from '../../hooks/chores/useEditableSeries';
import { useToday } from '../../hooks/useClock';
import { Section } from '../Section';
import { CompleteChoreButton } from './CompleteChoreButton';
import { ReviewActions } from './ReviewActions';
import { SeriesButtons } from './SeriesButtons';

export function ParentChoreActions({ chore, kid }: { chore: Chore; kid: Kid }): ReactElement {
  const today = useToday();
  const series = useEditableSeries(chore);
  return (
    <>
      {chore.status === 'submitted' && <ReviewActions chore={chore} kid={kid} />}
      {isChoreSubmittable(chore, today) && <CompleteChoreButton chore={chore} kid={kid} />}
      {series && (
        <Section title="Change this chore">
          <SeriesButtons chore={chore} series={series} />
        </Section>
      )}
    </>
  );
}
