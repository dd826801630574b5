import { formatCents, formatCompactCents } from '../money/cents';
import type { DeclineFix } from './declineFix';
import { BLOCK_LABELS, LIMIT_LABELS } from './limitLabels';

interface DeclineFixText {
  label: string;
  question: string;
  consequence: string;
}

/** Describes `fix` to the parent who is about to apply it. */
export function describeDeclineFix(fix: DeclineFix, kidName: string): DeclineFixText {
  switch (fix.type) {
    case 'send_money':
      return {
        label: `Send ${formatCompactCents(fix.amountCents)}`,
        question: `Send ${formatCents(fix.amountCents)} to ${kidName}?`,
        consequence: 'It comes from the family balance.',
      };
    case 'raise_limit':
      return {
        label: 'Raise limit',
        question: `Raise ${kidName}'s ${LIMIT_LABELS[fix.field].name} to ${formatCents(fix.limitCents)}?`,
        consequence: 'The new limit stays until you change it.',
      };
    case 'remove_block':
      return {
        label: 'Allow',
        question: `Allow “${BLOCK_LABELS[fix.block]}” for ${kidName}?`,
        consequence: 'It stays allowed until you block it again.',
      };
    case 'unlock':
      return {
        label: 'Unlock',
        question: `Unlock ${kidName}'s card?`,
        consequence: 'It works again right away, with the same limits.',
      };
  }
}
