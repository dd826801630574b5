import { type ReactElement, useState } from 'react';
import { describeRequirement } from '../../../domain/chores/allowanceCondition';
import type { Kid } from '../../../domain/family/kid';
import { AllowanceStandingPanel } from '../chores/AllowanceStandingPanel';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { Section } from '../Section';
import { AllowanceConditionSheet } from './AllowanceConditionSheet';

export function AllowanceConditionSection({
  kid,
  title,
}: {
  kid: Kid;
  title: string;
}): ReactElement {
  const { allowanceCondition } = kid.choreSettings;
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Section title={title}>
      <Panel>
        <ListRow
          icon="link"
          title="Tie payday to chores"
          subtitle={
            allowanceCondition
              ? `It takes ${describeRequirement(allowanceCondition.requiredPercent)}`
              : 'Off. Paid no matter what'
          }
          onPress={() => setIsEditing(true)}
        />
      </Panel>
      <AllowanceStandingPanel kid={kid} />
      {isEditing && <AllowanceConditionSheet kid={kid} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
