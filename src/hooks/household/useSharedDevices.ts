import {
  canManageSharedDevice,
  listMemberProfiles,
  type MemberProfile,
  type SharedDevice,
  sharedDevicesQuery,
} from '../../../domain/household/sharedDevice';
import { useSession } from '../../context/SessionContext';
import { useSharedDevice } from '../../context/SharedDeviceContext';
import { combineQueries, mapQuery, type QueryResult } from '../queryResult';
import { useCollection } from '../useCollection';
import { useFamily, useKids } from '../useFamily';

export interface SharedDeviceItem extends SharedDevice {
  members: MemberProfile[];
  isCurrentDevice: boolean;
  isManageable: boolean;
}

interface SharedDevices {
  items: SharedDeviceItem[];
  /** The members whom the signed-in parent may put on a device. */
  selectableMembers: MemberProfile[];
}

export function useSharedDevices(): QueryResult<SharedDevices> {
  const { memberId } = useSession();
  const { registration } = useSharedDevice();
  const query = combineQueries({
    sharedDevices: useCollection(sharedDevicesQuery),
    family: useFamily(),
    kids: useKids(),
  });

  return mapQuery(query, ({ sharedDevices, family, kids }) => {
    const profiles = listMemberProfiles(family, kids);
    return {
      items: sharedDevices.map((sharedDevice) => ({
        ...sharedDevice,
        members: profiles.filter(({ id }) => sharedDevice.memberIds.includes(id)),
        isCurrentDevice: sharedDevice.id === registration?.credential.sharedDeviceId,
        isManageable: canManageSharedDevice(family, memberId, sharedDevice.memberIds),
      })),
      selectableMembers: profiles.filter(({ id }) => canManageSharedDevice(family, memberId, [id])),
    };
  });
}
