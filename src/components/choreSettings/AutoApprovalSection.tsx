import { type ReactElement, useState } from 'react';
import { formatDelay } from '../../../domain/chores/settingsText';
import type { Kid } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import { useCommandAction } from '../../hooks/useCommandAction';
import { Panel } from '../Panel';
import { Section } from '../Section';
import { ToggleRow } from '../ToggleRow';
import { AutoApprovalSheet } from './AutoApprovalSheet';

export function AutoApprovalSection({ kid }: { kid: Kid }): ReactElement {
  const { autoApproval } = kid.choreSettings;
  const [isEditing, setIsEditing] = useState(false);
  const action = useCommandAction('setAutoApproval');
  const editAction = { label: 'Edit', onPress: () => setIsEditing(true) };
  return (
    <Section title="Approval" action={autoApproval ? editAction : undefined}>
      <Panel>
        <ToggleRow
          icon="done-all"
          title="Approve automatically"
          subtitle={
            autoApproval
              ? `Up to ${formatCents(autoApproval.maxRewardCents)}, after ${formatDelay(autoApproval.delayHours)}`
              : 'Off. You approve every chore'
          }
          value={autoApproval !== null}
          isPending={action.isPending}
          onChange={(isEnabled) =>
            isEnabled ? setIsEditing(true) : action.run({ kidId: kid.id, autoApproval: null })
          }
        />
      </Panel>
      {isEditing && <AutoApprovalSheet kid={kid} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
