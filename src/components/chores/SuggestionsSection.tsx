import { type ReactElement, useState } from 'react';
import { REPEAT_LABELS } from '../../../domain/chores/choreText';
import { formatCents } from '../../../domain/money/cents';
import type { KidChoreSuggestion } from '../../hooks/chores/useParentChores';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { Section } from '../Section';
import { inferChoreIcon } from './choreIcons';
import { NewChoreSheet } from './NewChoreSheet';

/** Each row opens the new-chore sheet, filled in and ready to submit. */
export function SuggestionsSection({
  suggestions,
}: {
  suggestions: readonly KidChoreSuggestion[];
}): ReactElement {
  const [selectedSuggestion, setSelectedSuggestion] = useState<KidChoreSuggestion | null>(null);
  return (
    <Section title="Ideas to assign">
      <Panel>
        {suggestions.map(({ kid, fields }) => (
          <ListRow
            key={`${kid.id}/${fields.title}`}
            icon={inferChoreIcon(fields.title)}
            tone="saving"
            title={fields.title}
            subtitle={`For ${kid.firstName} · ${REPEAT_LABELS[fields.repeat]} · ${formatCents(fields.rewardCents)}`}
            onPress={() => setSelectedSuggestion({ kid, fields })}
          />
        ))}
      </Panel>
      {selectedSuggestion && (
        <NewChoreSheet
          initialKidId={selectedSuggestion.kid.id}
          initialFields={selectedSuggestion.fields}
          onClose={() => setSelectedSuggestion(null)}
        />
      )}
    </Section>
  );
}
