import type { AttributionContext } from '../../../domain/household/attribution';
import { useSession } from '../../context/SessionContext';
import { selectFamilyFields } from '../../store/balancesSlice';
import { useAppSelector } from '../../store/store';

/** Reads the balance cache, so it is cheap enough for list rows. */
export function useAttributionContext(): AttributionContext {
  const { memberId } = useSession();
  const parentNamesById = useAppSelector((state) => selectFamilyFields(state)?.parentNamesById);
  return { viewerId: memberId, parentNamesById: parentNamesById ?? {} };
}
