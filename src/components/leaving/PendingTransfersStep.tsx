import type { ReactElement } from 'react';
import { SETTLEMENT_BUSINESS_DAYS, type Transfer } from '../../../domain/bank/transfer';
import { TransferRow } from '../bank/TransferRow';
import { ChecklistStep } from './ChecklistStep';

export function PendingTransfersStep({ transfers }: { transfers: Transfer[] }): ReactElement {
  return (
    <ChecklistStep
      title="Wait for bank transfers"
      explanation={`They take up to ${SETTLEMENT_BUSINESS_DAYS} business days.`}
      isComplete={transfers.length === 0}
      completedTitle="No pending transfers"
    >
      {transfers.map((transfer) => (
        <TransferRow key={transfer.id} transfer={transfer} />
      ))}
    </ChecklistStep>
  );
}
