import type { ReactElement } from 'react';
import { SharedDevicesSection } from '../../components/household/SharedDevicesSection';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { KidDevicesSection } from '../../components/settings/KidDevicesSection';
import { OwnDevicesSection } from '../../components/settings/OwnDevicesSection';
import { useDeviceGroups } from '../../hooks/account/useDeviceGroups';

export function DevicesScreen(): ReactElement {
  const query = useDeviceGroups();
  return (
    <Screen title="Devices">
      <QueryView query={query}>
        {({ ownDevices, kidGroups }) => (
          <>
            <Notice message="Lost a device, or see one you don't know? Unlink it and it loses access right away." />
            <OwnDevicesSection devices={ownDevices} />
            <SharedDevicesSection />
            {kidGroups.map(({ kid, devices }) => (
              <KidDevicesSection key={kid.id} kid={kid} devices={devices} />
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
