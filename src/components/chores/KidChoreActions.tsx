import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { Chore } from '../../../domain/chores/chore';
import { Button, type ButtonProps } from '../Button';
import { SubmitChoreButton } from './SubmitChoreButton';
import { SubmitChoreSheet } from './SubmitChoreSheet';

interface KidChoreActionsProps extends Pick<ButtonProps, 'size'> {
  chore: Chore;
}

/** Both ways to submit `chore`: with a note or photo, or in one tap. */
export function KidChoreActions({ chore, size }: KidChoreActionsProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Note or photo"
        accessibilityLabel={`Note or photo: ${chore.title}`}
        variant="secondary"
        size={size}
        className="grow"
        requiresConnection
        onPress={() => setIsSheetOpen(true)}
      />
      <SubmitChoreButton chore={chore} size={size} className="grow" />
      {isSheetOpen && <SubmitChoreSheet chore={chore} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
