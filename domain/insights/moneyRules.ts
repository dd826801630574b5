import { CATEGORY_LABELS } from '../cards/categories';
import { formatCents } from '../money/cents';
import type { Insight, InsightContext, InsightRule } from './insight';
import { calculateSharePercent } from './totals';

const MIN_DECLINE_COUNT = 2;
const MAGNITUDE_PER_DECLINE = 10;
const MIN_PURCHASE_COUNT = 3;
const MIN_OVERSPENDING_PERCENT = 10;
const MIN_SAVING_PERCENT = 5;
const MIN_TOP_CATEGORY_PERCENT = 30;

function detectDeclines({ kidName, totals }: InsightContext): Insight | null {
  if (totals.declineCount < MIN_DECLINE_COUNT) return null;
  return {
    kind: 'declines',
    sentiment: 'negative',
    magnitude: Math.min(totals.declineCount * MAGNITUDE_PER_DECLINE, 100),
    title: `${kidName}'s card was declined ${totals.declineCount} times`,
    detail: 'Activity shows the reason for each one',
  };
}

function detectOverspending({ kidName, totals }: InsightContext): Insight | null {
  const { spentCents, incomeCents } = totals;
  const excessPercent = calculateSharePercent(spentCents - incomeCents, spentCents);
  if (excessPercent === null || excessPercent < MIN_OVERSPENDING_PERCENT) return null;
  return {
    kind: 'overspending',
    sentiment: 'negative',
    magnitude: excessPercent,
    title: `${kidName} spent more than came in`,
    detail: `${formatCents(spentCents)} spent, ${formatCents(incomeCents)} received`,
  };
}

function detectVaultWithdrawal({ kidName, totals }: InsightContext): Insight | null {
  const withdrawnCents = -totals.savedCents;
  const fundingPercent = calculateSharePercent(withdrawnCents, withdrawnCents + totals.incomeCents);
  if (fundingPercent === null || withdrawnCents === 0) return null;
  return {
    kind: 'vault_withdrawal',
    sentiment: 'neutral',
    magnitude: fundingPercent,
    title: `${kidName} used ${formatCents(withdrawnCents)} of savings`,
    detail: 'More left the vault than went in',
  };
}

function detectSavingRate({ kidName, totals }: InsightContext): Insight | null {
  const savedPercent = calculateSharePercent(totals.savedCents, totals.incomeCents);
  if (savedPercent === null || savedPercent < MIN_SAVING_PERCENT) return null;
  return {
    kind: 'saving_rate',
    sentiment: 'positive',
    magnitude: savedPercent,
    title: `${kidName} saved ${savedPercent}% of what came in`,
    detail: `${formatCents(totals.savedCents)} of ${formatCents(totals.incomeCents)}`,
  };
}

function detectTopCategory({ kidName, totals }: InsightContext): Insight | null {
  const [topSpending] = totals.categories;
  if (!topSpending || topSpending.category === 'other') return null;
  if (totals.purchaseCount < MIN_PURCHASE_COUNT) return null;

  const sharePercent = calculateSharePercent(topSpending.spentCents, totals.spentCents);
  if (sharePercent === null || sharePercent < MIN_TOP_CATEGORY_PERCENT) return null;
  return {
    kind: 'top_category',
    sentiment: 'neutral',
    magnitude: sharePercent,
    title: `${CATEGORY_LABELS[topSpending.category]} took ${sharePercent}% of ${kidName}'s spending`,
    detail: `${formatCents(topSpending.spentCents)} of ${formatCents(totals.spentCents)}`,
  };
}

export const MONEY_RULES: InsightRule[] = [
  detectDeclines,
  detectOverspending,
  detectVaultWithdrawal,
  detectSavingRate,
  detectTopCategory,
];
