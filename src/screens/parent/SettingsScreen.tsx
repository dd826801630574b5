import type { ReactElement } from 'react';
import { SignOutButton } from '../../components/account/SignOutButton';
import { HouseholdSection } from '../../components/household/HouseholdSection';
import { LeaveFamilyButton } from '../../components/household/LeaveFamilyButton';
import { ListRow } from '../../components/ListRow';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { HelpSection } from '../../components/settings/HelpSection';
import { KidAccountsSection } from '../../components/settings/KidAccountsSection';
import { MoneySection } from '../../components/settings/MoneySection';
import { PreferencesSection } from '../../components/settings/PreferencesSection';
import { ProfileSummary } from '../../components/settings/ProfileSummary';
import { SecuritySection } from '../../components/settings/SecuritySection';
import { useIsOwner } from '../../hooks/household/useIsOwner';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const isOwner = useIsOwner();
  return (
    <Screen title="Settings">
      <ProfileSummary />
      <MoneySection />
      <HouseholdSection />
      <KidAccountsSection />
      <PreferencesSection />
      <SecuritySection />
      <HelpSection />
      <SignOutButton />
      {isOwner ? (
        <Panel>
          <ListRow
            icon="no-accounts"
            tone="danger"
            title="Close family account"
            subtitle="Your money comes back first"
            onPress={() => navigation.navigate('CloseFamily')}
          />
        </Panel>
      ) : (
        <LeaveFamilyButton variant="danger" />
      )}
    </Screen>
  );
}
