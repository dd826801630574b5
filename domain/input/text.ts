import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

// Bounds storage, since combining marks make a single grapheme arbitrarily long.
const MAX_CODE_UNITS_PER_GRAPHEME = 16;
// Whitespace, control characters, zero-width spaces and bidirectional overrides.
const BLANK_SEQUENCE = /[\s\u0000-\u001f\u007f-\u009f\u200b\u202a-\u202e\u2066-\u2069]+/g;
// With the `u` flag, the range matches only half of a pair, such as a truncated emoji.
const LONE_SURROGATE = /[\ud800-\udfff]/gu;

/** Replaces each lone surrogate, which UTF-8 cannot encode, with U+FFFD. */
export function replaceLoneSurrogates(text: string): string {
  return text.replace(LONE_SURROGATE, '\ufffd');
}

/** Trims `text` and collapses it to a single line, which is also safe in a mail header. */
export function normalizeLine(text: string): string {
  return replaceLoneSurrogates(text).replace(BLANK_SEQUENCE, ' ').trim();
}

/**
 * Validates one line of free text, possibly empty, of at most `maxLength` graphemes.
 * Hermes has no `Intl.Segmenter`, hence the library.
 */
export function createOptionalTextSchema(maxLength: number): z.ZodString {
  const tooLongMessage = `Use ${maxLength} characters or fewer`;
  return z
    .string('Fill this in')
    .max(maxLength * MAX_CODE_UNITS_PER_GRAPHEME, { error: tooLongMessage, abort: true })
    .overwrite(normalizeLine)
    .refine((text) => countGraphemes(text) <= maxLength, tooLongMessage);
}

/** Like `createOptionalTextSchema`, but rejects blank text with `requiredMessage`. */
export function createTextSchema(maxLength: number, requiredMessage: string): z.ZodString {
  return createOptionalTextSchema(maxLength).min(1, requiredMessage);
}

/** A document id. The character set rules out path separators and Firestore's reserved ids. */
export const idSchema = z
  .string('Something is missing. Go back and try again')
  .regex(/^[a-z0-9][\w-]{0,199}$/i, "We couldn't find that. Go back and try again");

/** "1 chore", "2 chores" */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
