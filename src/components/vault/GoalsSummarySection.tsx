import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { Section } from '../Section';
import { GoalList } from './GoalList';

const MAX_ROW_COUNT = 3;

/** The first goals, for Kid Home. */
export function GoalsSummarySection({ kid }: { kid: Kid }): ReactElement {
  const openTab = useOpenTab();
  return (
    <Section title="Goals" action={{ label: 'Open vault', onPress: () => openTab('Vault') }}>
      <GoalList kid={kid} maxRowCount={MAX_ROW_COUNT} />
    </Section>
  );
}
