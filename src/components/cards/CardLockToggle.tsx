import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { useCardLock } from '../../hooks/cards/useCardLock';
import { ToggleRow } from '../ToggleRow';

/** A parent's switch for the lock that covers both of a kid's cards. */
export function CardLockToggle({ kid }: { kid: Kid }): ReactElement {
  const { toggleLock, isPending } = useCardLock(kid);
  return (
    <ToggleRow
      icon={kid.cardLocked ? 'lock' : 'lock-open'}
      tone={kid.cardLocked ? 'danger' : 'brand'}
      title="Lock card"
      subtitle={kid.cardLocked ? 'Every purchase is declined' : 'Stops both cards right away'}
      value={kid.cardLocked}
      isPending={isPending}
      onChange={toggleLock}
    />
  );
}
