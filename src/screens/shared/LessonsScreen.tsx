import type { ReactElement } from 'react';
import { LessonList } from '../../components/lessons/LessonList';
import { LessonsGuard } from '../../components/lessons/LessonsGuard';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../hooks/useAppNavigation';

export function LessonsScreen({ route }: ScreenProps<'Lessons'>): ReactElement {
  return (
    <Screen title="Lessons">
      <LessonsGuard kidId={route.params.kidId}>
        {(kid) => <LessonList kidId={kid.id} />}
      </LessonsGuard>
    </Screen>
  );
}
