import type { Day } from '../calendar/days';
import { getDayInTimeZone } from '../calendar/timeZones';
import type { Category } from '../cards/categories';
import { getHoldCents, type Purchase } from '../cards/purchase';
import type { Kid } from '../family/kid';
import type { EntryKind, LedgerEntry } from '../ledger/entry';
import { detectRecurrences } from '../repeatingCharges/detection';
import type { MerchantHistory } from '../repeatingCharges/merchantHistory';
import type { Goal } from '../vault/goal';
import type { LessonFigures } from './definition';
import type { LessonId } from './progress';

export interface LessonRecords {
  kid: Kid;
  today: Day;
  /** Among the entries of one day, the first in this list supplies a lesson's figures. */
  entries: readonly LedgerEntry[];
  goals: readonly Goal[];
  pendingPurchases: readonly Purchase[];
  merchantHistories: readonly MerchantHistory[];
}

/** An event in the kid's own records that a lesson explains. */
export interface LessonEvent extends LessonFigures {
  /** Null for figures that describe no event, which therefore cause no offer. */
  day: Day | null;
  /** The id of the chore, payday, goal or purchase. */
  sourceId?: string;
}

interface LessonTrigger {
  /** The kind of ledger entry that `listEvents` reads. */
  entryKind?: EntryKind;
  listEvents(records: LessonRecords): LessonEvent[];
}

const DISCRETIONARY_CATEGORIES: readonly Category[] = [
  'food',
  'fast_food',
  'entertainment',
  'gaming',
  'shopping',
];

function createEntryTrigger(kind: EntryKind, categories?: readonly Category[]): LessonTrigger {
  return {
    entryKind: kind,
    listEvents: ({ entries }) =>
      entries
        .filter((entry) => entry.kind === kind)
        .filter(({ category }) => !categories || (category && categories.includes(category)))
        .map((entry) => ({
          day: entry.day,
          sourceId: entry.sourceId,
          amountCents: entry.decline?.attemptedCents ?? Math.abs(entry.amountCents),
          subject: entry.merchant ?? entry.description ?? '',
        })),
  };
}

function listGoalEvents({ goals, kid }: LessonRecords): LessonEvent[] {
  return goals.map((goal) => ({
    day: getDayInTimeZone(goal.createdAt, kid.timeZone),
    sourceId: goal.id,
    amountCents: goal.targetCents - goal.savedCents,
    subject: goal.name,
  }));
}

function listHoldEvents({ pendingPurchases }: LessonRecords): LessonEvent[] {
  return pendingPurchases.map((purchase) => ({
    day: purchase.day,
    sourceId: purchase.id,
    amountCents: getHoldCents(purchase),
    subject: purchase.merchant,
  }));
}

function listRepeatingChargeEvents({ merchantHistories, today }: LessonRecords): LessonEvent[] {
  return merchantHistories.flatMap(({ merchant, charges }) => {
    const latestIds = detectRecurrences(charges, today).map(
      ({ latestPurchaseId }) => latestPurchaseId,
    );
    return charges
      .filter(({ purchaseId }) => latestIds.includes(purchaseId))
      .map(({ day, purchaseId, amountCents }) => ({
        day,
        sourceId: purchaseId,
        amountCents,
        subject: merchant,
      }));
  });
}

function listCardLockEvents({ kid, today }: LessonRecords): LessonEvent[] {
  return [
    { day: kid.cardLocked ? today : null, amountCents: kid.spendCents, subject: 'Spending money' },
  ];
}

export const TRIGGERS_BY_LESSON_ID: Record<LessonId, LessonTrigger> = {
  earning: createEntryTrigger('chore'),
  payday: createEntryTrigger('allowance'),
  goal: { listEvents: listGoalEvents },
  interest: createEntryTrigger('interest'),
  card: createEntryTrigger('purchase'),
  needs_and_wants: createEntryTrigger('purchase', DISCRETIONARY_CATEGORIES),
  tips_and_tax: createEntryTrigger('purchase_increase'),
  repeating_charge: { listEvents: listRepeatingChargeEvents },
  pending_hold: { listEvents: listHoldEvents },
  decline: createEntryTrigger('decline'),
  refund: createEntryTrigger('refund'),
  card_safety: { listEvents: listCardLockEvents },
};

/** Ignores an event with no amount, such as a $0 card check or a goal that has been reached. */
export function findLatestEvent(lessonId: LessonId, records: LessonRecords): LessonEvent | null {
  const events = TRIGGERS_BY_LESSON_ID[lessonId]
    .listEvents(records)
    .filter(({ amountCents }) => amountCents > 0)
    .sort((first, second) => (second.day ?? '').localeCompare(first.day ?? ''));
  return events[0] ?? null;
}
