import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TextTone } from '../theme/tones';
import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  value: string | ReactElement;
  tone?: TextTone;
}

export function DetailRow({ label, value, tone }: DetailRowProps): ReactElement {
  return (
    <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-4 px-1 py-2.5">
      <AppText tone="muted" className="shrink">
        {label}
      </AppText>
      {typeof value === 'string' ? (
        <AppText variant="label" tone={tone} className="shrink">
          {value}
        </AppText>
      ) : (
        value
      )}
    </View>
  );
}
