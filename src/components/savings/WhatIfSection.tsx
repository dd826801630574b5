import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import type { Goal } from '../../../domain/vault/goal';
import { useProjectionInput } from '../../hooks/savings/useSavings';
import { QueryView } from '../QueryView';
import { Section } from '../Section';
import { ProjectionPanel } from './ProjectionPanel';

interface WhatIfSectionProps {
  kid: Kid;
  goal: Goal;
  goals: readonly Goal[];
}

export function WhatIfSection({ kid, goal, goals }: WhatIfSectionProps): ReactElement {
  const query = useProjectionInput(kid, goal, goals);
  return (
    <Section title="What if?">
      <QueryView query={query}>{(input) => <ProjectionPanel input={input} />}</QueryView>
    </Section>
  );
}
