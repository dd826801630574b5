import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { BalanceCard } from '../../components/BalanceCard';
import { DetailRow } from '../../components/DetailRow';
import { Logo } from '../../components/Logo';
import { Panel } from '../../components/Panel';
import { useAppearance } from '../../context/AppearanceContext';
import type { LaunchSummary } from '../../services/deviceStorage';

interface LaunchScreenProps {
  /** Undefined while it is being read, and null when nothing is cached. */
  summary: LaunchSummary | null | undefined;
}

/** The first paint. It must not import zod, Firebase, Reanimated, icons or navigation. */
export function LaunchScreen({ summary }: LaunchScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { colors } = useAppearance();

  if (!summary) {
    return (
      <View className="flex-1 items-center justify-center gap-4 bg-background">
        {summary === null && (
          <>
            <Logo />
            <AppText variant="caption">Opening…</AppText>
          </>
        )}
      </View>
    );
  }

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      <View className="w-full max-w-column gap-4 self-center px-3 pt-4 xs:px-5">
        <View className="min-h-12 flex-row items-center gap-3">
          <View className="h-[46px] w-[46px] items-center justify-center rounded-full bg-raised">
            <ActivityIndicator aria-label="Updating" color={colors.brand} />
          </View>
          <View className="flex-1">
            <AppText variant="overline">Updating</AppText>
            <AppText variant="title" numberOfLines={1}>
              {summary.title}
            </AppText>
          </View>
        </View>
        <BalanceCard {...summary.mainBalance} />
        {summary.otherBalances.length > 0 && (
          <Panel>
            {summary.otherBalances.map(({ label, amount }, index) => (
              <DetailRow key={index} label={label} value={amount} />
            ))}
          </Panel>
        )}
      </View>
    </View>
  );
}
