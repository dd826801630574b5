import type { ReactElement } from 'react';
import { CATEGORY_LABELS } from '../../../domain/cards/categories';
import { describeCheckResult } from '../../../domain/cards/checkText';
import type { SpendingState } from '../../../domain/cards/decision';
import { formatCents } from '../../../domain/money/cents';
import type { CompletedCheck } from '../../hooks/cards/usePurchaseCheck';
import { AppText } from '../AppText';
import { DetailSummary } from '../DetailSummary';
import { Notice } from '../Notice';
import { Panel } from '../Panel';
import { StatusPill } from '../StatusPill';

interface PurchaseCheckResultProps {
  check: CompletedCheck;
  state: SpendingState;
}

export function PurchaseCheckResult({
  check: { input, result },
  state,
}: PurchaseCheckResultProps): ReactElement {
  const { headline, explanation, advice } = describeCheckResult(result, input.amountCents, state);
  const categoryLabel = CATEGORY_LABELS[input.category];
  return (
    <>
      <Panel padding="content">
        <DetailSummary
          icon={result.approved ? 'thumb-up' : 'front-hand'}
          tone={result.approved ? 'success' : 'warning'}
          amount={formatCents(input.amountCents)}
          title={headline}
        >
          <AppText tone="muted" className="text-center">
            {explanation}
          </AppText>
          <StatusPill
            label={input.channel === 'online' ? `${categoryLabel}, online` : categoryLabel}
            tone="muted"
          />
        </DetailSummary>
      </Panel>
      {advice ? <Notice icon="lightbulb-outline" message={advice} /> : null}
    </>
  );
}
