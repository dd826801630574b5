import type { ReactElement, ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import type { TextTone, Tone } from '../theme/tones';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';

export interface RowLabelProps {
  title: string;
  /** Text, which may contain nested `AppText` spans. */
  subtitle?: ReactNode;
  icon?: IconName;
  /** The color of the icon's tile. */
  tone?: Tone;
  /** Replaces the icon tile, such as with a `MemberAvatar`. */
  leading?: ReactNode;
}

export const ROW_CLASSES = 'min-h-[58px] flex-row items-center gap-3 py-2';

/** The start of every row: an icon tile or avatar, a title and a subtitle. */
export function RowLabel({ title, subtitle, icon, tone, leading }: RowLabelProps): ReactElement {
  return (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View className="flex-1">
        <AppText variant="label">{title}</AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </View>
    </>
  );
}

const LEADING_WIDTH = 52;
/** With less room than this for its text, a row wraps `trailing` onto a line of its own. */
const MIN_TEXT_WIDTH = 100;

interface ListRowProps extends RowLabelProps {
  /** A short value at the end of the row, usually an amount. */
  value?: string;
  valueTone?: TextTone;
  /** Sits beside the pressable area, so it can hold buttons. */
  trailing?: ReactNode;
  /** Spans the width under the row: a `ProgressBar` or more buttons. */
  footer?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { value, valueTone, trailing, footer, onPress } = props;
  const { fontScale } = useWindowDimensions();
  const contentStyle = { flexBasis: LEADING_WIDTH + MIN_TEXT_WIDTH * fontScale };
  const hasChevron = onPress && !value && !trailing;
  const content = (
    <>
      <RowLabel {...props} />
      {value ? (
        <AppText variant="amount" tone={valueTone} className="max-w-[50%] text-right">
          {value}
        </AppText>
      ) : null}
      {hasChevron && <Icon name="chevron-right" tone="muted" />}
    </>
  );

  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-end gap-x-2.5">
        {onPress ? (
          <Pressable
            role="button"
            aria-label={props.accessibilityLabel}
            onPress={() => onPress()}
            className={`shrink grow active:opacity-60 ${ROW_CLASSES}`}
            style={contentStyle}
          >
            {content}
          </Pressable>
        ) : (
          <View accessible className={`shrink grow ${ROW_CLASSES}`} style={contentStyle}>
            {content}
          </View>
        )}
        {trailing ? <View className="flex-row items-center gap-2 py-1.5">{trailing}</View> : null}
      </View>
      {footer ? <View className="gap-2 pb-2.5">{footer}</View> : null}
    </View>
  );
}
