import {
  addLessonOutcome,
  createEmptyProgress,
  type LessonId,
  type LessonOutcome,
  type LessonProgress,
  lessonProgressCollection,
} from '../../../domain/lessons/progress';
import { mapQuery, type QueryResult } from '../queryResult';
import { useToday } from '../useClock';
import { useDocument } from '../useDocument';
import { useDocumentWriter } from '../useDocumentWriter';

export function useLessonProgress(kidId: string): QueryResult<LessonProgress> {
  const query = useDocument(lessonProgressCollection, kidId);
  return mapQuery(query, (progress) => progress ?? createEmptyProgress(kidId));
}

/** For the kid only. The returned function resolves to whether the write succeeded. */
export function useSaveLessonOutcome(
  progress: LessonProgress,
): (lessonId: LessonId, outcome: LessonOutcome) => Promise<boolean> {
  const today = useToday();
  const { saveDocument } = useDocumentWriter(lessonProgressCollection);
  return (lessonId, outcome) =>
    saveDocument(addLessonOutcome(progress, { lessonId, outcome, today }));
}
