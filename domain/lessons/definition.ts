import type { Cents } from '../money/cents';

export type AgeBand = '6-9' | '10-13' | '14-17';

/** The values that a lesson's text interpolates. */
export interface LessonFigures {
  /** Always positive. */
  amountCents: Cents;
  /** What the amount refers to: a merchant, a chore's title or a goal's name. */
  subject: string;
}

export interface LessonText {
  paragraphs: string[];
  question: string;
  correctChoice: string;
  wrongChoices: [string, string];
  /** Shown after any answer, so it must not assume which one was picked. */
  explanation: string;
}

export interface LessonDefinition {
  title: string;
  summary: string;
  /** Names `amountCents` on screen. */
  amountLabel: string;
  /** Used until the kid has a record of their own. */
  exampleFigures: LessonFigures;
  /** `amount` is `amountCents`, formatted. */
  textByAgeBand: Record<AgeBand, (figures: LessonFigures & { amount: string }) => LessonText>;
}
