import { type ReactElement, useState } from 'react';
import type { Family } from '../../../domain/family/family';
import { formatCount } from '../../../domain/input/text';
import { AppText } from '../AppText';
import { GradientCard } from '../BalanceCard';
import { Button } from '../Button';
import { InviteParentSheet } from './InviteParentSheet';

interface FamilySummaryCardProps {
  family: Family;
  canInvite: boolean;
}

export function FamilySummaryCard({ family, canInvite }: FamilySummaryCardProps): ReactElement {
  const [isInviting, setIsInviting] = useState(false);
  return (
    <>
      <GradientCard>
        <AppText variant="overline" tone="white">
          {formatCount(family.parentIds.length, 'parent')} · {formatCount(family.kidCount, 'kid')}
        </AppText>
        <AppText variant="title" tone="white">
          {family.name}
        </AppText>
        {canInvite && (
          <>
            <AppText tone="white">
              Share the work with a second parent, who gets their own PIN and alerts.
            </AppText>
            <Button
              label="Invite a parent"
              icon="mail-outline"
              className="mt-3"
              requiresConnection
              onPress={() => setIsInviting(true)}
            />
          </>
        )}
      </GradientCard>
      {isInviting && <InviteParentSheet onClose={() => setIsInviting(false)} />}
    </>
  );
}
