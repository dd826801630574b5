import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';

/** Hidden from screen readers: the control around it reports `aria-busy`. */
export function Spinner({ color }: { color?: string }): ReactElement {
  const { colors } = useAppearance();
  return <ActivityIndicator aria-hidden color={color ?? colors.brand} />;
}
