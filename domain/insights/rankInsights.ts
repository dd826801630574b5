import { CHORE_RULES } from './choreRules';
import type { Insight, InsightContext } from './insight';
import { MONEY_RULES } from './moneyRules';
import { TREND_RULES } from './trendRules';

const RULES = [...TREND_RULES, ...MONEY_RULES, ...CHORE_RULES];

/** A problem outranks progress of the same magnitude, and progress outranks a plain fact. */
const SENTIMENT_WEIGHTS: Record<Insight['sentiment'], number> = {
  negative: 4,
  positive: 2,
  neutral: 1,
};

function calculateScore({ sentiment, magnitude }: Insight): number {
  return SENTIMENT_WEIGHTS[sentiment] * magnitude;
}

/** Lists the insights that the figures support, most important first. */
export function rankInsights(context: InsightContext): Insight[] {
  return RULES.map((detectInsight) => detectInsight(context))
    .filter((insight) => insight !== null)
    .sort((first, second) => calculateScore(second) - calculateScore(first));
}
