import { type ReactElement, useState } from 'react';
import { type SharedDeviceItem, useSharedDevices } from '../../hooks/household/useSharedDevices';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { QueryView } from '../QueryView';
import { Section } from '../Section';
import { EditSharedDeviceSheet } from './EditSharedDeviceSheet';
import { ShareDeviceRow } from './ShareDeviceRow';

function describeSharedDevice({
  members,
  isCurrentDevice,
  isManageable,
}: SharedDeviceItem): string {
  return [
    isCurrentDevice && 'This device',
    members.map((member) => member.firstName).join(', '),
    !isManageable && 'Managed by the account owner',
  ]
    .filter(Boolean)
    .join(' · ');
}

export function SharedDevicesSection(): ReactElement {
  const query = useSharedDevices();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedItem = query.data?.items.find(({ id }) => id === selectedId);

  return (
    <Section title="Shared devices">
      <QueryView query={query} loadingRowCount={1}>
        {({ items, selectableMembers }) => (
          <Panel>
            {items.map((item) => (
              <ListRow
                key={item.id}
                icon="tablet-mac"
                title={item.name}
                subtitle={describeSharedDevice(item)}
                onPress={item.isManageable ? () => setSelectedId(item.id) : undefined}
              />
            ))}
            <ShareDeviceRow />
            {selectedItem && (
              <EditSharedDeviceSheet
                sharedDevice={selectedItem}
                selectableMembers={selectableMembers}
                onClose={() => setSelectedId(null)}
              />
            )}
          </Panel>
        )}
      </QueryView>
    </Section>
  );
}
