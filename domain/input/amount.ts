import { z } from 'zod';
import { type Cents, formatCents, formatCompactCents } from '../money/cents';
import { createParsedTextSchema, type ParseResult } from './parseResult';

/** Upper bound for any amount that has no tighter limit of its own: $100,000. */
export const MAX_AMOUNT_CENTS = 10_000_000;

const MAX_TEXT_LENGTH = 32;
const MAX_DOLLAR_DIGITS = 9;
const CURRENCY_PREFIX = /^(?:us\$|usd|\$)\s*/i;
const CURRENCY_SUFFIX = /\s*(?:\$|usd|dollars?)$/i;
const CENTS_NOTATION = /^(\d{1,6})\s*(?:¢|c|cents?)$/i;

// Each pattern captures the dollars and the optional fraction.
const AMOUNT_PATTERNS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 5  5.  .5  3,80
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,500  2,000.00
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d{0,2}))?$/, // 1 500,50  1'500.50
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/, // 1.500,50
];

function describeInvalidAmount(numeral: string): string {
  if (/^[-−–(]|[-−]$/.test(numeral)) return "An amount can't be negative";
  if (/[^\d.,'’ ]/.test(numeral)) return 'Use only digits, like 12.50';
  if (/^[\d,]*\.\d{3,}$/.test(numeral)) return 'Use at most two digits after the decimal point';
  return 'Check the commas, points and spaces. Write it like 1,250.50';
}

/** Parses a typed dollar amount into cents from its digits, without floating-point arithmetic. */
export function parseAmount(text: string): ParseResult<Cents> {
  const trimmedText = text.trim();
  if (trimmedText.length > MAX_TEXT_LENGTH)
    return { ok: false, message: 'That amount is too long' };

  const normalizedText = trimmedText.normalize('NFKC');
  const centsMatch = CENTS_NOTATION.exec(normalizedText);
  if (centsMatch) return { ok: true, value: Number(centsMatch[1]) };

  const numeral = normalizedText
    .replace(/^\+/, '')
    .replace(CURRENCY_PREFIX, '')
    .replace(CURRENCY_SUFFIX, '');
  if (/^[.,]?$/.test(numeral)) return { ok: false, message: 'Enter an amount' };

  const match = AMOUNT_PATTERNS.map((pattern) => pattern.exec(numeral)).find(Boolean);
  if (!match) return { ok: false, message: describeInvalidAmount(numeral) };

  const [, dollars = '', fraction = ''] = match;
  const dollarDigits = dollars.replace(/\D/g, '');
  if (dollarDigits.length > MAX_DOLLAR_DIGITS) {
    return { ok: false, message: 'That amount is too large' };
  }
  return { ok: true, value: Number(dollarDigits + fraction.padEnd(2, '0')) };
}

/** Formats `cents` as the initial text of an amount field: "12.50", "20", or "" for null. */
export function formatAmountInput(cents: Cents | null): string {
  return cents === null ? '' : formatCompactCents(cents).replace(/[$,]/g, '');
}

/** Validates integer cents in the inclusive range `minCents` to `maxCents`. */
export function createAmountSchema(
  minCents: Cents = 1,
  maxCents: Cents = MAX_AMOUNT_CENTS,
): z.ZodInt {
  return z
    .int('Enter an amount in dollars and cents')
    .min(minCents, `Enter at least ${formatCents(minCents)}`)
    .max(maxCents, `Enter no more than ${formatCents(maxCents)}`);
}

/** Form schema: parses typed text, then applies the command's own `amountSchema`. */
export function createTypedAmountSchema(
  amountSchema: z.ZodType<Cents, Cents>,
): z.ZodType<Cents, string> {
  return createParsedTextSchema(parseAmount).pipe(amountSchema);
}

/** Like `createTypedAmountSchema`, but blank text parses to null. */
export function createNullableTypedAmountSchema(
  amountSchema: z.ZodType<Cents, Cents>,
): z.ZodType<Cents | null, string> {
  return createParsedTextSchema<Cents | null>((text) =>
    text.trim() === '' ? { ok: true, value: null } : parseAmount(text),
  ).pipe(amountSchema.nullable());
}
