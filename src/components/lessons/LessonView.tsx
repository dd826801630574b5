import { type ReactElement, useState } from 'react';
import type { Kid } from '../../../domain/family/kid';
import type { Lesson } from '../../../domain/lessons/lesson';
import type { LessonId, LessonProgress } from '../../../domain/lessons/progress';
import { useSession } from '../../context/SessionContext';
import { useLesson } from '../../hooks/lessons/useLesson';
import { useSaveLessonOutcome } from '../../hooks/lessons/useLessonProgress';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { QueryView } from '../QueryView';
import { Section } from '../Section';
import { LessonQuestion } from './LessonQuestion';
import { LessonReading } from './LessonReading';

interface LessonContentProps {
  kidName: string;
  initialLesson: Lesson;
  progress: LessonProgress;
}

function LessonContent({ kidName, initialLesson, progress }: LessonContentProps): ReactElement {
  const navigation = useAppNavigation();
  const isPreview = useSession().role === 'parent';
  const saveOutcome = useSaveLessonOutcome(progress);
  // Held in state, so that a new ledger entry cannot change the figures in the middle of a question.
  const [lesson] = useState(initialLesson);
  const [selectedChoice, setSelectedChoice] = useState<string | null>(null);

  /** Any answer completes the lesson, since the explanation follows either way. */
  function submitAnswer(choice: string): void {
    setSelectedChoice(choice);
    if (!isPreview) void saveOutcome(lesson.id, 'completed');
  }

  return (
    <>
      {isPreview && (
        <Notice
          icon="visibility"
          message={`This is what ${kidName} sees. Your answer isn't saved.`}
        />
      )}
      <LessonReading lesson={lesson} />
      <Section title="One question">
        <LessonQuestion lesson={lesson} selectedChoice={selectedChoice} onSelect={submitAnswer} />
      </Section>
      {selectedChoice !== null && <Button label="Done" onPress={navigation.goBack} />}
    </>
  );
}

export function LessonView({ kid, lessonId }: { kid: Kid; lessonId: LessonId }): ReactElement {
  const query = useLesson(kid, lessonId);
  return (
    <QueryView query={query} loadingRowCount={5}>
      {({ lesson, progress }) => (
        <LessonContent kidName={kid.firstName} initialLesson={lesson} progress={progress} />
      )}
    </QueryView>
  );
}
