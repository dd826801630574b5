import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  createAmountSchema,
  createTypedAmountSchema,
  formatAmountInput,
} from '../../../domain/input/amount';
import { type Budget, budgetsCollection } from '../../../domain/vault/budget';
import { useDocumentWriter } from '../../hooks/useDocumentWriter';
import { Button } from '../Button';
import { LargeAmountField } from '../form/LargeAmountField';
import { Sheet } from '../Sheet';

const PRESET_CENTS = [500, 1000, 1500, 2500];

const budgetFormSchema = z.object({ weeklyCents: createTypedAmountSchema(createAmountSchema()) });

interface BudgetSheetProps {
  kidId: string;
  budget: Budget | null;
  onClose: () => void;
}

export function BudgetSheet({ kidId, budget, onClose }: BudgetSheetProps): ReactElement {
  const { saveDocument, deleteDocument, isPending } = useDocumentWriter(budgetsCollection);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(budgetFormSchema),
    defaultValues: { weeklyCents: formatAmountInput(budget?.weeklyCents ?? null) },
  });

  const saveBudget = handleSubmit(async ({ weeklyCents }) => {
    if (await saveDocument({ id: kidId, kidId, weeklyCents })) onClose();
  });

  async function removeBudget(): Promise<void> {
    if (await deleteDocument(kidId)) onClose();
  }

  return (
    <Sheet title="Weekly budget" isDirty={formState.isDirty} onClose={onClose}>
      <LargeAmountField
        control={control}
        name="weeklyCents"
        label="Amount"
        hint="Your own plan. It never stops your card."
        presets={PRESET_CENTS}
      />
      <Button label="Save budget" requiresConnection isPending={isPending} onPress={saveBudget} />
      {budget && (
        <Button label="Remove budget" variant="plain" requiresConnection onPress={removeBudget} />
      )}
    </Sheet>
  );
}
