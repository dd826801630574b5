import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { type Cents, formatCents } from '../../../domain/money/cents';
import { CommandButton } from '../CommandButton';
import { ListRow } from '../ListRow';
import { MemberAvatar } from '../MemberAvatar';
import { ChecklistStep } from './ChecklistStep';

function getTotalCents(kid: Kid): Cents {
  return kid.spendCents + kid.vaultCents;
}

function KidFundsRow({ kid }: { kid: Kid }): ReactElement {
  const total = formatCents(getTotalCents(kid));
  return (
    <ListRow
      leading={<MemberAvatar name={kid.firstName} color={kid.avatarColor} />}
      title={kid.firstName}
      subtitle={total}
      trailing={
        <CommandButton
          command="returnKidFunds"
          input={{ kidId: kid.id }}
          label="Return"
          accessibilityLabel={`Return ${total} from ${kid.firstName}`}
          size="compact"
          confirmation={{
            title: `Return ${total}?`,
            message: `${kid.firstName}'s ${formatCents(kid.spendCents)} to spend and ${formatCents(kid.vaultCents)} in the vault, goals included, move to the family balance.`,
            confirmLabel: 'Return money',
          }}
          successMessage={`Returned ${total} to the family balance`}
        />
      }
    />
  );
}

export function KidFundsStep({ kids }: { kids: Kid[] }): ReactElement {
  const kidsWithFunds = kids.filter((kid) => getTotalCents(kid) > 0);
  return (
    <ChecklistStep
      title="Return spending and vault money"
      explanation="It moves to the family balance right away."
      isComplete={kidsWithFunds.length === 0}
      completedTitle="No spending or vault money is left"
    >
      {kidsWithFunds.map((kid) => (
        <KidFundsRow key={kid.id} kid={kid} />
      ))}
    </ChecklistStep>
  );
}
