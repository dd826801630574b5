import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { useCommandAction } from '../../hooks/useCommandAction';
import { Panel } from '../Panel';
import { Section } from '../Section';
import { ToggleRow } from '../ToggleRow';
import { MilestonesShortcut } from './MilestonesShortcut';

export function MilestonesSettingSection({ kid }: { kid: Kid }): ReactElement {
  const action = useCommandAction('setMilestonesEnabled');
  return (
    <Section title="Encouragement">
      <Panel>
        <ToggleRow
          icon="military-tech"
          title="Show streaks and badges"
          subtitle="For chores and saving, with no reminders"
          value={kid.milestonesEnabled}
          isPending={action.isPending}
          onChange={(enabled) => action.run({ kidId: kid.id, enabled })}
        />
      </Panel>
      <MilestonesShortcut kid={kid} />
    </Section>
  );
}
