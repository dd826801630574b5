import type { ReactElement, ReactNode } from 'react';
import { LESSONS_BY_ID } from '../../../domain/lessons/catalog';
import type { LessonId, LessonProgress } from '../../../domain/lessons/progress';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ListRow } from '../ListRow';
import { LESSON_ICONS } from './lessonIcons';

interface LessonRowProps {
  lessonId: LessonId;
  progress: LessonProgress;
  trailing?: ReactNode;
}

export function LessonRow({ lessonId, progress, trailing }: LessonRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { title, summary } = LESSONS_BY_ID[lessonId];
  const isCompleted = progress.completedLessonIds.includes(lessonId);
  return (
    <ListRow
      icon={isCompleted ? 'check-circle' : LESSON_ICONS[lessonId]}
      tone={isCompleted ? 'success' : 'brand'}
      title={title}
      subtitle={isCompleted ? 'Done' : summary}
      trailing={trailing}
      onPress={() => navigation.navigate('Lesson', { kidId: progress.kidId, lessonId })}
    />
  );
}
