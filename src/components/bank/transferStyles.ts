import type { Transfer } from '../../../domain/bank/transfer';
import type { Tone } from '../../theme/tones';
import type { IconName } from '../Icon';

export const TRANSFER_ICONS: Record<Transfer['direction'], IconName> = {
  in: 'south-west',
  out: 'north-east',
};

export const TRANSFER_TONES: Record<Transfer['status'], Tone> = {
  pending: 'brand',
  settled: 'success',
  failed: 'danger',
  cancelled: 'muted',
  returned: 'danger',
};
