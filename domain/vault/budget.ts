import { z } from 'zod';
import { defineCollection } from '../data/collection';
import { centsSchema } from '../money/cents';

/** A kid's own plan for a week's spending. It blocks nothing. The document id is the kid's id. */
const budgetSchema = z.object({ id: z.string(), kidId: z.string(), weeklyCents: centsSchema });
export type Budget = z.infer<typeof budgetSchema>;

export const budgetsCollection = defineCollection('budgets', budgetSchema);
