import type { ReactElement } from 'react';
import type { Kid } from '../../domain/family/kid';
import { ChoiceChips, type ChoiceOption } from './ChoiceChips';

export function createKidOptions(kids: readonly Kid[]): ChoiceOption<string>[] {
  return kids.map((kid) => ({ value: kid.id, label: kid.firstName }));
}

interface KidPickerProps {
  kids: readonly Kid[];
  kidId: string | null;
  onChange: (kidId: string | null) => void;
  /** Adds a first chip, such as "Everyone", whose value is null. */
  allLabel?: string;
}

export function KidPicker({ kids, kidId, onChange, allLabel }: KidPickerProps): ReactElement {
  const options: ChoiceOption<string | null>[] = [
    ...(allLabel ? [{ value: null, label: allLabel }] : []),
    ...createKidOptions(kids),
  ];
  return (
    <ChoiceChips label="Kid" isScrollable options={options} value={kidId} onChange={onChange} />
  );
}
