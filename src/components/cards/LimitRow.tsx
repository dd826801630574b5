import type { ReactElement } from 'react';
import { LIMIT_LABELS } from '../../../domain/cards/limitLabels';
import { describeLimitUsage, type LimitUsage } from '../../../domain/cards/limitUsage';
import { formatCompactCents } from '../../../domain/money/cents';
import { useSession } from '../../context/SessionContext';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { UsageBar } from '../UsageBar';

const LIMIT_ICONS: Record<LimitUsage['field'], IconName> = {
  perTxnCents: 'shopping-bag',
  dailyCents: 'today',
  weeklyCents: 'date-range',
};

interface LimitRowProps {
  usage: LimitUsage;
  onPress?: () => void;
}

export function LimitRow({ usage, onPress }: LimitRowProps): ReactElement {
  const { role } = useSession();
  const { field, limitCents, period } = usage;
  const { title, name } = LIMIT_LABELS[field];
  return (
    <ListRow
      icon={LIMIT_ICONS[field]}
      title={title}
      subtitle={describeLimitUsage(usage, role)}
      value={limitCents === null ? 'No limit' : formatCompactCents(limitCents)}
      valueTone={limitCents === null ? 'brand' : 'foreground'}
      onPress={onPress}
      footer={
        period &&
        limitCents !== null && (
          <UsageBar
            label={`Use of the ${name}`}
            usedCents={period.usedCents}
            limitCents={limitCents}
          />
        )
      }
    />
  );
}
