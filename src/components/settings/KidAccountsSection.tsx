import { type ReactElement, useState } from 'react';
import { describePairingStatus } from '../../../domain/auth/pairingStatus';
import { MAX_KID_COUNT } from '../../../domain/family/kid';
import { sharedDevicesQuery } from '../../../domain/household/sharedDevice';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useClock';
import { useCollection } from '../../hooks/useCollection';
import { useKids } from '../../hooks/useFamily';
import { ListRow } from '../ListRow';
import { MemberAvatar } from '../MemberAvatar';
import { Panel } from '../Panel';
import { QueryView } from '../QueryView';
import { Section } from '../Section';
import { KidAccountSheet } from './KidAccountSheet';

export function KidAccountsSection(): ReactElement {
  const navigation = useAppNavigation();
  const kidsQuery = useKids();
  const { data: sharedDevices = [] } = useCollection(sharedDevicesQuery);
  const sharedMemberIds = sharedDevices.flatMap((sharedDevice) => sharedDevice.memberIds);
  const now = useNow();
  const [selectedKidId, setSelectedKidId] = useState<string | null>(null);
  const selectedKid = kidsQuery.data?.find((kid) => kid.id === selectedKidId);

  return (
    <Section title="Kids">
      <QueryView query={kidsQuery} loadingRowCount={2}>
        {(kids) => (
          <Panel>
            {kids.map((kid) => (
              <ListRow
                key={kid.id}
                leading={<MemberAvatar name={kid.firstName} color={kid.avatarColor} size={40} />}
                title={kid.firstName}
                subtitle={describePairingStatus(kid, now, sharedMemberIds.includes(kid.id))}
                onPress={() => setSelectedKidId(kid.id)}
              />
            ))}
            {kids.length < MAX_KID_COUNT && (
              <ListRow
                icon="person-add"
                title="Add a kid"
                onPress={() => navigation.navigate('AddKid')}
              />
            )}
          </Panel>
        )}
      </QueryView>
      {selectedKid && <KidAccountSheet kid={selectedKid} onClose={() => setSelectedKidId(null)} />}
    </Section>
  );
}
