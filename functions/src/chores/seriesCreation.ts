import { addDays, type Day, formatDay } from '../../../domain/calendar/days';
import { isAwayOn } from '../../../domain/chores/awayPeriods';
import { buildKidChoresQuery } from '../../../domain/chores/chore';
import {
  type ChoreFields,
  MAX_CLAIMABLE_SERIES_COUNT,
  MAX_OPEN_CHORES_PER_KID,
} from '../../../domain/chores/commands';
import { claimableSeriesQuery } from '../../../domain/chores/offers';
import {
  type ChoreSeries,
  choreSeriesCollection,
  findDueDateFrom,
  normalizeWeekdays,
} from '../../../domain/chores/series';
import { activeKidsQuery, kidsCollection } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import { notifyMember } from '../alerts/notify';
import { requireActiveKid } from '../core/access';
import { createFieldError, createStateError } from '../core/errors';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import { generateId } from '../core/hashing';
import type { PrefetchTarget } from '../core/prefetch';
import { generateKidRecordId } from '../core/recordIds';
import { createInstance } from './instances';
import { advanceSeries } from './series';

const MAX_DAYS_UNTIL_DUE = 366;

/** Validates the schedule in `fields`. For chosen weekdays, returns the first from `dueDate` on. */
export function resolveFirstDueDate(fields: ChoreFields, today: Day): Day {
  const { dueDate, repeat, weekdays = [] } = fields;
  if (dueDate < today) throw createFieldError('dueDate', 'Pick today or a later day');
  if (dueDate > addDays(today, MAX_DAYS_UNTIL_DUE)) {
    throw createFieldError('dueDate', 'Pick a day within the next year');
  }
  const firstDueDate = findDueDateFrom({ repeat, weekdays, firstDueDate: dueDate }, dueDate);
  if (!firstDueDate) throw createFieldError('weekdays', 'Pick at least one day');
  return firstDueDate;
}

export async function assertOpenChoreLimit(
  transaction: FamilyTransaction,
  kidId: string,
): Promise<void> {
  const openChores = await transaction.query(buildKidChoresQuery(kidId, ['open']));
  if (openChores.length >= MAX_OPEN_CHORES_PER_KID) {
    throw createStateError(`A kid can have up to ${MAX_OPEN_CHORES_PER_KID} open chores`);
  }
}

/** Lists what `requireActiveKid` and `assertOpenChoreLimit` read. */
export function listAssignmentTargets(kidId: string): PrefetchTarget[] {
  return [[kidsCollection, kidId], buildKidChoresQuery(kidId, ['open'])];
}

function createSeries(
  transaction: FamilyTransaction,
  kidId: string | null,
  fields: ChoreFields,
): ChoreSeries {
  return transaction.set(choreSeriesCollection, {
    id: kidId === null ? generateId() : generateKidRecordId(kidId),
    kidId,
    title: fields.title,
    rewardCents: fields.rewardCents,
    repeat: fields.repeat,
    weekdays: normalizeWeekdays(fields),
    firstDueDate: resolveFirstDueDate(fields, transaction.today),
    claimedDueDates: [],
    isPaused: false,
    nextRunAt: null,
  });
}

function describeTerms({ rewardCents, firstDueDate }: ChoreSeries): string {
  return `Earn ${formatCents(rewardCents)}. It's due ${formatDay(firstDueDate)}.`;
}

/** Returns the id of the series' first instance. */
export async function startSeries(
  transaction: FamilyTransaction,
  kidId: string,
  fields: ChoreFields,
): Promise<string> {
  const series = createSeries(transaction, kidId, fields);
  await requireActiveKid(transaction, kidId);
  await assertOpenChoreLimit(transaction, kidId);

  const chore = createInstance(transaction, series, kidId, series.firstDueDate);
  await advanceSeries(transaction, series);
  notifyMember(transaction, kidId, {
    title: `New chore: ${series.title}`,
    body: describeTerms(series),
    refType: 'chore',
    refId: chore.id,
  });
  return chore.id;
}

export async function startClaimableSeries(
  transaction: FamilyTransaction,
  fields: ChoreFields,
): Promise<void> {
  const [existingSeries, kids] = await Promise.all([
    transaction.query(claimableSeriesQuery),
    transaction.query(activeKidsQuery),
  ]);
  if (existingSeries.length >= MAX_CLAIMABLE_SERIES_COUNT) {
    throw createStateError(
      `Up to ${MAX_CLAIMABLE_SERIES_COUNT} chores can be up for grabs at once`,
    );
  }

  const series = createSeries(transaction, null, fields);
  await advanceSeries(transaction, series);
  for (const kid of kids) {
    if (isAwayOn(kid.choreSettings.awayPeriods, transaction.today)) continue;
    notifyMember(transaction, kid.id, {
      title: `Up for grabs: ${series.title}`,
      body: describeTerms(series),
      refType: 'choreOffer',
      refId: series.id,
    });
  }
}
