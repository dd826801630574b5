import {
  type AlertKind,
  alertRulesQuery,
  type AlertSettings,
  resolveAlertSettings,
} from '../../../domain/alerts/alertRule';
import { type Preferences, preferencesCollection } from '../../../domain/alerts/preferences';
import type { Parent } from '../../../domain/family/parent';
import { useSession } from '../../context/SessionContext';
import { combineQueries, mapQuery, type QueryResult } from '../queryResult';
import { useCollection } from '../useCollection';
import { useDocument } from '../useDocument';
import { useCurrentParent } from '../useFamily';

export type AlertSetting = AlertSettings[AlertKind];

interface ParentAlertSettings {
  parent: Parent;
  settings: AlertSettings;
  preferences: Preferences;
}

/** The signed-in parent's rules and delivery preferences, with the defaults filled in. */
export function useAlertSettings(): QueryResult<ParentAlertSettings> {
  const { memberId } = useSession();
  const documents = combineQueries({
    parent: useCurrentParent(),
    rules: useCollection(alertRulesQuery),
    preferences: useDocument(preferencesCollection, memberId),
  });
  return mapQuery(documents, ({ parent, rules, preferences }) => ({
    parent,
    settings: resolveAlertSettings(rules, memberId),
    preferences: preferences ?? preferencesCollection.schema.parse({ id: memberId }),
  }));
}
