import { allowancesCollection } from '../../../domain/allowance/allowance';
import { addDays, type Day, DAYS_PER_WEEK } from '../../../domain/calendar/days';
import {
  type Chore,
  choresCollection,
  getChoreId,
  parseChoreId,
} from '../../../domain/chores/chore';
import { choreSeriesCollection, findDueDateFrom } from '../../../domain/chores/series';
import { kidsCollection } from '../../../domain/family/kid';
import { listAlertRuleDocuments } from '../alerts/subscriptions';
import type { DocumentKey } from '../core/prefetch';
import { predictKidId } from '../core/recordIds';
import { getEarliestSuccessorDay } from './instances';

/** Lists the chore and its kid. */
export function listChoreDocuments(choreId: string): DocumentKey[] {
  return [
    [choresCollection, choreId],
    [kidsCollection, predictKidId(choreId)],
  ];
}

export function listSeriesDocuments(choreId: string): DocumentKey[] {
  const idParts = parseChoreId(choreId);
  return idParts ? [[choreSeriesCollection, idParts.seriesId]] : [];
}

/** Lists the next instance of a daily and of a weekly series, because the schedule is not read yet. */
function listSuccessorDocuments(choreId: string): DocumentKey[] {
  const idParts = parseChoreId(choreId);
  if (!idParts) return [];
  return [1, DAYS_PER_WEEK].map((dayCount) => [
    choresCollection,
    getChoreId(idParts.seriesId, addDays(idParts.dueDate, dayCount)),
  ]);
}

/** Lists what `payChore` is expected to read, with the rules for the low-balance alert. */
export function listPayoutDocuments(familyId: string, choreIds: readonly string[]): DocumentKey[] {
  return [
    ...choreIds.flatMap((choreId): DocumentKey[] => [
      ...listChoreDocuments(choreId),
      ...listSeriesDocuments(choreId),
      ...listSuccessorDocuments(choreId),
      [allowancesCollection, predictKidId(choreId)],
    ]),
    ...listAlertRuleDocuments(familyId, 'balance_change'),
  ];
}

/** Lists what `listPayoutDocuments` can mispredict, as for a claimed, overdue or weekday `chore`. */
export function listDependentDocuments(chore: Chore, today: Day): DocumentKey[] {
  const keys: DocumentKey[] = [
    [kidsCollection, chore.kidId],
    [allowancesCollection, chore.kidId],
  ];
  const schedule = { ...chore, firstDueDate: chore.dueDate };
  const nextDueDate = findDueDateFrom(schedule, getEarliestSuccessorDay(chore, today));
  if (nextDueDate) keys.push([choresCollection, getChoreId(chore.seriesId, nextDueDate)]);
  return keys;
}
