import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { Section } from '../Section';
import { ShareDeviceRow } from './ShareDeviceRow';

export function HouseholdSection(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Section title="Household">
      <Panel>
        <ListRow
          icon="groups"
          title="Family members"
          subtitle="Parents, kids and invitations"
          onPress={() => navigation.navigate('FamilyMembers')}
        />
        <ShareDeviceRow />
      </Panel>
    </Section>
  );
}
