import { type ReactElement, useContext } from 'react';
import { Pressable, View } from 'react-native';
import { useAppearance } from '../context/AppearanceContext';
import { type AvailabilityProps, useDisabledReason } from '../hooks/useDisabledReason';
import { OFFLINE_MESSAGE } from '../hooks/useIsOffline';
import { type ColorName, GRADIENTS } from '../theme/colors';
import { AppText } from './AppText';
import { GradientContext } from './BalanceCard';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

const VARIANTS = {
  primary: { backgroundClass: 'bg-brand', colorName: 'onBrand' },
  secondary: { backgroundClass: 'bg-raised', colorName: 'brand' },
  plain: { backgroundClass: 'bg-transparent', colorName: 'brand' },
  danger: { backgroundClass: 'bg-danger/[0.12]', colorName: 'danger' },
} satisfies Record<string, { backgroundClass: string; colorName: ColorName }>;

type ButtonVariant = keyof typeof VARIANTS;

export interface ButtonProps extends AvailabilityProps {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
  variant?: ButtonVariant;
  /** `compact` fits a row's trailing slot, and gives its disabled reason only to screen readers. */
  size?: 'regular' | 'compact';
  isPending?: boolean;
  /** For a label that repeats down a list: "Approve Feed the dog". */
  accessibilityLabel?: string;
  /** Layout only, such as `flex-1`. */
  className?: string;
}

function useButtonColors(variant: ButtonVariant): { backgroundClass: string; color: string } {
  const gradient = useContext(GradientContext);
  const { colors } = useAppearance();
  const { backgroundClass, colorName } = VARIANTS[variant];

  if (!gradient) return { backgroundClass, color: colors[colorName] };
  if (variant === 'primary') return { backgroundClass: 'bg-white', color: GRADIENTS[gradient][0] };
  return { backgroundClass: 'bg-black/20', color: colors.white };
}

export function Button(props: ButtonProps): ReactElement {
  const {
    label,
    icon,
    variant = 'primary',
    size = 'regular',
    isPending = false,
    className = '',
  } = props;
  const isOnGradient = useContext(GradientContext) !== null;
  const { backgroundClass, color } = useButtonColors(variant);
  const disabledReason = useDisabledReason(props);

  const sizeClasses = size === 'regular' && !isOnGradient ? 'min-h-[52px] px-5' : 'min-h-11 px-3.5';
  // The offline banner sits directly above a balance card, so its buttons do not repeat it.
  const isReasonVisible =
    size === 'regular' && !(isOnGradient && disabledReason === OFFLINE_MESSAGE);

  return (
    <View className={`gap-1.5 ${isOnGradient ? 'grow' : ''} ${className}`}>
      <Pressable
        role="button"
        aria-label={props.accessibilityLabel ?? label}
        aria-busy={isPending}
        accessibilityHint={disabledReason ?? undefined}
        disabled={isPending || disabledReason !== null}
        onPress={() => props.onPress()}
        className={`min-w-11 justify-center rounded-2xl py-2 active:opacity-70 ${sizeClasses} ${backgroundClass} ${disabledReason ? 'opacity-50' : ''}`}
      >
        <View
          className={`flex-row items-center justify-center gap-1.5 ${isPending ? 'opacity-0' : ''}`}
        >
          {icon && <Icon name={icon} size={20} color={color} />}
          <AppText variant="label" className="shrink text-center" style={{ color }}>
            {label}
          </AppText>
        </View>
        {isPending && (
          <View className="absolute inset-0 justify-center">
            <Spinner color={color} />
          </View>
        )}
      </Pressable>
      {disabledReason && isReasonVisible ? (
        <AppText variant="caption" tone={isOnGradient ? 'white' : 'muted'} className="text-center">
          {disabledReason}
        </AppText>
      ) : null}
    </View>
  );
}
