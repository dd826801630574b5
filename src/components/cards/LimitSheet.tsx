import type { ReactElement } from 'react';
import { z } from 'zod';
import { limitAmountSchema } from '../../../domain/cards/commands';
import { LIMIT_LABELS } from '../../../domain/cards/limitLabels';
import type { Limits } from '../../../domain/cards/limits';
import type { LimitUsage } from '../../../domain/cards/limitUsage';
import { createNullableTypedAmountSchema, formatAmountInput } from '../../../domain/input/amount';
import type { Cents } from '../../../domain/money/cents';
import { useCommandForm } from '../../hooks/useCommandForm';
import { CommandButton } from '../CommandButton';
import { LargeAmountField } from '../form/LargeAmountField';
import { SubmitButton } from '../form/SubmitButton';
import { Sheet } from '../Sheet';

const PRESETS: Record<LimitUsage['field'], Cents[]> = {
  perTxnCents: [1000, 1500, 2500, 5000],
  dailyCents: [1000, 2000, 3000, 5000],
  weeklyCents: [2500, 5000, 7500, 10_000],
};

const limitFormSchema = z.object({
  limitCents: createNullableTypedAmountSchema(limitAmountSchema),
});

interface LimitSheetProps {
  kidName: string;
  limits: Limits;
  field: LimitUsage['field'];
  onClose: () => void;
}

export function LimitSheet({ kidName, limits, field, onClose }: LimitSheetProps): ReactElement {
  const { kidId } = limits;
  const form = useCommandForm('setSpendingLimit', {
    schema: limitFormSchema.transform(({ limitCents }) => ({ kidId, field, limitCents })),
    defaultValues: { limitCents: formatAmountInput(limits[field]) },
    getSuccessMessage: () => 'Limit saved',
    onSuccess: onClose,
  });
  return (
    <Sheet
      title={`${kidName}'s ${LIMIT_LABELS[field].name}`}
      isDirty={form.isDirty}
      onClose={onClose}
    >
      <LargeAmountField
        control={form.control}
        name="limitCents"
        label="Amount"
        hint="Leave it empty for no limit. $0 declines every purchase."
        presets={PRESETS[field]}
      />
      <SubmitButton form={form} label="Save limit" />
      {limits[field] !== null && (
        <CommandButton
          command="setSpendingLimit"
          input={{ kidId, field, limitCents: null }}
          label="Remove limit"
          variant="plain"
          successMessage="Limit removed"
          onSuccess={onClose}
        />
      )}
    </Sheet>
  );
}
