import { z } from 'zod';

const MAX_TEXT_LENGTH = 200;

/** The outcome of parsing typed text. `message` is shown to the user. */
export type ParseResult<Value> = { ok: true; value: Value } | { ok: false; message: string };

/** Wraps `parseText` as a schema whose input is a string. */
export function createParsedTextSchema<Value>(
  parseText: (text: string) => ParseResult<Value>,
): z.ZodType<Value, string> {
  return z
    .string('Fill this in')
    .max(MAX_TEXT_LENGTH, 'That is too long. Check it and try again')
    .transform((text, context) => {
      const result = parseText(text);
      if (result.ok) return result.value;
      context.addIssue({ code: 'custom', message: result.message });
      return z.NEVER;
    });
}
