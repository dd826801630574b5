import { type ReactElement, useState } from 'react';
import { MAX_KID_COUNT } from '../../../domain/family/kid';
import { useKidAccounts } from '../../hooks/account/useKidAccounts';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { KidAccountSheet } from '../family/KidAccountSheet';
import { ListRow } from '../ListRow';
import { MemberAvatar } from '../MemberAvatar';
import { Panel } from '../Panel';
import { QueryView } from '../QueryView';
import { Section } from '../Section';

export function KidAccountsSection(): ReactElement {
  const navigation = useAppNavigation();
  const kidsQuery = useKidAccounts();
  const [selectedKidId, setSelectedKidId] = useState<string | null>(null);
  const selectedKid = kidsQuery.data?.find((kid) => kid.id === selectedKidId);

  function openKidDetail(kidId: string): void {
    setSelectedKidId(null);
    navigation.navigate('KidDetail', { kidId });
  }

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
                subtitle={kid.pairingStatus}
                onPress={() => setSelectedKidId(kid.id)}
              />
            ))}
            {kids.length < MAX_KID_COUNT && (
              <ListRow
                icon="person-add"
                title="Add kid"
                onPress={() => navigation.navigate('AddKid')}
              />
            )}
          </Panel>
        )}
      </QueryView>
      {selectedKid && (
        <KidAccountSheet kid={selectedKid} onClose={() => setSelectedKidId(null)}>
          <ListRow
            icon="tune"
            title="Money and rules"
            subtitle="Balances, allowance and limits"
            onPress={() => openKidDetail(selectedKid.id)}
          />
        </KidAccountSheet>
      )}
    </Section>
  );
}
