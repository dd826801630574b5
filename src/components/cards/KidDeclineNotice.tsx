import type { ComponentProps, ReactElement } from 'react';
import { getActivatedCardState } from '../../../domain/cards/card';
import { decidePurchase } from '../../../domain/cards/decision';
import type { Decline } from '../../../domain/cards/decline';
import { describeRemedy } from '../../../domain/cards/declineText';
import { listNextSteps } from '../../../domain/cards/nextSteps';
import type { Purchase } from '../../../domain/cards/purchase';
import type { Kid } from '../../../domain/family/kid';
import { useSpendingState } from '../../hooks/cards/useSpendingState';
import { Notice } from '../Notice';
import { NextStepButtons } from '../purchaseCheck/NextStepButtons';

interface KidDeclineNoticeProps extends Pick<
  ComponentProps<typeof Notice>,
  'title' | 'tone' | 'icon'
> {
  purchase: Purchase;
  decline: Decline;
  kid: Kid;
}

/** Decides the purchase again under the current state, and offers the steps that remain. */
export function KidDeclineNotice({
  purchase,
  decline,
  kid,
  ...noticeProps
}: KidDeclineNoticeProps): ReactElement {
  const { data: state } = useSpendingState(kid);
  const isRetryable = purchase.status === 'declined' && decline.reason !== 'card_inactive';
  if (!state || !isRetryable) {
    return <Notice {...noticeProps} message={`${describeRemedy(decline, kid.vaultCents)}.`} />;
  }

  const { id: purchaseId, kidId, category, channel, merchant } = purchase;
  const input = { kidId, category, channel, merchant, amountCents: decline.attemptedCents };
  const attempt = { ...input, cardState: getActivatedCardState(kid) };
  const decision = decidePurchase(attempt, state);
  if (decision.approved) return <Notice {...noticeProps} message="It would work now. Try again." />;

  const steps = listNextSteps(attempt, state);
  return (
    <Notice {...noticeProps} message={`${describeRemedy(decision.decline, kid.vaultCents)}.`}>
      {steps.length > 0 && (
        <NextStepButtons
          kid={kid}
          steps={steps}
          purchase={{ ...input, purchaseId }}
          size="compact"
        />
      )}
    </Notice>
  );
}
