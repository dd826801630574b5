import type { ReactElement } from 'react';
import type { Insight, InsightKind } from '../../../domain/insights/insight';
import type { Tone } from '../../theme/tones';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';

const ICONS_BY_KIND: Record<InsightKind, IconName> = {
  declines: 'credit-card-off',
  overspending: 'money-off',
  missed_chores: 'event-busy',
  vault_withdrawal: 'outbox',
  saving_trend: 'insights',
  spending_trend: 'shopping-bag',
  saving_rate: 'savings',
  completed_chores: 'emoji-events',
  top_category: 'donut-large',
  chore_earnings: 'task-alt',
};

const TONES_BY_SENTIMENT: Record<Insight['sentiment'], Tone> = {
  negative: 'warning',
  positive: 'success',
  neutral: 'brand',
};

export function InsightRow({ insight }: { insight: Insight }): ReactElement {
  const { kind, sentiment, title, detail } = insight;
  return (
    <ListRow
      icon={ICONS_BY_KIND[kind]}
      tone={TONES_BY_SENTIMENT[sentiment]}
      title={title}
      subtitle={detail}
    />
  );
}
