import type { ReactElement } from 'react';
import type { Chore } from '../../../domain/chores/chore';
import { formatCount } from '../../../domain/input/text';
import { formatCents, sumCents } from '../../../domain/money/cents';
import { FundedCommandButton } from '../bank/FundedCommandButton';

interface ApproveAllButtonProps {
  chores: readonly Pick<Chore, 'id' | 'rewardCents'>[];
}

/** Renders nothing for fewer than two `chores`, since each row has its own button. */
export function ApproveAllButton({ chores }: ApproveAllButtonProps): ReactElement | null {
  if (chores.length < 2) return null;

  const countLabel = formatCount(chores.length, 'chore');
  const total = formatCents(sumCents(chores.map((chore) => chore.rewardCents)));
  return (
    <FundedCommandButton
      command="approveChores"
      input={{ choreIds: chores.map((chore) => chore.id) }}
      label={`Approve all · ${total}`}
      icon="done-all"
      variant="secondary"
      size="compact"
      confirmation={{
        title: `Approve ${countLabel}?`,
        message: `This pays ${total} from the family balance.`,
        confirmLabel: `Pay ${total}`,
      }}
      successMessage={`Approved ${countLabel}`}
    />
  );
}
