import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useVoiceOverAnnouncement } from '../hooks/useVoiceOverAnnouncement';
import { TINT_CLASSES, type Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  brand: 'info-outline',
  muted: 'info-outline',
  saving: 'savings',
  success: 'check-circle-outline',
  warning: 'warning-amber',
  danger: 'error-outline',
};

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Compact buttons, shown under the message. */
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'brand',
  icon,
  children,
}: NoticeProps): ReactElement {
  useVoiceOverAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={`flex-row gap-2.5 rounded-2xl px-3.5 py-3 ${TINT_CLASSES[tone]}`}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={20} tone={tone} />
      <View className="flex-1 justify-center gap-0.5">
        {title ? <AppText variant="label">{title}</AppText> : null}
        <AppText variant="caption" tone="foreground" weight={title ? 'regular' : 'medium'}>
          {message}
        </AppText>
        {children ? <View className="mt-2 flex-row flex-wrap gap-2">{children}</View> : null}
      </View>
    </View>
  );
}
