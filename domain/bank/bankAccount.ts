import { z } from 'zod';
import { instantSchema } from '../calendar/timeZones';
import { defineCollection } from '../data/collection';
import type { CollectionQuery } from '../data/query';

export const MAX_BANK_ACCOUNT_COUNT = 10;

const bankAccountSchema = z.object({
  id: z.string(),
  familyId: z.string(),
  providerRef: z.string(),
  nickname: z.string(),
  last4: z.string(),
  isDefault: z.boolean(),
  status: z.enum(['active', 'removed']),
  /** Set after a return that invalidates the authorization. Blocks transfers until linked again. */
  needsRelink: z.boolean(),
  createdAt: instantSchema,
});
export type BankAccount = z.infer<typeof bankAccountSchema>;

export const bankAccountsCollection = defineCollection('bankAccounts', bankAccountSchema);

export const activeBankAccountsQuery: CollectionQuery<BankAccount> = {
  collection: bankAccountsCollection,
  where: [['status', '==', 'active']],
  orderBy: ['createdAt', 'asc'],
};
