import { type ReactElement, useState } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { Button } from '../Button';
import { NewChoreSheet } from './NewChoreSheet';
import { ParentChoreList } from './ParentChoreList';

/** A parent's view of one kid's chores. Render it in a scrolling `Screen`. */
export function KidChoresTab({ kid }: { kid: Kid }): ReactElement {
  const [isCreating, setIsCreating] = useState(false);
  return (
    <>
      <Button
        label="New chore"
        icon="add"
        variant="secondary"
        requiresConnection
        onPress={() => setIsCreating(true)}
      />
      <ParentChoreList kidId={kid.id} />
      {isCreating && <NewChoreSheet initialKidId={kid.id} onClose={() => setIsCreating(false)} />}
    </>
  );
}
