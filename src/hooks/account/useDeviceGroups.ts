import type { Device } from '../../../domain/auth/device';
import { devicesQuery } from '../../../domain/auth/queries';
import type { Kid } from '../../../domain/family/kid';
import { useSession } from '../../context/SessionContext';
import { combineQueries, mapQuery, type QueryResult } from '../queryResult';
import { useCollection } from '../useCollection';
import { useKids } from '../useFamily';

interface DeviceGroups {
  ownDevices: Device[];
  kidGroups: { kid: Kid; devices: Device[] }[];
}

/** Omits sessions on shared devices, which are listed once each, apart from any member. */
function filterByMember(devices: Device[], memberId: string): Device[] {
  return devices.filter((device) => device.memberId === memberId && !device.sharedDeviceId);
}

export function useDeviceGroups(): QueryResult<DeviceGroups> {
  const { memberId } = useSession();
  const query = combineQueries({ devices: useCollection(devicesQuery), kids: useKids() });

  return mapQuery(query, ({ devices, kids }) => ({
    ownDevices: filterByMember(devices, memberId),
    kidGroups: kids.map((kid) => ({ kid, devices: filterByMember(devices, kid.id) })),
  }));
}
