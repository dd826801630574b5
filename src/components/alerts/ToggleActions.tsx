import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** Compact buttons under a `ToggleRow`, aligned with its title. */
export function ToggleActions({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap gap-2 pb-2 pl-[52px]">{children}</View>;
}
