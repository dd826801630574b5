import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getExpectedSettlementDay, SETTLEMENT_BUSINESS_DAYS } from '../../../domain/bank/transfer';
import { formatDay } from '../../../domain/calendar/days';
import { useToday } from '../../hooks/useClock';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** The expected day of a transfer that starts today: "Available Tue, Jan 12 (3 business days)". */
export function SettlementNote({ prefix }: { prefix: string }): ReactElement {
  const expectedDay = getExpectedSettlementDay(useToday());
  return (
    <View className="flex-row items-center gap-2 px-1">
      <Icon name="event" size={18} tone="brand" />
      <AppText variant="caption" tone="foreground" weight="medium" className="shrink">
        {`${prefix} ${formatDay(expectedDay)} (${SETTLEMENT_BUSINESS_DAYS} business days)`}
      </AppText>
    </View>
  );
}
