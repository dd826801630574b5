import { type ReactElement, useState } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { formatCents } from '../../../domain/money/cents';
import { BalanceCard } from '../BalanceCard';
import { BalanceBadge } from '../BalanceCardParts';
import { Button } from '../Button';
import { ReclaimMoneySheet } from './ReclaimMoneySheet';
import { SendMoneySheet } from './SendMoneySheet';

/** A parent's view of a kid's spend balance. */
export function KidBalanceCard({ kid }: { kid: Kid }): ReactElement {
  const [activeSheet, setActiveSheet] = useState<'send' | 'reclaim' | null>(null);

  return (
    <>
      <BalanceCard
        label="To spend"
        amount={formatCents(kid.spendCents)}
        badge={kid.cardLocked && <BalanceBadge icon="lock" text="Locked" />}
      >
        <Button label="Send money" requiresConnection onPress={() => setActiveSheet('send')} />
        <Button
          label="Take back"
          variant="secondary"
          requiresConnection
          onPress={() => setActiveSheet('reclaim')}
        />
      </BalanceCard>
      {activeSheet === 'send' && <SendMoneySheet kid={kid} onClose={() => setActiveSheet(null)} />}
      {activeSheet === 'reclaim' && (
        <ReclaimMoneySheet kid={kid} onClose={() => setActiveSheet(null)} />
      )}
    </>
  );
}
