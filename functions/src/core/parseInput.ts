import type { z } from 'zod';
import { replaceLoneSurrogates } from '../../../domain/input/text';
import { createFieldError } from './errors';

const DEFAULT_MESSAGE = "That request wasn't valid. Check it and try again";

/** Firestore rejects a string that is not valid UTF-8. */
function containsLoneSurrogate(value: unknown): boolean {
  if (typeof value === 'string') return replaceLoneSurrogates(value) !== value;
  if (typeof value !== 'object' || value === null) return false;
  return Object.values(value).some(containsLoneSurrogate);
}

/** Parses untrusted `data`, and rejects it with the first issue's message and field. */
export function parseInput<Output>(schema: z.ZodType<Output>, data: unknown): Output {
  const result = schema.safeParse(data, { error: () => DEFAULT_MESSAGE });
  if (!result.success) {
    const [issue] = result.error.issues;
    throw createFieldError(issue?.path.join('.') ?? '', issue?.message ?? DEFAULT_MESSAGE);
  }
  if (containsLoneSurrogate(result.data)) throw createFieldError('', DEFAULT_MESSAGE);
  return result.data;
}
