import type { ReactElement } from 'react';
import type { Purchase } from '../../../domain/cards/purchase';
import type { Tone } from '../../theme/tones';
import { Notice } from '../Notice';

type DisputeStatus = NonNullable<Purchase['disputeStatus']>;

const NOTICES: Record<DisputeStatus, { title: string; message: string; tone: Tone }> = {
  open: {
    title: "We're looking into it",
    message: 'This purchase was reported. The answer will show here.',
    tone: 'warning',
  },
  won: {
    title: 'The dispute went your way',
    message: 'The money comes back as a refund.',
    tone: 'success',
  },
  lost: {
    title: 'The charge stands',
    message: 'The card company checked and is not refunding it.',
    tone: 'muted',
  },
};

export function DisputeNotice({ status }: { status: DisputeStatus }): ReactElement {
  return <Notice {...NOTICES[status]} />;
}
