import type { ReactElement } from 'react';
import type { Transfer } from '../../../domain/bank/transfer';
import {
  describeArrival,
  formatTransferAmount,
  getTransferStatusLabel,
  getTransferTitle,
} from '../../../domain/bank/transferLabels';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useClock';
import { ListRow } from '../ListRow';
import { TRANSFER_ICONS, TRANSFER_TONES } from './transferStyles';

export function TransferRow({ transfer }: { transfer: Transfer }): ReactElement {
  const navigation = useAppNavigation();
  const { direction, status } = transfer;
  const statusLabel = getTransferStatusLabel(transfer);
  const arrival = describeArrival(transfer.expectedAt, useToday());

  return (
    <ListRow
      icon={TRANSFER_ICONS[direction]}
      tone={TRANSFER_TONES[status]}
      title={getTransferTitle(transfer)}
      subtitle={status === 'pending' ? `${statusLabel} · ${arrival}` : statusLabel}
      value={formatTransferAmount(transfer)}
      valueTone={status === 'pending' || status === 'settled' ? 'foreground' : 'muted'}
      onPress={() => navigation.navigate('TransferDetail', { transferId: transfer.id })}
    />
  );
}
