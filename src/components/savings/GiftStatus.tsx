import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import type { Goal } from '../../../domain/vault/goal';
import { useSession } from '../../context/SessionContext';
import { Notice } from '../Notice';
import { ConfirmGiftButton } from './ConfirmGiftButton';

/** Says what happens next to a gift goal, or lets a parent confirm one that is reached. */
export function GiftStatus({ goal, kid }: { goal: Goal; kid: Kid }): ReactElement {
  const { role } = useSession();
  if (goal.done && role === 'parent')
    return <ConfirmGiftButton goal={goal} kid={kid} label="Confirm gift" />;

  return (
    <Notice
      tone="saving"
      icon="favorite"
      title={
        goal.donatedCents > 0
          ? `${formatCents(goal.donatedCents)} given so far`
          : 'A gift to a cause'
      }
      message={
        goal.done
          ? 'Waiting for a parent to confirm it and pass it on.'
          : 'When it is full, a parent passes the money on and the goal starts again.'
      }
    />
  );
}
