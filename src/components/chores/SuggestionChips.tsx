import type { ReactElement } from 'react';
import type { ChoreFields } from '../../../domain/chores/commands';
import { ChoiceChips } from '../ChoiceChips';
import { FieldFrame } from '../form/FieldFrame';
import { inferChoreIcon } from './choreIcons';

const LABEL = 'Ideas for their age';

interface SuggestionChipsProps {
  suggestions: readonly ChoreFields[];
  selectedTitle: string;
  onSelect: (suggestion: ChoreFields) => void;
}

export function SuggestionChips({
  suggestions,
  selectedTitle,
  onSelect,
}: SuggestionChipsProps): ReactElement {
  const options = suggestions.map((suggestion) => ({
    value: suggestion,
    label: suggestion.title,
    icon: inferChoreIcon(suggestion.title),
  }));
  return (
    <FieldFrame label={LABEL}>
      <ChoiceChips
        label={LABEL}
        isScrollable
        options={options}
        value={suggestions.find(({ title }) => title === selectedTitle)}
        onChange={onSelect}
      />
    </FieldFrame>
  );
}
