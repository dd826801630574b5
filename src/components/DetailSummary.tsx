import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { TextTone, Tone } from '../theme/tones';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface DetailSummaryProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Already formatted: "+$5.00". */
  amount?: string;
  amountTone?: TextTone;
  /** Usually a `StatusPill`. */
  children?: ReactNode;
}

/** The centered top of a record's detail screen. */
export function DetailSummary({
  icon,
  tone,
  title,
  amount,
  amountTone,
  children,
}: DetailSummaryProps): ReactElement {
  return (
    <View className="items-center gap-2 py-2">
      <IconTile icon={icon} tone={tone} size={64} />
      {amount ? (
        <AppText variant="display" tone={amountTone} numberOfLines={1} adjustsFontSizeToFit>
          {amount}
        </AppText>
      ) : null}
      <AppText variant="heading" className="max-w-full text-center">
        {title}
      </AppText>
      {children}
    </View>
  );
}
