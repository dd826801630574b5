import { type ReactElement, useState } from 'react';
import { useSharedDevices } from '../../hooks/household/useSharedDevices';
import { ListRow } from '../ListRow';
import { ShareDeviceSheet } from './ShareDeviceSheet';

/** Renders nothing on a device that this family already shares. */
export function ShareDeviceRow(): ReactElement | null {
  const { data } = useSharedDevices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!data || data.items.some((item) => item.isCurrentDevice)) return null;

  return (
    <>
      <ListRow
        icon="tablet-mac"
        title="Share this device"
        subtitle="For kids with no phone"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ShareDeviceSheet
          selectableMembers={data.selectableMembers}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
