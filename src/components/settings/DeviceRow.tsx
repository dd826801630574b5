import type { ReactElement } from 'react';
import type { Device } from '../../../domain/auth/device';
import { formatInlineDay } from '../../../domain/calendar/dayLabels';
import { formatTime } from '../../../domain/calendar/timeLabels';
import { getDayInTimeZone } from '../../../domain/calendar/timeZones';
import { useSession } from '../../context/SessionContext';
import { useTimeZone, useToday } from '../../hooks/useClock';
import { CommandButton } from '../CommandButton';
import { ListRow } from '../ListRow';
import { StatusPill } from '../StatusPill';

function UnlinkButton({ device }: { device: Device }): ReactElement {
  const credential = device.role === 'kid' ? 'a new pairing code' : 'a code from your e-mail';
  return (
    <CommandButton
      command="unlinkDevice"
      input={{ deviceId: device.id }}
      label="Unlink"
      accessibilityLabel={`Unlink ${device.name}`}
      variant="secondary"
      size="compact"
      confirmation={{
        title: `Unlink ${device.name}?`,
        message: `It's signed out right away, and needs ${credential} to get back in.`,
        confirmLabel: 'Unlink',
        isDestructive: true,
      }}
      successMessage="Device unlinked"
    />
  );
}

export function DeviceRow({ device }: { device: Device }): ReactElement {
  const isCurrentDevice = device.id === useSession().deviceId;
  const timeZone = useTimeZone();
  const signInDay = formatInlineDay(getDayInTimeZone(device.createdAt, timeZone), useToday());

  return (
    <ListRow
      icon="smartphone"
      title={device.name}
      subtitle={`Since ${signInDay}, ${formatTime(device.createdAt, timeZone)}`}
      trailing={
        isCurrentDevice ? (
          <StatusPill label="This one" tone="success" />
        ) : (
          <UnlinkButton device={device} />
        )
      }
    />
  );
}
