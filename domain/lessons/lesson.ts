import { calculateAge } from '../calendar/days';
import { formatCompactCents } from '../money/cents';
import { LESSONS_BY_ID } from './catalog';
import type { AgeBand, LessonDefinition, LessonFigures, LessonText } from './definition';
import type { LessonId } from './progress';
import { findLatestEvent, type LessonRecords } from './triggers';

/** A lesson's text for one kid. */
export interface Lesson
  extends Pick<LessonDefinition, 'title' | 'amountLabel'>, Omit<LessonText, 'wrongChoices'> {
  id: LessonId;
  figures: LessonFigures;
  /** True when the kid has no record for `figures` to come from. */
  isExample: boolean;
  /** In alphabetical order, so a choice's index does not reveal the answer. */
  choices: string[];
}

function getAgeBand(age: number): AgeBand {
  if (age <= 9) return '6-9';
  return age <= 13 ? '10-13' : '14-17';
}

export function buildLesson(id: LessonId, records: LessonRecords): Lesson {
  const { title, amountLabel, exampleFigures, textByAgeBand } = LESSONS_BY_ID[id];
  const event = findLatestEvent(id, records);
  const figures = event ?? exampleFigures;
  const buildText = textByAgeBand[getAgeBand(calculateAge(records.kid.dob, records.today))];
  const { wrongChoices, ...text } = buildText({
    ...figures,
    amount: formatCompactCents(figures.amountCents),
  });
  const choices = [text.correctChoice, ...wrongChoices].sort((first, second) =>
    first.localeCompare(second, 'en-US', { numeric: true }),
  );
  return { ...text, id, title, amountLabel, figures, isExample: event === null, choices };
}
