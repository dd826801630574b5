import type { ReactElement } from 'react';
import { LESSON_IDS, type LessonProgress } from '../../../domain/lessons/progress';
import { ListRow } from '../ListRow';
import { ProgressBar } from '../ProgressBar';

interface LessonProgressRowProps {
  progress: LessonProgress;
  subtitle: string;
  onPress?: () => void;
}

export function LessonProgressRow({
  progress,
  subtitle,
  onPress,
}: LessonProgressRowProps): ReactElement {
  const completedCount = progress.completedLessonIds.length;
  return (
    <ListRow
      icon="workspace-premium"
      tone="success"
      title={`${completedCount} of ${LESSON_IDS.length} lessons done`}
      subtitle={subtitle}
      onPress={onPress}
      footer={
        <ProgressBar
          label="Lessons done"
          tone="success"
          value={completedCount}
          max={LESSON_IDS.length}
        />
      }
    />
  );
}
