import { type ReactElement, useState } from 'react';
import type { PurchaseInput } from '../../../domain/cards/commands';
import { isRequestForStep, type NextStep } from '../../../domain/cards/nextSteps';
import type { Kid } from '../../../domain/family/kid';
import { formatCompactCents } from '../../../domain/money/cents';
import { combineQueries } from '../../hooks/queryResult';
import { useOpenRequests } from '../../hooks/requests/useOpenRequests';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useForecastedGoals } from '../../hooks/vault/useGoals';
import { Button, type ButtonProps } from '../Button';
import { QueryFallback } from '../QueryView';
import { RequestMoneySheet } from '../requests/RequestMoneySheet';
import { RequestPassSheet } from '../requests/RequestPassSheet';
import { MoveOutSheet } from '../vault/MoveOutSheet';

interface NextStepButtonsProps extends Pick<ButtonProps, 'size'> {
  kid: Kid;
  steps: readonly NextStep[];
  /** Has `purchaseId` when the steps follow a real decline. */
  purchase: PurchaseInput & { purchaseId?: string };
}

function getStepLabel({ type, amountCents }: NextStep): string {
  if (type === 'request_pass') return 'Ask for a one-time pass';
  const amount = formatCompactCents(amountCents);
  return type === 'request_money' ? `Ask a parent for ${amount}` : `Move ${amount} from my vault`;
}

export function NextStepButtons({
  kid,
  steps,
  purchase,
  size,
}: NextStepButtonsProps): ReactElement {
  const navigation = useAppNavigation();
  const [activeStep, setActiveStep] = useState<NextStep | null>(null);
  const query = combineQueries({
    goals: useForecastedGoals(kid.id),
    requests: useOpenRequests(kid.id),
  });
  if (!query.data) return <QueryFallback query={query} loadingRowCount={1} />;

  const { goals, requests } = query.data;
  const closeSheet = (): void => setActiveStep(null);
  return (
    <>
      {steps.map((step, index) => {
        const request = requests.find((other) => isRequestForStep(other, step, purchase.category));
        return request ? (
          <Button
            key={step.type}
            label={`You asked for ${request.passTerms ? 'a pass' : formatCompactCents(request.amountCents)}`}
            icon="hourglass-top"
            size={size}
            className="grow"
            variant="secondary"
            onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
          />
        ) : (
          <Button
            key={step.type}
            label={getStepLabel(step)}
            size={size}
            className="grow"
            variant={index === 0 ? 'primary' : 'secondary'}
            requiresConnection
            onPress={() => setActiveStep(step)}
          />
        );
      })}
      {activeStep?.type === 'move_from_vault' && (
        <MoveOutSheet
          kid={kid}
          goals={goals}
          initialCents={activeStep.amountCents}
          onClose={closeSheet}
        />
      )}
      {activeStep?.type === 'request_money' && (
        <RequestMoneySheet
          kidId={kid.id}
          initialCents={activeStep.amountCents}
          purchase={purchase}
          onClose={closeSheet}
        />
      )}
      {activeStep?.type === 'request_pass' && (
        <RequestPassSheet purchase={purchase} onClose={closeSheet} />
      )}
    </>
  );
}
