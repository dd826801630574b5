/** The semantic color of a tile, pill, banner or bar. */
export type Tone = 'brand' | 'saving' | 'success' | 'danger' | 'warning' | 'muted';

/** The color of text or an icon. */
export type TextTone = Tone | 'foreground' | 'onBrand' | 'white';

// Tailwind generates only the class names that appear in the source in full.
export const TEXT_CLASSES: Record<TextTone, string> = {
  foreground: 'text-foreground',
  onBrand: 'text-on-brand',
  white: 'text-white',
  brand: 'text-brand',
  saving: 'text-saving',
  success: 'text-success',
  danger: 'text-danger',
  warning: 'text-warning',
  muted: 'text-muted',
};

export const TINT_CLASSES: Record<Tone, string> = {
  brand: 'bg-brand/[0.12]',
  saving: 'bg-saving/[0.12]',
  success: 'bg-success/[0.12]',
  danger: 'bg-danger/[0.12]',
  warning: 'bg-warning-tint/[0.18]',
  muted: 'bg-muted/[0.12]',
};
