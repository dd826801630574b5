import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Icon } from './Icon';
import { ROW_CLASSES, RowLabel, type RowLabelProps } from './ListRow';

interface RadioRowProps extends RowLabelProps {
  isSelected: boolean;
  onSelect: () => void;
}

/** One of several options that are too long for chips. */
export function RadioRow({ isSelected, onSelect, ...labelProps }: RadioRowProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect()}
      className={`active:opacity-60 ${ROW_CLASSES}`}
    >
      <RowLabel {...labelProps} />
      <Icon
        name={isSelected ? 'check-circle' : 'radio-button-unchecked'}
        tone={isSelected ? 'brand' : 'muted'}
        size={24}
      />
    </Pressable>
  );
}
