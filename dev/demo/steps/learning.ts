import {
  createEmptyProgress,
  type LessonId,
  lessonProgressCollection,
} from '../../../domain/lessons/progress';
import type { SignedInMember } from '../../SignedInMember';
import { DAILY_JOBS_DAY_COUNT, type HistoryStep, type StepContext } from '../HistoryStep';
import { saveClientDocuments } from '../records';

function subscribeToRecap({ parent }: StepContext): Promise<void> {
  return parent.sendCommand('setWeeklyRecap', { enabled: true, byEmail: true });
}

async function enableLessonsAndMilestones({ parent, ava, leo, mia }: StepContext): Promise<void> {
  for (const { memberId: kidId } of [ava, leo, mia]) {
    await parent.sendCommand('setLessons', { kidId, enabled: true });
    await parent.sendCommand('setMilestonesEnabled', { kidId, enabled: true });
  }
}

function completeLessons(context: StepContext): Promise<void> {
  const completions: [SignedInMember, LessonId[]][] = [
    [context.ava, ['payday', 'earning', 'card', 'goal', 'interest', 'refund', 'tips_and_tax']],
    [context.leo, ['payday', 'earning', 'goal', 'card', 'interest']],
    [context.mia, ['payday', 'earning']],
  ];
  const progressDocuments = completions.map(([kid, completedLessonIds]) => ({
    ...createEmptyProgress(kid.memberId),
    completedLessonIds,
    updatedDay: context.day,
  }));
  return saveClientDocuments(context, lessonProgressCollection, progressDocuments);
}

export const learningSteps: HistoryStep[] = [
  { daysAgo: DAILY_JOBS_DAY_COUNT, hour: 20, run: subscribeToRecap },
  { daysAgo: 8, hour: 20, run: enableLessonsAndMilestones },
  { daysAgo: 2, hour: 19, run: completeLessons },
];
