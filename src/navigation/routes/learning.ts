import { RecapScreen } from '../../screens/parent/RecapScreen';
import { LessonScreen } from '../../screens/shared/LessonScreen';
import { LessonsScreen } from '../../screens/shared/LessonsScreen';
import type { RouteTable } from './RouteTable';

export interface LearningParams {
  Lessons: { kidId: string };
  Lesson: { kidId: string; lessonId: string };
  /** Without `recapId`, the latest recap. */
  Recap: { recapId?: string } | undefined;
}

export const learningRoutes: RouteTable<LearningParams> = {
  Lessons: { component: LessonsScreen, path: 'lessons/:kidId', audiences: ['parent', 'kid'] },
  Lesson: {
    component: LessonScreen,
    path: 'lessons/:kidId/:lessonId',
    audiences: ['parent', 'kid'],
  },
  Recap: { component: RecapScreen, path: 'recap/:recapId?', audiences: ['parent'] },
};
