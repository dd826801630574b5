import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Allowance } from '../../../domain/allowance/allowance';
import type { PaySchedule } from '../../../domain/allowance/schedule';
import { listUpcomingPaydays } from '../../../domain/allowance/upcomingPaydays';
import { type Day, formatDay } from '../../../domain/calendar/days';
import { listGiftShares, sumGiftShares } from '../../../domain/savings/giving';
import { useToday } from '../../hooks/useClock';
import { useGoals } from '../../hooks/vault/useGoals';
import { AppText } from '../AppText';
import { Panel } from '../Panel';
import { Section } from '../Section';
import { SplitRows } from './SplitRows';

const PREVIEW_PAYDAY_COUNT = 3;

interface PaydayPreviewProps {
  terms: PaySchedule & Pick<Allowance, 'kidId' | 'amountCents' | 'vaultPercent'>;
  fromDay: Day;
}

export function PaydayPreview({ terms, fromDay }: PaydayPreviewProps): ReactElement {
  const today = useToday();
  const { data: goals = [] } = useGoals(terms.kidId);
  return (
    <Section title="Next paydays">
      <Panel>
        <View role="list" aria-label="Next paydays" className="flex-row gap-2 pb-1 pt-2">
          {listUpcomingPaydays(terms, fromDay, PREVIEW_PAYDAY_COUNT).map((day) => (
            <View
              key={day}
              accessible
              role="listitem"
              className="flex-1 items-center rounded-2xl bg-raised px-1 py-2.5"
            >
              <AppText variant="overline">
                {day === today ? 'Today' : formatDay(day, 'ddd')}
              </AppText>
              <AppText variant="amount" className="text-center">
                {formatDay(day, 'MMM D')}
              </AppText>
            </View>
          ))}
        </View>
        <SplitRows terms={terms} givingCents={sumGiftShares(listGiftShares(goals, terms))} />
      </Panel>
    </Section>
  );
}
