import type { ReactElement } from 'react';
import type { Payday } from '../../../domain/allowance/payday';
import type { Kid } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ListRow } from '../ListRow';
import { PAYDAY_STATUSES } from './paydayStatuses';
import { PayNowButton } from './PayNowButton';

interface PaydayRowProps {
  payday: Payday;
  kid: Kid;
  title: string;
}

/** For parents only: an unpaid payday carries "Pay now". */
export function PaydayRow({ payday, kid, title }: PaydayRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { label, icon, tone } = PAYDAY_STATUSES[payday.status];
  const amount = formatCents(payday.amountCents);
  const rowProps = {
    icon,
    tone,
    title,
    onPress: (): void => navigation.navigate('PaydayDetail', { paydayId: payday.id }),
  };

  if (payday.status === 'paid') return <ListRow {...rowProps} subtitle={label} value={amount} />;
  return (
    <ListRow
      {...rowProps}
      subtitle={`${amount} · ${label}`}
      trailing={<PayNowButton payday={payday} kid={kid} size="compact" variant="secondary" />}
    />
  );
}
