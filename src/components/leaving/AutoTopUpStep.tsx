import { type ReactElement, useState } from 'react';
import { CommandButton } from '../CommandButton';
import { ListRow } from '../ListRow';
import { ChecklistStep } from './ChecklistStep';

/** Renders nothing for a family that opened the checklist without automatic top-up running. */
export function AutoTopUpStep({ isActive }: { isActive: boolean }): ReactElement | null {
  const [wasActiveOnMount] = useState(isActive);
  if (!isActive && !wasActiveOnMount) return null;

  return (
    <ChecklistStep
      title="Turn off automatic top-up"
      explanation="So that no more money comes in from your bank."
      isComplete={!isActive}
      completedTitle="Automatic top-up is stopped"
    >
      <ListRow
        icon="autorenew"
        title="Top-up is on"
        trailing={
          <CommandButton
            command="disableAutoTopUp"
            input={{}}
            label="Turn off"
            accessibilityLabel="Turn off automatic top-up"
            size="compact"
          />
        }
      />
    </ChecklistStep>
  );
}
