import { selectCachedBalances } from '../../store/balancesSlice';
import { useAppSelector } from '../../store/store';

/** False for the second parent and for kids. */
export function useIsOwner(): boolean {
  return useAppSelector((state) => selectCachedBalances(state)?.parent?.isOwner ?? false);
}
