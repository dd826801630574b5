import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { CommandButton } from '../CommandButton';
import { ListRow } from '../ListRow';

/** The kid's side of the card lock, which has no unlock control. */
export function KidLockRow({ kid }: { kid: Kid }): ReactElement {
  if (kid.cardLocked) {
    return (
      <ListRow
        icon="lock"
        tone="danger"
        title="Your card is locked"
        subtitle="Ask a parent to unlock it"
      />
    );
  }
  return (
    <ListRow
      icon="lock-open"
      title="Lost or stolen?"
      subtitle="Lock it so no one can use it"
      trailing={
        <CommandButton
          command="setCardLock"
          input={{ kidId: kid.id, locked: true }}
          label="Lock"
          accessibilityLabel="Lock my card"
          size="compact"
          variant="secondary"
          confirmation={{
            title: 'Lock your card?',
            message:
              "Both of your cards stop working, and we'll tell a parent. Only a parent can unlock or replace them.",
            confirmLabel: 'Lock it',
            isDestructive: true,
          }}
          successMessage="Card locked"
        />
      }
    />
  );
}
