import type { ReactElement } from 'react';
import type { Decline } from '../../../domain/cards/decline';
import { describeDeclineFix } from '../../../domain/cards/declineFixText';
import { describeDecline } from '../../../domain/cards/declineText';
import type { Purchase } from '../../../domain/cards/purchase';
import type { Kid } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import { useSession } from '../../context/SessionContext';
import { useDeclineFix } from '../../hooks/cards/useDeclineFix';
import { Notice } from '../Notice';
import { QueryFallback } from '../QueryView';
import { DismissDeclineButton, FixDeclineButton } from './DeclineButtons';
import { KidDeclineNotice } from './KidDeclineNotice';

interface DeclineNoticeProps {
  purchase: Purchase;
  decline: Decline;
  kid: Kid;
}

/** A decline's reason, with the remedy for a kid or the fix for a parent. */
export function DeclineNotice({ purchase, decline, kid }: DeclineNoticeProps): ReactElement {
  const { role } = useSession();
  const fixQuery = useDeclineFix(purchase, kid);
  const fix = fixQuery.data;
  const explanation = describeDecline(decline);
  const title =
    purchase.status === 'declined'
      ? explanation
      : `A ${formatCents(decline.attemptedCents)} charge was declined. ${explanation}`;
  const noticeProps = { tone: 'warning', icon: 'credit-card-off', title } as const;

  if (role === 'kid') {
    return <KidDeclineNotice {...noticeProps} purchase={purchase} decline={decline} kid={kid} />;
  }
  if (!purchase.needsAttention)
    return <Notice {...noticeProps} message="There's nothing left for you to do." />;
  if (fix === undefined) return <QueryFallback query={fixQuery} loadingRowCount={1} />;

  return (
    <Notice
      {...noticeProps}
      message={
        fix
          ? describeDeclineFix(fix, kid.firstName).question
          : `That has changed since, so ${kid.firstName} can try again.`
      }
    >
      {fix && (
        <FixDeclineButton
          purchaseId={purchase.id}
          fix={fix}
          kidName={kid.firstName}
          size="compact"
        />
      )}
      <DismissDeclineButton purchaseId={purchase.id} size="compact" variant="plain" />
    </Notice>
  );
}
