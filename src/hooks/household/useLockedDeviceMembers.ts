import { useEffect, useEffectEvent } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { MemberProfile, SharedDeviceCredential } from '../../../domain/household/sharedDevice';
import { useSharedDevice } from '../../context/SharedDeviceContext';
import { useShowToast } from '../../context/ShowToastContext';
import { mapQuery, type QueryResult } from '../queryResult';
import { useCommandQuery } from '../useCommandQuery';

/**
 * Lists who can unlock this device. The same request revokes a session that a restart or an
 * offline lock left on the server. An empty list means that the device was unlinked.
 */
export function useLockedDeviceMembers(
  credential: SharedDeviceCredential,
): QueryResult<MemberProfile[]> {
  const { saveRegistration } = useSharedDevice();
  const { showBoundary } = useErrorBoundary();
  const showToast = useShowToast();
  const query = mapQuery(useCommandQuery('lockSharedDevice', credential), ({ members }) => members);

  const syncRegistration = useEffectEvent((members: MemberProfile[]) => {
    const isUnlinked = members.length === 0;
    if (isUnlinked) showToast('This device is no longer shared');
    const memberIds = members.map((member) => member.id);
    saveRegistration(isUnlinked ? null : { credential, memberIds }).catch(showBoundary);
  });
  useEffect(() => {
    if (query.data) syncRegistration(query.data);
  }, [query.data]);

  return query;
}
