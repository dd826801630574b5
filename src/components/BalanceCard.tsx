import { LinearGradient } from 'expo-linear-gradient';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { FLOATING_SHADOW, type GradientName, GRADIENTS } from '../theme/colors';
import { AppText } from './AppText';

/** The enclosing card's gradient, from which buttons take their colors. Null outside a card. */
export const GradientContext = createContext<GradientName | null>(null);

interface GradientCardProps {
  gradient?: GradientName;
  children: ReactNode;
}

export function GradientCard({ gradient = 'brand', children }: GradientCardProps): ReactElement {
  return (
    <GradientContext value={gradient}>
      <View className="rounded-[28px]" style={{ boxShadow: FLOATING_SHADOW }}>
        <LinearGradient
          colors={GRADIENTS[gradient]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={{ borderRadius: 28, padding: 20, gap: 2 }}
        >
          {children}
        </LinearGradient>
      </View>
    </GradientContext>
  );
}

interface BalanceCardProps {
  label: string;
  /** Already formatted: "$142.50". */
  amount: string;
  gradient?: GradientName;
  /** Top right: a `BalanceBadge`. */
  badge?: ReactNode;
  /** Below the amount: `BalanceNote` lines. */
  notes?: ReactNode;
  /** The bottom row: `Button`s or `BalanceTile`s, which stack when they do not fit. */
  children?: ReactNode;
}

export function BalanceCard({
  label,
  amount,
  gradient,
  badge,
  notes,
  children,
}: BalanceCardProps): ReactElement {
  return (
    <GradientCard gradient={gradient}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="overline" tone="white">
          {label}
        </AppText>
        {badge}
      </View>
      <AppText
        testID="balance-amount"
        variant="display"
        tone="white"
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {amount}
      </AppText>
      {notes}
      {children ? <View className="mt-3 flex-row flex-wrap gap-2.5">{children}</View> : null}
    </GradientCard>
  );
}
