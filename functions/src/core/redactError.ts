// PINs and ID digits have 4 digits, codes 6, and card numbers 16 or groups of 4.
const DIGIT_SEQUENCE = /\b\d{4,}\b/g;
const STACK_FRAME = /^\s+at /;

/**
 * Formats `error` for the log as its message, with digit sequences masked, and its stack frames.
 * Its other properties are dropped, because HTTP clients attach the request body to their errors.
 */
export function redactError(error: unknown): string {
  const stackLines = error instanceof Error && error.stack ? error.stack.split('\n') : [];
  return [
    String(error).replace(DIGIT_SEQUENCE, '[redacted]'),
    ...stackLines.filter((line) => STACK_FRAME.test(line)),
  ].join('\n');
}
