import {
  ALERT_KINDS_BY_EVENT_TYPE,
  type AlertEvent,
  alertRulesCollection,
  getAlertRuleId,
  matchesAlertSettings,
  resolveAlertSettings,
} from '../../../domain/alerts/alertRule';
import type { FamilyTransaction } from '../core/FamilyTransaction';
import type { DocumentKey } from '../core/prefetch';
import { predictParentIds } from '../core/recordIds';

function listRuleIds(parentIds: readonly string[], eventType: AlertEvent['type']): string[] {
  return parentIds.flatMap((parentId) =>
    ALERT_KINDS_BY_EVENT_TYPE[eventType].map((kind) => getAlertRuleId(parentId, kind)),
  );
}

/** Lists what `listSubscribedParentIds` is expected to read for an event of `eventType`. */
export function listAlertRuleDocuments(
  familyId: string,
  eventType: AlertEvent['type'],
): DocumentKey[] {
  return listRuleIds(predictParentIds(familyId), eventType).map((id) => [alertRulesCollection, id]);
}

export async function listSubscribedParentIds(
  transaction: FamilyTransaction,
  event: AlertEvent,
): Promise<string[]> {
  const { parentIds } = transaction.family;
  const rules = await transaction.getAll(alertRulesCollection, listRuleIds(parentIds, event.type));
  return parentIds.filter((parentId) =>
    matchesAlertSettings(event, resolveAlertSettings(rules, parentId)),
  );
}
