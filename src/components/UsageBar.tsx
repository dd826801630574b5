import type { ReactElement } from 'react';
import { calculatePercentOf, type Cents } from '../../domain/money/cents';
import type { Tone } from '../theme/tones';
import { ProgressBar } from './ProgressBar';

const WARNING_PERCENT = 80;

interface UsageBarProps {
  label: string;
  usedCents: Cents;
  limitCents: Cents;
}

function getUsageTone(usedCents: Cents, limitCents: Cents): Tone {
  if (usedCents >= limitCents) return 'danger';
  return usedCents >= calculatePercentOf(limitCents, WARNING_PERCENT) ? 'warning' : 'brand';
}

/** Spending against a limit or a budget. */
export function UsageBar({ label, usedCents, limitCents }: UsageBarProps): ReactElement {
  return (
    <ProgressBar
      label={label}
      value={usedCents}
      max={limitCents}
      tone={getUsageTone(usedCents, limitCents)}
    />
  );
}
