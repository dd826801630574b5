import type { ReactElement } from 'react';
import { type Payday, PAYDAY_RETRY_DAYS } from '../../../domain/allowance/payday';
import { PAYDAY_KIND_NAMES } from '../../../domain/allowance/paydayText';
import { formatInlineDay } from '../../../domain/calendar/dayLabels';
import type { Kid } from '../../../domain/family/kid';
import { useSession } from '../../context/SessionContext';
import { useToday } from '../../hooks/useClock';
import { WithheldPaydayNotice } from '../chores/WithheldPaydayNotice';
import { Notice } from '../Notice';
import { PayNowButton } from './PayNowButton';

interface UnpaidPaydayNoticeProps {
  payday: Payday;
  kid: Kid;
}

/** Explains an unpaid payday, and offers a parent "Pay now". */
export function UnpaidPaydayNotice({ payday, kid }: UnpaidPaydayNoticeProps): ReactElement {
  const { role } = useSession();
  const today = useToday();
  if (payday.status === 'withheld') return <WithheldPaydayNotice payday={payday} kid={kid} />;
  if (role === 'kid')
    return (
      <Notice
        message={`This ${PAYDAY_KIND_NAMES[payday.kind]} hasn't been paid. You can ask a parent about it.`}
      />
    );

  const message =
    payday.status === 'waiting'
      ? `The family balance was too low. We try again when a load arrives, and every day until ${formatInlineDay(payday.lastRetryDay, today)}.`
      : `The family balance was too low for ${PAYDAY_RETRY_DAYS} days, so we stopped trying. You can still pay it.`;
  return (
    <>
      <Notice tone="warning" message={message} />
      <PayNowButton payday={payday} kid={kid} />
    </>
  );
}
