import type { ReactElement } from 'react';
import { LESSON_GROUPS } from '../../../domain/lessons/catalog';
import { useLessonProgress } from '../../hooks/lessons/useLessonProgress';
import { Panel } from '../Panel';
import { QueryView } from '../QueryView';
import { Section } from '../Section';
import { LessonProgressRow } from './LessonProgressRow';
import { LessonRow } from './LessonRow';

export function LessonList({ kidId }: { kidId: string }): ReactElement {
  const query = useLessonProgress(kidId);
  return (
    <QueryView query={query} loadingRowCount={6}>
      {(progress) => (
        <>
          <Panel>
            <LessonProgressRow progress={progress} subtitle="One minute each, in any order" />
          </Panel>
          {LESSON_GROUPS.map(({ title, lessonIds }) => (
            <Section key={title} title={title}>
              <Panel>
                {lessonIds.map((lessonId) => (
                  <LessonRow key={lessonId} lessonId={lessonId} progress={progress} />
                ))}
              </Panel>
            </Section>
          ))}
        </>
      )}
    </QueryView>
  );
}
