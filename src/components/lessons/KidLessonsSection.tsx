import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { LESSONS_BY_ID } from '../../../domain/lessons/catalog';
import type { LessonProgress } from '../../../domain/lessons/progress';
import { useLessonProgress } from '../../hooks/lessons/useLessonProgress';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCommandAction } from '../../hooks/useCommandAction';
import { Panel } from '../Panel';
import { QueryFallback } from '../QueryView';
import { Section } from '../Section';
import { ToggleRow } from '../ToggleRow';
import { LessonProgressRow } from './LessonProgressRow';

function describeLatestLesson({ completedLessonIds }: LessonProgress): string {
  const lessonId = completedLessonIds.at(-1);
  return lessonId ? `Latest: ${LESSONS_BY_ID[lessonId].title}` : 'See what they teach';
}

function ProgressLink({ kidId }: { kidId: string }): ReactElement {
  const navigation = useAppNavigation();
  const query = useLessonProgress(kidId);
  if (!query.data) return <QueryFallback query={query} loadingRowCount={1} />;
  return (
    <LessonProgressRow
      progress={query.data}
      subtitle={describeLatestLesson(query.data)}
      onPress={() => navigation.navigate('Lessons', { kidId })}
    />
  );
}

/** The parent's switch for one kid's lessons, and that kid's progress. */
export function KidLessonsSection({ kid }: { kid: Kid }): ReactElement {
  const { run, isPending } = useCommandAction('setLessons');
  return (
    <Section title="Learning">
      <Panel>
        <ToggleRow
          icon="school"
          title="Money lessons"
          subtitle={`One minute each, for ${kid.firstName}'s age`}
          value={kid.lessonsEnabled}
          isPending={isPending}
          onChange={(enabled) => run({ kidId: kid.id, enabled })}
        />
        {kid.lessonsEnabled && <ProgressLink kidId={kid.id} />}
      </Panel>
    </Section>
  );
}
