import { addDays, type Day, getMonth } from '../calendar/days';
import type { Kid } from '../family/kid';
import { buildInsightContext } from '../insights/report';
import { rankInsights } from '../insights/rankInsights';
import { getRollupId, type Rollup } from '../ledger/rollup';
import type { KidRecap, Recap } from './recap';
import { selectTalkingPoint } from './talkingPoints';

interface RecapSources {
  weekStart: Day;
  kids: readonly Kid[];
  rollups: readonly Rollup[];
  previousRecap: Recap | null;
}

/** The rollups that cover the week and the one before it, which trends are measured against. */
export function listRecapRollupIds(kidId: string, weekStart: Day): string[] {
  const months = new Set([getMonth(addDays(weekStart, -7)), getMonth(addDays(weekStart, 6))]);
  return [...months].map((month) => getRollupId(kidId, month));
}

function buildKidRecap(kid: Kid, { weekStart, rollups, previousRecap }: RecapSources): KidRecap {
  const kidRollups = rollups.filter(({ kidId }) => kidId === kid.id);
  const context = buildInsightContext(kidRollups, {
    kid,
    lastDay: addDays(weekStart, 6),
    dayCount: 7,
  });
  const previousPoint = previousRecap?.kids.find(({ kidId }) => kidId === kid.id)?.talkingPoint;
  const { totals } = context;
  return {
    kidId: kid.id,
    firstName: kid.firstName,
    avatarColor: kid.avatarColor,
    incomeCents: totals.incomeCents,
    savedCents: totals.savedCents,
    spentCents: totals.spentCents,
    approvedChoreCount: totals.approvedChoreCount,
    finishedChoreCount: totals.finishedChoreCount,
    talkingPoint: selectTalkingPoint(kid.firstName, rankInsights(context), previousPoint),
  };
}

export function buildRecap(sources: RecapSources): Recap {
  const { weekStart, kids } = sources;
  return { id: weekStart, weekStart, kids: kids.map((kid) => buildKidRecap(kid, sources)) };
}
