import { addLessonOutcome, createEmptyProgress, LESSON_IDS } from './progress';
import { buildOfferEntriesQuery } from './queries';

const TODAY = '2027-01-11';
const NO_PROGRESS = createEmptyProgress('ava');

function createProgressWithout(remainingLessonId) {
  return {
    ...NO_PROGRESS,
    completedLessonIds: LESSON_IDS.filter((id) => id !== remainingLessonId),
  };
}

describe('buildOfferEntriesQuery', () => {
  test('starts at the oldest day whose events are offered', () => {
    const { where } = buildOfferEntriesQuery(NO_PROGRESS, TODAY);

    expect(where).toContainEqual(['day', '>=', '2027-01-08']);
  });

  test('selects only the entry kinds of the remaining lessons', () => {
    const { where } = buildOfferEntriesQuery(createProgressWithout('refund'), TODAY);

    expect(where).toContainEqual(['kind', 'in', ['refund']]);
  });

  test('is null when no remaining lesson reads the ledger', () => {
    expect(buildOfferEntriesQuery(createProgressWithout('goal'), TODAY)).toBeNull();
  });

  test('is null on a day on which the kid completed a lesson', () => {
    const outcome = { lessonId: 'card', outcome: 'completed', today: TODAY };

    expect(buildOfferEntriesQuery(addLessonOutcome(NO_PROGRESS, outcome), TODAY)).toBeNull();
  });
});
