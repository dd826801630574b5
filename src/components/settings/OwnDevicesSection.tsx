import type { ReactElement } from 'react';
import type { Device } from '../../../domain/auth/device';
import { CommandButton } from '../CommandButton';
import { Panel } from '../Panel';
import { Section } from '../Section';
import { DeviceRow } from './DeviceRow';

export function OwnDevicesSection({ devices }: { devices: Device[] }): ReactElement {
  return (
    <Section title="Your devices">
      <Panel>
        {devices.map((device) => (
          <DeviceRow key={device.id} device={device} />
        ))}
        <CommandButton
          command="signOutEverywhere"
          input={{}}
          label="Sign out everywhere"
          variant="danger"
          size="compact"
          className="my-2"
          confirmation={{
            title: 'Sign out everywhere?',
            message:
              'This signs you out of all your devices, including this one. Your kids stay signed in.',
            confirmLabel: 'Sign out',
            isDestructive: true,
          }}
          successMessage="You're signed out on all your devices"
        />
      </Panel>
    </Section>
  );
}
