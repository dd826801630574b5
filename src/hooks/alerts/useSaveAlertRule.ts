import {
  type AlertKind,
  alertRulesCollection,
  getAlertRuleId,
} from '../../../domain/alerts/alertRule';
import { useSession } from '../../context/SessionContext';
import { useDocumentWriter } from '../useDocumentWriter';
import type { AlertSetting } from './useAlertSettings';

/** Returns a function that saves the parent's rule of `kind`, and resolves to whether it did. */
export function useSaveAlertRule(kind: AlertKind): (setting: AlertSetting) => Promise<boolean> {
  const { familyId, memberId: parentId } = useSession();
  const { saveDocument } = useDocumentWriter(alertRulesCollection);
  return ({ enabled, thresholdCents }) =>
    saveDocument({
      id: getAlertRuleId(parentId, kind),
      familyId,
      parentId,
      kind,
      enabled,
      thresholdCents,
    });
}
