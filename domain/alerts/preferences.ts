import { z } from 'zod';
import { defineCollection } from '../data/collection';

/** A member's own delivery preferences. The document id is the member's id. */
const preferencesSchema = z.object({
  id: z.string(),
  urgentByEmail: z.boolean().default(false),
  urgentBySms: z.boolean().default(false),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const preferencesCollection = defineCollection('preferences', preferencesSchema);
