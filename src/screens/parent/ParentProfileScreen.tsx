import type { ReactElement } from 'react';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { IdentitySection } from '../../components/settings/IdentitySection';
import { ProfileForm } from '../../components/settings/ProfileForm';
import { combineQueries } from '../../hooks/queryResult';
import { useCloseScreen } from '../../hooks/useAppNavigation';
import { useCurrentParent, useFamily } from '../../hooks/useFamily';

export function ParentProfileScreen(): ReactElement {
  const closeScreen = useCloseScreen();
  const query = combineQueries({ family: useFamily(), parent: useCurrentParent() });
  return (
    <Screen title="Profile">
      <QueryView query={query}>
        {({ family, parent }) => (
          <>
            <IdentitySection parent={parent} />
            <ProfileForm familyName={family.name} address={parent.address} onSaved={closeScreen} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
