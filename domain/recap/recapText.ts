import { addDays, type Day, formatDay } from '../calendar/days';
import { formatCount } from '../input/text';
import { formatCents, sumCents } from '../money/cents';
import type { KidRecap, Recap } from './recap';

type RecapTotals = Pick<KidRecap, 'incomeCents' | 'savedCents' | 'spentCents'>;

interface RecapFigure {
  label: string;
  amount: string;
}

/** "Jan 4 – Jan 10" */
export function formatWeek(weekStart: Day): string {
  return `${formatDay(weekStart, 'MMM D')} – ${formatDay(addDays(weekStart, 6), 'MMM D')}`;
}

export function calculateFamilyTotals({ kids }: Recap): RecapTotals {
  return {
    incomeCents: sumCents(kids.map((kid) => kid.incomeCents)),
    savedCents: sumCents(kids.map((kid) => kid.savedCents)),
    spentCents: sumCents(kids.map((kid) => kid.spentCents)),
  };
}

/** A negative total gets its own label instead of a minus sign. */
export function listFigures({
  incomeCents,
  savedCents,
  spentCents,
}: RecapTotals): [income: RecapFigure, saved: RecapFigure, spent: RecapFigure] {
  return [
    { label: 'Received', amount: formatCents(incomeCents) },
    { label: savedCents < 0 ? 'From savings' : 'Saved', amount: formatCents(Math.abs(savedCents)) },
    { label: spentCents < 0 ? 'Refunded' : 'Spent', amount: formatCents(Math.abs(spentCents)) },
  ];
}

/** "$10.00 received, $3.00 saved, $4.50 spent" */
export function describeTotals(totals: RecapTotals): string {
  return listFigures(totals)
    .map(({ label, amount }) => `${amount} ${label.toLowerCase()}`)
    .join(', ');
}

export function describeChores({
  approvedChoreCount,
  finishedChoreCount,
}: KidRecap): string | null {
  if (finishedChoreCount === 0) return null;
  return `${approvedChoreCount} of ${formatCount(finishedChoreCount, 'chore')} done`;
}

function formatKidParagraph(kid: KidRecap): string {
  const { title, question } = kid.talkingPoint;
  const lines = [
    kid.firstName,
    describeTotals(kid),
    describeChores(kid),
    `To talk about: ${title}.`,
    `You could ask: “${question}”`,
  ];
  return lines.filter((line) => line !== null).join('\n');
}

export function formatRecapMail(recap: Recap): string {
  return [
    `Here is your family's week, ${formatWeek(recap.weekStart)}.`,
    ...recap.kids.map(formatKidParagraph),
    'To stop these emails, open Pennyburrow and go to Settings, then Alerts.',
  ].join('\n\n');
}
