import type { ReactElement } from 'react';
import { SignOutButton } from '../../components/account/SignOutButton';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { HelpSection } from '../../components/settings/HelpSection';
import { KidAccountsSection } from '../../components/settings/KidAccountsSection';
import { MoneySection } from '../../components/settings/MoneySection';
import { PreferencesSection } from '../../components/settings/PreferencesSection';
import { ProfileSummary } from '../../components/settings/ProfileSummary';
import { SecuritySection } from '../../components/settings/SecuritySection';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen title="Settings">
      <ProfileSummary />
      <MoneySection />
      <KidAccountsSection />
      <PreferencesSection />
      <SecuritySection />
      <HelpSection />
      <SignOutButton />
      <Panel>
        <ListRow
          icon="no-accounts"
          tone="danger"
          title="Close family account"
          subtitle="Your money comes back first"
          onPress={() => navigation.navigate('CloseFamily')}
        />
      </Panel>
    </Screen>
  );
}
