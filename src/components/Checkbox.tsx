import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface CheckboxProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Checkbox({ label, value, onChange }: CheckboxProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-3 py-1 active:opacity-60"
    >
      <Icon
        name={value ? 'check-box' : 'check-box-outline-blank'}
        tone={value ? 'brand' : 'muted'}
        size={28}
      />
      <AppText className="flex-1">{label}</AppText>
    </Pressable>
  );
}
