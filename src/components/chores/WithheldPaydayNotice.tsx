import type { ReactElement } from 'react';
import type { Payday } from '../../../domain/allowance/payday';
import type { Kid } from '../../../domain/family/kid';
import { useSession } from '../../context/SessionContext';
import { PayNowButton } from '../allowance/PayNowButton';
import { Notice } from '../Notice';

export function WithheldPaydayNotice({ payday, kid }: { payday: Payday; kid: Kid }): ReactElement {
  const { role } = useSession();
  if (role === 'kid') {
    return (
      <Notice message="Not enough chores got done this time. The next payday is a fresh start." />
    );
  }
  return (
    <>
      <Notice message="Not enough chores got done, so this wasn't paid. You can pay it anyway." />
      <PayNowButton payday={payday} kid={kid} />
    </>
  );
}
