import { type ReactElement, useState } from 'react';
import { type Cents, formatCents } from '../../../domain/money/cents';
import { LoadMoneySheet } from '../bank/LoadMoneySheet';
import { SendToBankSheet } from '../bank/SendToBankSheet';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { ChecklistStep } from './ChecklistStep';

export function FamilyBalanceStep({ balanceCents }: { balanceCents: Cents }): ReactElement {
  const [activeSheet, setActiveSheet] = useState<'load' | 'send' | null>(null);
  const isOverdrawn = balanceCents < 0;
  const amountCents = Math.abs(balanceCents);
  const amount = formatCents(amountCents);

  return (
    <>
      <ChecklistStep
        title={isOverdrawn ? 'Cover what is owed' : 'Send the balance to your bank'}
        explanation="The family balance must be exactly $0.00."
        isComplete={balanceCents === 0}
        completedTitle="Family balance is $0.00"
      >
        <ListRow
          icon="account-balance"
          tone={isOverdrawn ? 'danger' : 'brand'}
          title={amount}
          subtitle={isOverdrawn ? 'Owed' : 'Family balance'}
          trailing={
            <Button
              label={isOverdrawn ? 'Load' : 'Send'}
              accessibilityLabel={isOverdrawn ? `Load ${amount}` : `Send ${amount} to your bank`}
              size="compact"
              requiresConnection
              onPress={() => setActiveSheet(isOverdrawn ? 'load' : 'send')}
            />
          }
        />
      </ChecklistStep>
      {activeSheet === 'load' && (
        <LoadMoneySheet initialCents={amountCents} onClose={() => setActiveSheet(null)} />
      )}
      {activeSheet === 'send' && (
        <SendToBankSheet initialCents={amountCents} onClose={() => setActiveSheet(null)} />
      )}
    </>
  );
}
