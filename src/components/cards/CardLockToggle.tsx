import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { useCommandAction } from '../../hooks/useCommandAction';
import { ToggleRow } from '../ToggleRow';

/** A parent's switch for the lock that covers both of a kid's cards. */
export function CardLockToggle({ kid }: { kid: Kid }): ReactElement {
  const { run, isPending } = useCommandAction('setCardLock');
  return (
    <ToggleRow
      icon={kid.cardLocked ? 'lock' : 'lock-open'}
      tone={kid.cardLocked ? 'danger' : 'brand'}
      title="Lock card"
      subtitle="One lock covers both cards"
      value={kid.cardLocked}
      isPending={isPending}
      onChange={(locked) => run({ kidId: kid.id, locked })}
    />
  );
}
