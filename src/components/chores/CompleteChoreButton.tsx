import type { ReactElement } from 'react';
import type { Chore } from '../../../domain/chores/chore';
import type { Kid } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import { FundedCommandButton } from '../bank/FundedCommandButton';

/** Lets a parent submit and approve in one step, such as for a kid with no device. */
export function CompleteChoreButton({ chore, kid }: { chore: Chore; kid: Kid }): ReactElement {
  const reward = formatCents(chore.rewardCents);
  return (
    <FundedCommandButton
      command="completeChore"
      input={{ choreId: chore.id }}
      label={`Mark done for ${kid.firstName}`}
      confirmation={{
        title: `Mark “${chore.title}” done?`,
        message: `${kid.firstName} gets ${reward} from the family balance right away.`,
        confirmLabel: `Pay ${reward}`,
      }}
      successMessage={`Paid ${kid.firstName} ${reward}`}
    />
  );
}
