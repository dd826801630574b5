import type { ReactElement } from 'react';
import type { Transfer } from '../../../domain/bank/transfer';
import {
  describeFailureEffect,
  formatTransferAmount,
  getTransferStatusLabel,
  getTransferTitle,
} from '../../../domain/bank/transferLabels';
import { formatRelativeDay } from '../../../domain/calendar/dayLabels';
import { getDayInTimeZone, type Instant } from '../../../domain/calendar/timeZones';
import { useBankAccount } from '../../hooks/bank/useBankAccounts';
import { useTimeZone, useToday } from '../../hooks/useClock';
import { DetailRow } from '../DetailRow';
import { DetailSummary } from '../DetailSummary';
import { Notice } from '../Notice';
import { Panel } from '../Panel';
import { StatusPill } from '../StatusPill';
import { TRANSFER_ICONS, TRANSFER_TONES } from './transferStyles';

export function TransferSummary({ transfer }: { transfer: Transfer }): ReactElement {
  const today = useToday();
  const timeZone = useTimeZone();
  const account = useBankAccount(transfer.bankAccountId).data;
  const { direction, status, failureReason } = transfer;
  const accountLabel = account ? `${account.nickname} ••••\u00A0${account.last4}` : 'Bank account';
  const statusLabel = getTransferStatusLabel(transfer);

  function formatInstant(instant: Instant): string {
    return formatRelativeDay(getDayInTimeZone(instant, timeZone), today);
  }

  return (
    <>
      <DetailSummary
        icon={TRANSFER_ICONS[direction]}
        tone={TRANSFER_TONES[status]}
        title={getTransferTitle(transfer)}
        amount={formatTransferAmount(transfer)}
      >
        <StatusPill label={statusLabel} tone={TRANSFER_TONES[status]} />
      </DetailSummary>
      {failureReason !== null && (
        <Notice tone="danger" title={failureReason} message={describeFailureEffect(transfer)} />
      )}
      <Panel>
        <DetailRow label="From" value={direction === 'in' ? accountLabel : 'Family balance'} />
        <DetailRow label="To" value={direction === 'in' ? 'Family balance' : accountLabel} />
        <DetailRow label="Started" value={formatInstant(transfer.createdAt)} />
        {status === 'pending' ? (
          <DetailRow label="Expected" value={formatRelativeDay(transfer.expectedAt, today)} />
        ) : (
          <DetailRow label={statusLabel} value={formatInstant(transfer.updatedAt)} />
        )}
      </Panel>
    </>
  );
}
