import type { z } from 'zod';
import { createFieldError } from './errors';

const DEFAULT_MESSAGE = "That request wasn't valid. Check it and try again";

/** Parses untrusted `data`, and rejects it with the first issue's message and field. */
export function parseInput<Output>(schema: z.ZodType<Output>, data: unknown): Output {
  const result = schema.safeParse(data, { error: () => DEFAULT_MESSAGE });
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  throw createFieldError(issue?.path.join('.') ?? '', issue?.message ?? DEFAULT_MESSAGE);
}
