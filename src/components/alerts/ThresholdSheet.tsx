import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import {
  createAmountSchema,
  createTypedAmountSchema,
  formatAmountInput,
} from '../../../domain/input/amount';
import type { Cents } from '../../../domain/money/cents';
import { Button } from '../Button';
import { LargeAmountField } from '../form/LargeAmountField';
import { Sheet } from '../Sheet';

const PRESET_CENTS = [1000, 2500, 5000, 10000];
const schema = z.object({ thresholdCents: createTypedAmountSchema(createAmountSchema()) });

interface ThresholdSheetProps {
  title: string;
  initialCents: Cents | null;
  /** Resolves to whether `thresholdCents` was saved. */
  onSave: (thresholdCents: Cents) => Promise<boolean>;
  onClose: () => void;
}

export function ThresholdSheet({
  title,
  initialCents,
  onSave,
  onClose,
}: ThresholdSheetProps): ReactElement {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { thresholdCents: formatAmountInput(initialCents) },
  });

  const submitForm = handleSubmit(async ({ thresholdCents }) => {
    if (await onSave(thresholdCents)) onClose();
  });

  return (
    <Sheet title={title} isDirty={formState.isDirty} onClose={onClose}>
      <LargeAmountField
        control={control}
        name="thresholdCents"
        label="Amount"
        presets={PRESET_CENTS}
      />
      <Button
        label="Save"
        requiresConnection
        isPending={formState.isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
}
