import type { ReactElement } from 'react';
import { View } from 'react-native';

export function LegendSwatch({ color }: { color: string }): ReactElement {
  return <View className="h-2.5 w-2.5 rounded-[3px]" style={{ backgroundColor: color }} />;
}
