import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { KidRemoval } from '../../hooks/leaving/useKidRemoval';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { AppText } from '../AppText';
import { SubmittedChoreRow } from '../chores/SubmittedChoreRow';
import { CommandButton } from '../CommandButton';
import { ChecklistStep } from './ChecklistStep';
import { KidFundsStep } from './KidFundsStep';
import { LockCardsStep } from './LockCardsStep';
import { PendingPurchasesStep } from './PendingPurchasesStep';

export function KidRemovalChecklist({
  kid,
  pendingPurchases,
  submittedChores,
  canRemove,
}: KidRemoval): ReactElement {
  const openTab = useOpenTab();
  return (
    <>
      <AppText tone="muted" className="px-1">
        {`First, every cent comes back to the family balance. Then we cancel ${kid.firstName}'s cards and end their chores, allowance and sign-in. Past activity stays in your records.`}
      </AppText>
      <View className="gap-2.5">
        <LockCardsStep kids={[kid]} />
        <PendingPurchasesStep purchases={pendingPurchases} />
        <ChecklistStep
          title="Review finished chores"
          explanation="Approve each one, or open it to send it back."
          isComplete={submittedChores.length === 0}
          completedTitle="No chores to review"
        >
          {submittedChores.map((chore) => (
            <SubmittedChoreRow key={chore.id} chore={chore} kid={kid} />
          ))}
        </ChecklistStep>
        <KidFundsStep kids={[kid]} />
      </View>
      <CommandButton
        command="removeKid"
        input={{ kidId: kid.id }}
        label={`Remove ${kid.firstName}`}
        variant="danger"
        disabledReason={canRemove ? null : 'Finish the steps above first'}
        confirmation={{
          title: `Remove ${kid.firstName}?`,
          message:
            "Their cards stop working for good and their devices are signed out. This can't be undone.",
          confirmLabel: 'Remove',
          isDestructive: true,
        }}
        successMessage={`${kid.firstName} was removed`}
        onSuccess={() => openTab('Home')}
      />
    </>
  );
}
