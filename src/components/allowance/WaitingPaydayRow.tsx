import type { ReactElement } from 'react';
import type { Payday } from '../../../domain/allowance/payday';
import { formatPaydayTitle } from '../../../domain/allowance/paydayText';
import type { Kid } from '../../../domain/family/kid';
import { PaydayRow } from './PaydayRow';

interface WaitingPaydayRowProps {
  payday: Payday;
  kid: Kid;
}

export function WaitingPaydayRow({ payday, kid }: WaitingPaydayRowProps): ReactElement {
  return <PaydayRow payday={payday} kid={kid} title={formatPaydayTitle(payday, kid.firstName)} />;
}
