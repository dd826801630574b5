import type { ReactElement } from 'react';
import { AlertRulesSection } from '../../components/alerts/AlertRulesSection';
import { PushPermissionNotice } from '../../components/alerts/PushPermissionNotice';
import { UrgentAlertsSection } from '../../components/alerts/UrgentAlertsSection';
import { QueryView } from '../../components/QueryView';
import { RecapSettingsSection } from '../../components/recap/RecapSettingsSection';
import { Screen } from '../../components/Screen';
import { useAlertSettings } from '../../hooks/alerts/useAlertSettings';

export function AlertSettingsScreen(): ReactElement {
  const query = useAlertSettings();
  return (
    <Screen title="Alerts">
      <PushPermissionNotice />
      <QueryView query={query} loadingRowCount={5}>
        {({ parent, settings, preferences }) => (
          <>
            <AlertRulesSection settings={settings} />
            <UrgentAlertsSection parent={parent} preferences={preferences} />
            <RecapSettingsSection />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
