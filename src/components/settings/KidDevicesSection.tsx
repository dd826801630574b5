import { type ReactElement, useState } from 'react';
import type { Device } from '../../../domain/auth/device';
import type { Kid } from '../../../domain/family/kid';
import { RenewPairingSheet } from '../account/RenewPairingSheet';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { Section } from '../Section';
import { DeviceRow } from './DeviceRow';

export function KidDevicesSection({ kid, devices }: { kid: Kid; devices: Device[] }): ReactElement {
  const [isPairing, setIsPairing] = useState(false);
  return (
    <Section title={`${kid.firstName}'s devices`}>
      <Panel>
        {devices.map((device) => (
          <DeviceRow key={device.id} device={device} />
        ))}
        <ListRow
          icon="add"
          title="Pair a device"
          subtitle={devices.length === 0 ? 'No device of their own' : undefined}
          accessibilityLabel={`Pair a device for ${kid.firstName}`}
          onPress={() => setIsPairing(true)}
        />
      </Panel>
      {isPairing && <RenewPairingSheet kid={kid} onClose={() => setIsPairing(false)} />}
    </Section>
  );
}
