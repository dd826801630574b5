import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { CommandButton } from '../CommandButton';
import { ListRow } from '../ListRow';
import { MemberAvatar } from '../MemberAvatar';
import { ChecklistStep } from './ChecklistStep';

export function LockCardsStep({ kids }: { kids: Kid[] }): ReactElement {
  const unlockedKids = kids.filter((kid) => !kid.cardLocked);
  return (
    <ChecklistStep
      title="Lock the cards"
      explanation="Optional. It stops new purchases."
      isComplete={unlockedKids.length === 0}
      completedTitle="No card can be used"
    >
      {unlockedKids.map((kid) => (
        <ListRow
          key={kid.id}
          leading={<MemberAvatar name={kid.firstName} color={kid.avatarColor} />}
          title={kid.firstName}
          subtitle="Card on"
          trailing={
            <CommandButton
              command="setCardLock"
              input={{ kidId: kid.id, locked: true }}
              label="Lock"
              accessibilityLabel={`Lock ${kid.firstName}'s card`}
              variant="secondary"
              size="compact"
            />
          }
        />
      ))}
    </ChecklistStep>
  );
}
