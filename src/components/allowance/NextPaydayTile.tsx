import type { ReactElement } from 'react';
import { allowancesCollection } from '../../../domain/allowance/allowance';
import { formatInlineDay } from '../../../domain/calendar/dayLabels';
import type { Kid } from '../../../domain/family/kid';
import { formatSignedCents } from '../../../domain/money/cents';
import { useToday } from '../../hooks/useClock';
import { useDocument } from '../../hooks/useDocument';
import { BalanceTile } from '../BalanceCardParts';

/** A balance card tile. It renders nothing while the kid has no enabled allowance. */
export function NextPaydayTile({ kid }: { kid: Kid }): ReactElement | null {
  const today = useToday();
  const { data: allowance } = useDocument(allowancesCollection, kid.id);
  if (!allowance?.nextPayday) return null;
  return (
    <BalanceTile
      label={`Payday ${formatInlineDay(allowance.nextPayday, today)}`}
      value={formatSignedCents(allowance.amountCents)}
    />
  );
}
