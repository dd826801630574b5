import type { ReactElement } from 'react';
import { autoApprovalFieldsSchema } from '../../../domain/chores/commands';
import type { AutoApproval } from '../../../domain/chores/settings';
import { formatDelay } from '../../../domain/chores/settingsText';
import { commandContracts } from '../../../domain/commands';
import { createTypedAmountSchema, formatAmountInput } from '../../../domain/input/amount';
import { useCommandForm } from '../../hooks/useCommandForm';
import { AmountField } from '../form/AmountField';
import { ChoiceField } from '../form/ChoiceFields';
import { SubmitButton } from '../form/SubmitButton';
import type { KidSheetProps } from '../KidSheetProps';
import { Sheet } from '../Sheet';

const schema = commandContracts.setAutoApproval.input.extend({
  autoApproval: autoApprovalFieldsSchema.extend({
    maxRewardCents: createTypedAmountSchema(autoApprovalFieldsSchema.shape.maxRewardCents),
  }),
});

const SUGGESTED_AUTO_APPROVAL: AutoApproval = { delayHours: 24, maxRewardCents: 200 };
const DELAY_OPTIONS = [1, 24, 72].map((value) => ({ value, label: formatDelay(value) }));

export function AutoApprovalSheet({ kid, onClose }: KidSheetProps): ReactElement {
  const { delayHours, maxRewardCents } = kid.choreSettings.autoApproval ?? SUGGESTED_AUTO_APPROVAL;
  const form = useCommandForm('setAutoApproval', {
    schema,
    defaultValues: {
      kidId: kid.id,
      autoApproval: { delayHours, maxRewardCents: formatAmountInput(maxRewardCents) },
    },
    getSuccessMessage: () => `Automatic approval is on for ${kid.firstName}`,
    onSuccess: onClose,
  });
  return (
    <Sheet title="Approve automatically" isDirty={form.isDirty} onClose={onClose}>
      <AmountField
        control={form.control}
        name="autoApproval.maxRewardCents"
        label="Chores worth up to"
        hint="Bigger chores, and any you sent back, still wait for you."
      />
      <ChoiceField
        control={form.control}
        name="autoApproval.delayHours"
        label="If you haven't answered in"
        options={DELAY_OPTIONS}
        hint="Paid from the family balance. If that is too low, the chore waits."
      />
      <SubmitButton form={form} label="Save" />
    </Sheet>
  );
}
