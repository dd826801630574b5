import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { TEXT_CLASSES, type TextTone } from '../theme/tones';

const WEIGHT_CLASSES = {
  regular: 'font-normal',
  medium: 'font-medium',
  bold: 'font-bold',
  heavy: 'font-black',
};

interface VariantStyle {
  className: string;
  weight: keyof typeof WEIGHT_CLASSES;
  tone: TextTone;
  /** Text that is already large scales less with the system's text size. */
  maxScale: number;
}

// prettier-ignore
const VARIANTS = {
  display: { className: 'text-[42px] leading-[50px] tracking-[-1px]', weight: 'heavy', tone: 'foreground', maxScale: 1.2 },
  title: { className: 'text-[24px] leading-[30px] tracking-[-0.4px]', weight: 'heavy', tone: 'foreground', maxScale: 1.5 },
  heading: { className: 'text-[18px] leading-[24px]', weight: 'bold', tone: 'foreground', maxScale: 1.6 },
  amount: { className: 'text-[16px] leading-[22px]', weight: 'bold', tone: 'foreground', maxScale: 1.6 },
  label: { className: 'text-[15px] leading-[20px]', weight: 'bold', tone: 'foreground', maxScale: 2 },
  body: { className: 'text-[15px] leading-[22px]', weight: 'regular', tone: 'foreground', maxScale: 2 },
  caption: { className: 'text-[13px] leading-[18px]', weight: 'regular', tone: 'muted', maxScale: 2 },
  small: { className: 'text-[12px] leading-[16px]', weight: 'bold', tone: 'muted', maxScale: 2 },
  overline: { className: 'text-[12px] leading-[16px] uppercase tracking-[1.2px]', weight: 'bold', tone: 'brand', maxScale: 2 },
} satisfies Record<string, VariantStyle>;

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: TextTone;
  weight?: keyof typeof WEIGHT_CLASSES;
}

/** Set size, color and weight through props. `className` is for layout and alignment. */
export function AppText({
  variant = 'body',
  tone,
  weight,
  className = '',
  ...textProps
}: AppTextProps): ReactElement {
  const defaults = VARIANTS[variant];
  const toneClass = TEXT_CLASSES[tone ?? defaults.tone];
  const weightClass = WEIGHT_CLASSES[weight ?? defaults.weight];
  return (
    <Text
      maxFontSizeMultiplier={defaults.maxScale}
      className={`${defaults.className} ${toneClass} ${weightClass} ${className}`}
      {...textProps}
    />
  );
}
