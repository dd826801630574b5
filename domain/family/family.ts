import { z } from 'zod';
import { autoTopUpSchema, topUpUsageSchema } from '../bank/autoTopUp';
import { daySchema } from '../calendar/days';
import { instantSchema } from '../calendar/timeZones';
import { forecastInputsSchema } from '../forecast/inputs';
import { centsSchema } from '../money/cents';

export const FAMILY_SCHEMA_VERSION = 1;

export const familySchema = z.object({
  id: z.string(),
  schemaVersion: z.int(),
  /** Incremented by every commit. */
  version: z.int(),
  status: z.enum(['active', 'closed']),
  /** "Rivera family" */
  name: z.string(),
  ownerParentId: z.string(),
  /** The parents who receive alerts and whose PIN a kid's device accepts. Empty once closed. */
  parentIds: z.array(z.string()),
  /** The first name of each of `parentIds`, so that Activity names them without another read. */
  parentNamesById: z.record(z.string(), z.string()),
  /** How many parents have ever joined, the owner included. */
  parentSequence: z.int().default(1),
  timeZone: z.string(),
  kidCount: z.int(),
  familyBalanceCents: centsSchema,
  /** What last overdrew the balance. Null while the balance is not negative. */
  overdraftCause: z.enum(['returned_load', 'covered_purchase']).nullable(),
  /** The `sequence` of the latest ledger entry. */
  ledgerSequence: z.int(),
  /** True from the first ledger entry after a reconciliation until the next one runs. */
  isReconciliationPending: z.boolean().optional(),
  /** Pre-fills the next load. Null until a parent has made one. */
  usualLoadCents: centsSchema.nullable(),
  /** Null while automatic top-up is off. */
  autoTopUp: autoTopUpSchema.nullable(),
  /** Separate from `autoTopUp`, so that turning it off and on does not reset the monthly cap. */
  topUpUsage: topUpUsageSchema.nullable(),
  forecastInputs: forecastInputsSchema,
  /** The latest payday that a shortfall alert has included. */
  lastAlertedPayday: daySchema.nullable(),
  /** The commands committed in `epochMinute`. Stored here because every commit writes the family. */
  commandWindow: z
    .object({ epochMinute: z.int(), countsByMemberId: z.record(z.string(), z.int()) })
    .optional(),
  createdAt: instantSchema,
});
export type Family = z.infer<typeof familySchema>;
export type OverdraftCause = NonNullable<Family['overdraftCause']>;

const NAME_SUFFIX = /,? (?:jr|sr|ii|iii|iv)\.?$/i;

/** Derives "Rivera family" from "Jordan Rivera Jr.". The parent can change it in Settings. */
export function suggestFamilyName(legalName: string): string {
  const lastName = legalName.replace(NAME_SUFFIX, '').split(' ').pop();
  return `${lastName} family`;
}
