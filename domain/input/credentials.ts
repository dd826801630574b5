import { z } from 'zod';

const INVALID_EMAIL_MESSAGE = 'Enter an e-mail address like name@example.com';

export const emailSchema = z
  .string(INVALID_EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, { error: 'That e-mail address is too long', abort: true })
  .pipe(z.email(INVALID_EMAIL_MESSAGE));

/** Validates exactly `digitCount` digits, ignoring the separators in pasted text ("123-456"). */
export function createDigitsSchema(digitCount: number, message: string): z.ZodString {
  return z
    .string(message)
    .max(64, { error: message, abort: true })
    .overwrite((text) => text.normalize('NFKC').replace(/[\s.\u2010-\u2015-]/g, ''))
    .regex(new RegExp(`^\\d{${digitCount}}$`), { error: message, abort: true });
}

export const CODE_LENGTH = 6;
export const PIN_LENGTH = 4;

export const codeSchema = createDigitsSchema(CODE_LENGTH, 'Enter the 6-digit code');

/** An existing PIN, entered for verification. */
export const pinSchema = createDigitsSchema(PIN_LENGTH, 'Enter the 4-digit PIN');

function isObviousPin(pin: string): boolean {
  const isRepetition = pin.slice(0, 2) === pin.slice(2);
  return isRepetition || '0123456789'.includes(pin) || '9876543210'.includes(pin);
}

/** A PIN being chosen. */
export const newPinSchema = pinSchema.refine(
  (pin) => !isObviousPin(pin),
  'That PIN is too easy to guess. Pick another',
);
