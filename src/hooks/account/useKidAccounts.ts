import { describePairingStatus } from '../../../domain/auth/pairingStatus';
import type { Kid } from '../../../domain/family/kid';
import { sharedDevicesQuery } from '../../../domain/household/sharedDevice';
import { mapQuery, type QueryResult } from '../queryResult';
import { useNow } from '../useClock';
import { useCollection } from '../useCollection';
import { useKids } from '../useFamily';

/** The active kids, each with a description of where they are signed in. */
export function useKidAccounts(): QueryResult<(Kid & { pairingStatus: string })[]> {
  const now = useNow();
  // Not combined with `useKids`, so that the cached kids still render offline.
  const { data: sharedDevices = [] } = useCollection(sharedDevicesQuery);
  const sharedMemberIds = sharedDevices.flatMap((sharedDevice) => sharedDevice.memberIds);

  return mapQuery(useKids(), (kids) =>
    kids.map((kid) => ({
      ...kid,
      pairingStatus: describePairingStatus(kid, now, sharedMemberIds.includes(kid.id)),
    })),
  );
}
