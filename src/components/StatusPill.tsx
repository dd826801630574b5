import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TINT_CLASSES, type Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

/** How one status of a record is shown. */
export interface StatusStyle {
  label: string;
  icon: IconName;
  tone: Tone;
}

interface StatusPillProps extends Partial<StatusStyle> {
  label: string;
}

/** The label stays in the text color: some tones are below 4.5:1 on their own tint. */
export function StatusPill({ label, tone = 'muted', icon }: StatusPillProps): ReactElement {
  return (
    <View className="flex-row">
      <View
        className={`shrink flex-row items-center gap-1.5 rounded-full px-2.5 py-1 ${TINT_CLASSES[tone]}`}
      >
        <Icon name={icon ?? 'circle'} size={icon ? 14 : 8} tone={tone} />
        <AppText variant="small" tone="foreground" className="shrink">
          {label}
        </AppText>
      </View>
    </View>
  );
}
