import type { ReactElement } from 'react';
import type { Lesson } from '../../../domain/lessons/lesson';
import { formatCents } from '../../../domain/money/cents';
import { AppText } from '../AppText';
import { BalanceCard } from '../BalanceCard';
import { BalanceBadge, BalanceNote } from '../BalanceCardParts';
import { Panel } from '../Panel';
import { LESSON_ICONS } from './lessonIcons';

export function LessonReading({ lesson }: { lesson: Lesson }): ReactElement {
  const { id, title, amountLabel, figures, isExample, paragraphs } = lesson;
  return (
    <>
      <BalanceCard
        label={amountLabel}
        amount={formatCents(figures.amountCents)}
        badge={<BalanceBadge icon={LESSON_ICONS[id]} text={isExample ? 'Example' : 'Your money'} />}
        notes={figures.subject ? <BalanceNote text={figures.subject} /> : null}
      />
      <Panel padding="content">
        <AppText role="heading" aria-level={2} variant="title">
          {title}
        </AppText>
        {paragraphs.map((paragraph) => (
          <AppText key={paragraph}>{paragraph}</AppText>
        ))}
      </Panel>
    </>
  );
}
