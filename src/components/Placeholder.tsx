import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../theme/tones';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface PlaceholderProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  message: string;
  /** A button for that next step. */
  children?: ReactNode;
}

/** Replaces content that is empty, missing or unavailable. */
export function Placeholder({
  icon,
  tone,
  title,
  message,
  children,
}: PlaceholderProps): ReactElement {
  return (
    <View className="items-center gap-1.5 px-3 py-7">
      <IconTile icon={icon} tone={tone} size={60} />
      <AppText variant="heading" className="mt-2 text-center">
        {title}
      </AppText>
      <AppText tone="muted" className="max-w-[320px] text-center">
        {message}
      </AppText>
      {children ? <View className="mt-3 gap-2">{children}</View> : null}
    </View>
  );
}
