import { z } from 'zod';
import { instantSchema } from '../calendar/timeZones';
import { defineCollection } from '../data/collection';
import { centsSchema } from '../money/cents';
import { isSameMerchant } from './merchantKey';

export const MAX_BLOCKED_MERCHANT_COUNT = 50;

export const limitFieldSchema = z.enum(['perTxnCents', 'dailyCents', 'weeklyCents']);
export type LimitField = z.infer<typeof limitFieldSchema>;

/** What a parent can block: merchant categories, plus the `online` and `atm` channels. */
export const blockSchema = z.enum(['gambling', 'adult', 'atm', 'online', 'gaming', 'fast_food']);
export type Block = z.infer<typeof blockSchema>;

export const PERMANENT_BLOCKS: readonly Block[] = ['gambling', 'adult'];

export const optionalBlockSchema = blockSchema.exclude(['gambling', 'adult']);
export type OptionalBlock = z.infer<typeof optionalBlockSchema>;

/** A pass exempts one purchase from the three spending limits, and from the blocks that it names. */
export const passTermsSchema = z.object({
  /** The maximum total of the purchase, incremental authorizations included. */
  ceilingCents: centsSchema,
  waivedBlocks: z.array(optionalBlockSchema),
  /** Null when the pass is valid at any merchant. */
  merchant: z.string().nullable(),
  waivesMerchantBlock: z.boolean(),
});
export type PassTerms = z.infer<typeof passTermsSchema>;

export const passSchema = passTermsSchema.extend({
  requestId: z.string(),
  expiresAt: instantSchema,
  /** The purchase that consumed the pass. Only that purchase's increments can still use it. */
  purchaseId: z.string().nullable(),
});
export type Pass = z.infer<typeof passSchema>;

/** The document id is the kid's id. A null limit is no limit; zero blocks every purchase. */
const limitsSchema = z.object({
  id: z.string(),
  kidId: z.string(),
  perTxnCents: centsSchema.nullable(),
  dailyCents: centsSchema.nullable(),
  weeklyCents: centsSchema.nullable(),
  blockedCategories: z.array(blockSchema),
  atmAllowed: z.boolean(),
  /** Card descriptors, compared by `isSameMerchant`. */
  blockedMerchants: z.array(z.string()),
  /** Stored here so that the card decision reads no additional document. */
  passes: z.array(passSchema),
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

export function applyCategoryBlock(limits: Limits, block: Block, isBlocked: boolean): Limits {
  const otherBlocks = limits.blockedCategories.filter((otherBlock) => otherBlock !== block);
  const blocks = isBlocked ? [...otherBlocks, block] : otherBlocks;
  const atmAllowed = !blocks.includes('atm');
  return { ...limits, atmAllowed, blockedCategories: normalizeBlocks(blocks, atmAllowed) };
}

export function isOptionalBlock(block: Block): block is OptionalBlock {
  return !PERMANENT_BLOCKS.includes(block);
}

export function isMerchantBlocked(limits: Limits, merchant: string | undefined): boolean {
  if (merchant === undefined) return false;
  return limits.blockedMerchants.some((descriptor) => isSameMerchant(descriptor, merchant));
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
    blockedMerchants: [],
    passes: [],
  };
}
