import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { SpendingState } from '../../../domain/cards/decision';
import type { Kid } from '../../../domain/family/kid';
import { usePurchaseCheck } from '../../hooks/cards/usePurchaseCheck';
import { Button } from '../Button';
import { NextStepButtons } from './NextStepButtons';
import { PurchaseCheckFields } from './PurchaseCheckFields';
import { PurchaseCheckResult } from './PurchaseCheckResult';

export function PurchaseChecker({ kid, state }: { kid: Kid; state: SpendingState }): ReactElement {
  const { form, completedCheck, clearCheck } = usePurchaseCheck(state);
  if (!completedCheck) return <PurchaseCheckFields form={form} spendCents={kid.spendCents} />;

  const { input, result } = completedCheck;
  return (
    <>
      <PurchaseCheckResult check={completedCheck} state={state} />
      <View className="gap-2.5">
        {!result.approved && (
          <NextStepButtons kid={kid} purchase={input} steps={result.nextSteps} />
        )}
        <Button label="Check something else" variant="plain" onPress={clearCheck} />
      </View>
    </>
  );
}
