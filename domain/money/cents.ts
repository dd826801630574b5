import { z } from 'zod';

/** A signed integer number of US cents. */
export const centsSchema = z.int();
export type Cents = z.infer<typeof centsSchema>;

export const CENTS_PER_DOLLAR = 100;

/** Formats 123450 as "$1,234.50" and -500 as "−$5.00". */
export function formatCents(cents: Cents): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  const dollars = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${cents < 0 ? '−' : ''}$${dollars}.${digits.slice(-2)}`;
}

/** Like `formatCents`, but omits ".00". */
export function formatCompactCents(cents: Cents): string {
  return formatCents(cents).replace(/\.00$/, '');
}

/** Like `formatCents`, with "+" before a positive amount. */
export function formatSignedCents(cents: Cents): string {
  return `${cents > 0 ? '+' : ''}${formatCents(cents)}`;
}

export function sumCents(amounts: readonly Cents[]): Cents {
  return amounts.reduce((total, amount) => total + amount, 0);
}

/** Returns the integer `percent` of a non-negative `amountCents`, rounded down. */
export function calculatePercentOf(amountCents: Cents, percent: number): Cents {
  const scaledCents = amountCents * percent;
  return (scaledCents - (scaledCents % 100)) / 100;
}

export interface EarningsSplit {
  vaultCents: Cents;
  spendCents: Cents;
}

/** Rounds the vault share down and gives the remainder to spend. */
export function splitEarnings(amountCents: Cents, vaultPercent: number): EarningsSplit {
  const vaultCents = calculatePercentOf(amountCents, vaultPercent);
  return { vaultCents, spendCents: amountCents - vaultCents };
}
