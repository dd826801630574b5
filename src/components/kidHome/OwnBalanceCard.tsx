import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import { useOpenTab } from '../../hooks/useAppNavigation';
import { NextPaydayTile } from '../allowance/NextPaydayTile';
import { BalanceCard } from '../BalanceCard';
import { BalanceBadge, BalanceNote, BalanceTile } from '../BalanceCardParts';
import { SpendableNote } from '../cards/SpendableNote';

export function OwnBalanceCard({ kid }: { kid: Kid }): ReactElement {
  const openTab = useOpenTab();
  return (
    <BalanceCard
      label="To spend"
      amount={formatCents(kid.spendCents)}
      badge={
        kid.cardLocked ? (
          <BalanceBadge icon="lock" text="Card locked" />
        ) : (
          <BalanceBadge icon="lock-open" text="Card on" />
        )
      }
      notes={
        kid.cardLocked ? (
          <BalanceNote text="Ask a parent to unlock your card" />
        ) : (
          <SpendableNote kid={kid} />
        )
      }
    >
      <BalanceTile
        label="Vault"
        value={formatCents(kid.vaultCents)}
        onPress={() => openTab('Vault')}
      />
      <NextPaydayTile kid={kid} />
    </BalanceCard>
  );
}
