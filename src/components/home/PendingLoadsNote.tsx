import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { describeArrival } from '../../../domain/bank/transferLabels';
import type { Family } from '../../../domain/family/family';
import { formatCents } from '../../../domain/money/cents';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useClock';
import { BalanceNote } from '../BalanceCardParts';
import { Icon } from '../Icon';

/** Describes the oldest pending load, and opens the transfer history. */
export function PendingLoadsNote({ family }: { family: Family }): ReactElement | null {
  const navigation = useAppNavigation();
  const today = useToday();
  const { pendingLoads } = family.forecastInputs;
  const [nextLoad] = pendingLoads;
  if (!nextLoad) return null;

  const arrival = `${formatCents(nextLoad.amountCents)} ${describeArrival(nextLoad.expectedAt, today)}`;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Transfers')}
      className="-my-2.5 min-h-11 flex-row items-center py-2.5 active:opacity-70"
    >
      <View className="shrink">
        <BalanceNote
          icon="schedule"
          text={pendingLoads.length > 1 ? `${arrival}, with more on the way` : arrival}
        />
      </View>
      <Icon name="chevron-right" size={18} tone="white" />
    </Pressable>
  );
}
