import type { z } from 'zod';

/** The input and result schemas of one command. A command without `result` returns nothing. */
interface CommandContract {
  input: z.ZodType;
  result?: z.ZodType;
}

export type CommandContracts = Record<string, CommandContract>;
