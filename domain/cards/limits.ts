import { z } from 'zod';
import { defineCollection } from '../data/collection';
import { centsSchema } from '../money/cents';

/** What a parent can block: merchant categories, plus the `online` and `atm` channels. */
export const blockSchema = z.enum(['gambling', 'adult', 'atm', 'online', 'gaming', 'fast_food']);
export type Block = z.infer<typeof blockSchema>;

export const PERMANENT_BLOCKS: readonly Block[] = ['gambling', 'adult'];

/** The document id is the kid's id. A null limit is no limit; zero blocks every purchase. */
const limitsSchema = z.object({
  id: z.string(),
  kidId: z.string(),
  perTxnCents: centsSchema.nullable(),
  dailyCents: centsSchema.nullable(),
  weeklyCents: centsSchema.nullable(),
  blockedCategories: z.array(blockSchema),
  atmAllowed: z.boolean(),
});
export type Limits = z.infer<typeof limitsSchema>;

export const limitsCollection = defineCollection('limits', limitsSchema);

/** Adds the permanent blocks, and derives the `atm` block from `atmAllowed`. */
export function normalizeBlocks(requestedBlocks: readonly Block[], atmAllowed: boolean): Block[] {
  return blockSchema.options.filter((block) => {
    if (block === 'atm') return !atmAllowed;
    return PERMANENT_BLOCKS.includes(block) || requestedBlocks.includes(block);
  });
}

export function createDefaultLimits(kidId: string): Limits {
  return {
    id: kidId,
    kidId,
    perTxnCents: null,
    dailyCents: null,
    weeklyCents: null,
    blockedCategories: normalizeBlocks([], false),
    atmAllowed: false,
  };
}
