import fc from 'fast-check';
import { formatCompactCents } from '../money/cents';
import { LESSON_GROUPS, LESSONS_BY_ID } from './catalog';
import { LESSON_IDS } from './progress';

const MAX_WORD_COUNTS = { '6-9': 70, '10-13': 100, '14-17': 120 };

function buildText(lessonId, ageBand, amountCents = 1234) {
  const figures = { amountCents, amount: formatCompactCents(amountCents), subject: 'Corner Deli' };
  return LESSONS_BY_ID[lessonId].textByAgeBand[ageBand](figures);
}

test('the groups list every lesson once', () => {
  expect(LESSON_GROUPS.flatMap(({ lessonIds }) => lessonIds)).toEqual(LESSON_IDS);
});

describe.each(LESSON_IDS)('%s', (lessonId) => {
  describe.each(Object.entries(MAX_WORD_COUNTS))('ages %s', (ageBand, maxWordCount) => {
    test("the paragraphs use the kid's amount", () => {
      expect(buildText(lessonId, ageBand).paragraphs.join(' ')).toContain('$12.34');
    });

    test(`the paragraphs have at most ${maxWordCount} words`, () => {
      const words = buildText(lessonId, ageBand).paragraphs.join(' ').split(' ');

      expect(words.length).toBeLessThanOrEqual(maxWordCount);
    });

    test('the choices are distinct for any amount', () => {
      fc.assert(
        fc.property(fc.integer({ min: 1, max: 10_000_000 }), (amountCents) => {
          const { correctChoice, wrongChoices } = buildText(lessonId, ageBand, amountCents);
          expect(new Set([correctChoice, ...wrongChoices]).size).toBe(3);
        }),
      );
    });
  });
});
