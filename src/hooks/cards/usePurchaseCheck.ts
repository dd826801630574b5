import { useEffect, useEffectEvent, useState } from 'react';
import type { z } from 'zod';
import { type PurchaseInput, purchaseInputSchema } from '../../../domain/cards/commands';
import type { SpendingState } from '../../../domain/cards/decision';
import type { CommandResult } from '../../../domain/commands';
import { createAmountSchema, createTypedAmountSchema } from '../../../domain/input/amount';
import { type CommandForm, useCommandForm } from '../useCommandForm';

const schema = purchaseInputSchema.extend({
  amountCents: createTypedAmountSchema(createAmountSchema()),
});

export type PurchaseCheckForm = CommandForm<z.input<typeof schema>, PurchaseInput>;

export interface CompletedCheck {
  input: PurchaseInput;
  result: CommandResult<'checkPurchase'>;
}

interface PurchaseCheck {
  form: PurchaseCheckForm;
  completedCheck: CompletedCheck | null;
  clearCheck: () => void;
}

/** Runs `checkPurchase` on submit, and again when the kid's balances or limits change. */
export function usePurchaseCheck({ kid, limits, today }: SpendingState): PurchaseCheck {
  const [completedCheck, setCompletedCheck] = useState<CompletedCheck | null>(null);
  const clearCheck = (): void => setCompletedCheck(null);
  const form = useCommandForm('checkPurchase', {
    schema,
    defaultValues: { kidId: limits.kidId, amountCents: '', channel: 'in_person' },
    onSuccess: (result, input) => setCompletedCheck({ input, result }),
    onError: clearCheck,
  });

  const repeatCheck = useEffectEvent(() => {
    if (completedCheck) void form.submit();
  });
  const stateKey = JSON.stringify([kid, limits, today]);
  useEffect(() => repeatCheck(), [stateKey]);

  return { form, completedCheck, clearCheck };
}
