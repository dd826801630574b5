import type { Insight, InsightKind } from '../insights/insight';
import type { TalkingPoint } from './recap';

/** Open questions, so that none of them reads as blame. */
const QUESTIONS_BY_KIND: Record<InsightKind, string> = {
  declines: 'What could you check before you get to the register?',
  overspending: 'Which thing you bought was most worth it, and which would you skip next time?',
  missed_chores: 'Which chore is the hardest to fit in, and what would make it easier?',
  vault_withdrawal: 'What did you use your savings for, and was it worth the wait?',
  saving_trend: 'What made saving easier or harder than the week before?',
  spending_trend: 'What was different about the things you wanted last week?',
  saving_rate: 'What are you saving for, and how will it feel to get there?',
  completed_chores: 'Which job were you proudest of?',
  top_category: 'If you had that money back, would you spend it the same way?',
  chore_earnings: 'Does money you earned feel different from money you were given?',
};

/** Takes the top-ranked insight, or the next one when the top repeats `previousPoint`'s kind. */
export function selectTalkingPoint(
  kidName: string,
  rankedInsights: readonly Insight[],
  previousPoint: TalkingPoint | undefined,
): TalkingPoint {
  const insight =
    rankedInsights.find(({ kind }) => kind !== previousPoint?.insightKind) ?? rankedInsights[0];
  if (!insight) {
    return {
      insightKind: null,
      title: `Nothing stood out in ${kidName}'s week`,
      question: 'If you could save up for one thing, what would it be?',
    };
  }
  return {
    insightKind: insight.kind,
    title: insight.title,
    question: QUESTIONS_BY_KIND[insight.kind],
  };
}
