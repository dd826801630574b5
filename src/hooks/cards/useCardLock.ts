import type { Kid } from '../../../domain/family/kid';
import { useCommandAction } from '../useCommandAction';

interface CardLock {
  toggleLock: () => Promise<boolean>;
  isPending: boolean;
}

export function useCardLock(kid: Kid): CardLock {
  const { run, isPending } = useCommandAction('setCardLock');
  const locked = !kid.cardLocked;
  const successMessage = `${kid.firstName}'s card is ${locked ? 'locked' : 'on again'}`;
  return { toggleLock: () => run({ kidId: kid.id, locked }, { successMessage }), isPending };
}
