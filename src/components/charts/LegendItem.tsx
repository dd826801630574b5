import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../AppText';
import { LegendSwatch } from './LegendSwatch';

export function LegendItem({ label, color }: { label: string; color: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <LegendSwatch color={color} />
      <AppText variant="caption" tone="foreground" weight="medium">
        {label}
      </AppText>
    </View>
  );
}
