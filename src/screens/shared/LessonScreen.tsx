import type { ReactElement } from 'react';
import { LESSON_IDS } from '../../../domain/lessons/progress';
import { LessonsGuard } from '../../components/lessons/LessonsGuard';
import { LessonView } from '../../components/lessons/LessonView';
import { Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../hooks/useAppNavigation';

export function LessonScreen({ route: { params } }: ScreenProps<'Lesson'>): ReactElement {
  // A deep link can hold any string.
  const lessonId = LESSON_IDS.find((id) => id === params.lessonId);
  return (
    <Screen title="Lesson">
      {lessonId ? (
        <LessonsGuard kidId={params.kidId}>
          {(kid) => <LessonView key={`${kid.id}/${lessonId}`} kid={kid} lessonId={lessonId} />}
        </LessonsGuard>
      ) : (
        <Placeholder
          icon="search-off"
          tone="muted"
          title="We can't find this lesson"
          message="Go back and pick another one."
        />
      )}
    </Screen>
  );
}
