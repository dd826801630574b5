import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { Kid } from '../../../domain/family/kid';
import { Button } from '../Button';
import { ChoreSettingsButton } from './ChoreSettingsButton';
import { NewChoreSheet } from './NewChoreSheet';
import { ParentChoreList } from './ParentChoreList';

/** A parent's view of one kid's chores. Render it in a scrolling `Screen`. */
export function KidChoresTab({ kid }: { kid: Kid }): ReactElement {
  const [isCreating, setIsCreating] = useState(false);
  return (
    <>
      <View className="flex-row items-center gap-2">
        <Button
          label="New chore"
          icon="add"
          variant="secondary"
          size="compact"
          className="grow"
          requiresConnection
          onPress={() => setIsCreating(true)}
        />
        <ChoreSettingsButton kidId={kid.id} />
      </View>
      <ParentChoreList kidId={kid.id} />
      {isCreating && <NewChoreSheet initialKidId={kid.id} onClose={() => setIsCreating(false)} />}
    </>
  );
}
