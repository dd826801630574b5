import { z } from 'zod';

const environmentSchema = z.object({ SANDBOX_URL: z.string(), SANDBOX_CLOCK_FILE: z.string() });

/** Call only while a function runs: the emulator omits these variables during discovery. */
export function readEnvironment(): z.infer<typeof environmentSchema> {
  return environmentSchema.parse(process.env);
}
