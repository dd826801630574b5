import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentParent } from '../../hooks/useFamily';
import { ListRow } from '../ListRow';
import { MemberAvatar } from '../MemberAvatar';
import { Panel } from '../Panel';
import { QueryView } from '../QueryView';

export function ProfileSummary(): ReactElement {
  const navigation = useAppNavigation();
  const parentQuery = useCurrentParent();
  return (
    <QueryView query={parentQuery} loadingRowCount={1}>
      {({ legalName, email }) => (
        <Panel>
          <ListRow
            leading={<MemberAvatar name={legalName ?? email} size={52} />}
            title={legalName ?? email}
            subtitle="Profile and address"
            onPress={() => navigation.navigate('Profile')}
          />
        </Panel>
      )}
    </QueryView>
  );
}
