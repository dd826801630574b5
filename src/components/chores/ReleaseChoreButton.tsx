import type { ReactElement } from 'react';
import type { Chore } from '../../../domain/chores/chore';
import { getDisplayStatus } from '../../../domain/chores/displayStatus';
import { useCloseScreen } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useClock';
import { CommandButton } from '../CommandButton';

/** Renders only for a claimed, open chore. Releasing deletes the instance, so it leaves the screen. */
export function ReleaseChoreButton({ chore }: { chore: Chore }): ReactElement | null {
  const closeScreen = useCloseScreen();
  const today = useToday();
  if (!chore.isClaimed || getDisplayStatus(chore, today) !== 'open') return null;
  return (
    <CommandButton
      command="releaseChore"
      input={{ choreId: chore.id }}
      label="Put it back up for grabs"
      variant="plain"
      successMessage={`“${chore.title}” is up for grabs again`}
      onSuccess={closeScreen}
    />
  );
}
