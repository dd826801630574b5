import type { AvatarColor } from '../../domain/family/kid';

export type ColorScheme = 'light' | 'dark';

const LIGHT_PALETTE = {
  background: '#F5F7FF',
  surface: '#FFFFFF',
  raised: '#E8ECFF',
  border: '#E3E7FA',
  /** The outline of a control, at 3:1 against `surface`. */
  outline: '#868CAB',
  foreground: '#1E1B4B',
  muted: '#585C7E',
  brand: '#4F46E5',
  onBrand: '#FFFFFF',
  saving: '#B45309',
  success: '#047857',
  danger: '#B91C1C',
  warning: '#92600A',
  /** For tinted backgrounds, where the dark `warning` would look gray. */
  warningTint: '#F59E0B',
  /** Text on gradients and avatars. */
  white: '#FFFFFF',
};

export type ColorName = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorName, string>;

/** tailwind.config.js turns each name into classes such as `bg-surface` and `text-on-brand`. */
export const PALETTES: Record<ColorScheme, Palette> = {
  light: LIGHT_PALETTE,
  dark: {
    background: '#070913',
    surface: '#0E1324',
    raised: '#181F38',
    border: '#1F2742',
    outline: '#626D8A',
    foreground: '#F1F5F9',
    muted: '#9AA5BD',
    brand: '#A5B4FC',
    onBrand: '#1E1B4B',
    saving: '#FB923C',
    success: '#34D399',
    danger: '#F87171',
    warning: '#FBBF24',
    warningTint: LIGHT_PALETTE.warningTint,
    white: LIGHT_PALETTE.white,
  },
};

export const AVATAR_COLORS: Record<AvatarColor, string> = {
  pink: '#BE185D',
  teal: '#0F766E',
  amber: LIGHT_PALETTE.saving,
  violet: '#6D28D9',
  blue: '#0369A1',
  green: '#15803D',
};

/** Start and end colors. They are the same in both schemes, and carry white text. */
export const GRADIENTS = {
  brand: [LIGHT_PALETTE.brand, AVATAR_COLORS.violet],
  saving: [LIGHT_PALETTE.saving, '#7C2D12'],
} as const;
export type GradientName = keyof typeof GRADIENTS;

const { light, dark } = PALETTES;

/** Series colors in order of use. The last one is neutral, for "Other". */
export const CHART_COLORS: Record<ColorScheme, readonly string[]> = {
  light: [
    light.brand,
    light.saving,
    light.success,
    AVATAR_COLORS.pink,
    AVATAR_COLORS.blue,
    light.muted,
  ],
  dark: [dark.brand, dark.saving, dark.success, '#F472B6', '#38BDF8', dark.muted],
};

/** The `boxShadow` of whatever floats above the background. */
export const FLOATING_SHADOW = `0 8px 24px ${LIGHT_PALETTE.brand}2E`;
