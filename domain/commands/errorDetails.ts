import { z } from 'zod';
import { centsSchema } from '../money/cents';

/** The machine-readable part of a command error. The error's message is shown to the user as is. */
export const errorDetailsSchema = z.object({
  /** Dot-separated path of the input field that the message belongs beside. */
  field: z.string().optional(),
  /** How much the family balance lacks, so the app can offer to load it. */
  shortfallCents: centsSchema.optional(),
});
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;
