import { z } from 'zod';
import { daySchema } from '../calendar/days';
import { instantSchema } from '../calendar/timeZones';
import { categorySchema } from '../cards/categories';
import { declineSchema } from '../cards/decline';
import { defineCollection } from '../data/collection';
import { type Cents, centsSchema } from '../money/cents';

/** `bank` and `merchant` are external. `spend` and `vault` belong to the entry's kid. */
const accountSchema = z.enum(['bank', 'family', 'spend', 'vault', 'merchant']);
export type Account = z.infer<typeof accountSchema>;

/** The account that each kind of entry debits, and the one that it credits. */
export const ENTRY_ROUTES = {
  load: { from: 'bank', to: 'family' },
  load_return: { from: 'family', to: 'bank' },
  withdrawal: { from: 'family', to: 'bank' },
  withdrawal_return: { from: 'bank', to: 'family' },
  to_kid: { from: 'family', to: 'spend' },
  from_kid: { from: 'spend', to: 'family' },
  chore: { from: 'family', to: 'spend' },
  allowance: { from: 'family', to: 'spend' },
  vault_in: { from: 'spend', to: 'vault' },
  vault_out: { from: 'vault', to: 'spend' },
  interest: { from: 'family', to: 'vault' },
  match: { from: 'family', to: 'vault' },
  donation: { from: 'vault', to: 'family' },
  purchase: { from: 'spend', to: 'merchant' },
  purchase_increase: { from: 'spend', to: 'merchant' },
  purchase_release: { from: 'merchant', to: 'spend' },
  refund: { from: 'merchant', to: 'spend' },
  decline: { from: 'spend', to: 'merchant' },
} as const satisfies Record<string, { from: Account; to: Account }>;

export type EntryKind = keyof typeof ENTRY_ROUTES;

const ledgerEntrySchema = z.object({
  id: z.string(),
  familyId: z.string(),
  kidId: z.string().nullable(),
  /** Position in the family's ledger, starting at 1, with no gaps. */
  sequence: z.int(),
  kind: z.enum(Object.keys(ENTRY_ROUTES) as EntryKind[]),
  from: accountSchema,
  to: accountSchema,
  /** Signed by its effect on the account that `getPrimaryAccount` returns. Zero for a decline. */
  amountCents: centsSchema,
  /** Kids read their own entries, so an entry with a `kidId` never holds the family balance. */
  balancesAfter: z.partialRecord(accountSchema, centsSchema),
  /** What triggered an automatic entry, where `kind` alone does not say. */
  trigger: z
    .enum([
      'allowance_split',
      'chore_split',
      'giving_split',
      'round_up',
      'purchase_cover',
      'purchase_refund',
    ])
    .optional(),
  /** The id of the transfer, chore, payday, goal or purchase behind the entry. */
  sourceId: z.string().optional(),
  /** A chore's title or a goal's name. Erased when the family closes. */
  description: z.string().optional(),
  merchant: z.string().optional(),
  category: categorySchema.optional(),
  /** The day of the original purchase, to which its adjustments and refunds are attributed. */
  purchaseDay: daySchema.optional(),
  decline: declineSchema.optional(),
  /** The member whose command made the entry. Null for jobs and provider events. */
  actorId: z.string().nullable(),
  refId: z.string(),
  day: daySchema,
  createdAt: instantSchema,
});
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

export const ledgerCollection = defineCollection('ledger', ledgerEntrySchema);

/** The account from whose side an entry is shown: spend if involved, else vault, else family. */
export function getPrimaryAccount(kind: EntryKind): 'spend' | 'vault' | 'family' {
  const accounts: Account[] = Object.values(ENTRY_ROUTES[kind]);
  if (accounts.includes('spend')) return 'spend';
  return accounts.includes('vault') ? 'vault' : 'family';
}

export function getBalanceChange(
  entry: Pick<LedgerEntry, 'from' | 'to' | 'amountCents'>,
  account: Account,
): Cents {
  const movedCents = Math.abs(entry.amountCents);
  const creditCents = entry.to === account ? movedCents : 0;
  const debitCents = entry.from === account ? movedCents : 0;
  return creditCents - debitCents;
}
