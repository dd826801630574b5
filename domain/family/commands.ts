import { z } from 'zod';
import { timeZoneSchema } from '../calendar/timeZones';
import type { CommandContracts } from '../commands/contract';
import { addressSchema } from '../input/address';
import { createAmountSchema } from '../input/amount';
import { createDigitsSchema, newPinSchema, pinSchema } from '../input/credentials';
import { typedDateSchema } from '../input/date';
import { createTextSchema, idSchema } from '../input/text';
import { avatarColorSchema } from './kid';

const kidProfileFields = {
  firstName: createTextSchema(30, 'Enter a first name'),
  avatarColor: avatarColorSchema,
  address: addressSchema,
};
const kidTransferSchema = z.object({ kidId: idSchema, amountCents: createAmountSchema() });

export const familyCommands = {
  submitIdentity: {
    input: z.object({
      legalName: createTextSchema(100, 'Enter your full legal name'),
      dob: typedDateSchema,
      address: addressSchema,
      idLast4: createDigitsSchema(4, 'Enter the last 4 digits'),
      timeZone: timeZoneSchema,
      pin: newPinSchema,
    }),
  },
  updateProfile: {
    input: z.object({
      familyName: createTextSchema(110, 'Enter a family name'),
      address: addressSchema,
    }),
  },
  setTimeZone: { input: z.object({ timeZone: timeZoneSchema }) },
  addKid: {
    input: z.object({
      ...kidProfileFields,
      dob: typedDateSchema,
      pin: newPinSchema,
      consent: z.boolean().default(false),
    }),
    result: z.object({ kidId: z.string(), pairingCode: z.string() }),
  },
  updateKid: { input: z.object({ kidId: idSchema, ...kidProfileFields }) },
  sendToKid: { input: kidTransferSchema },
  reclaimFromKid: { input: kidTransferSchema },
  /** Returns the kid's whole vault and spend balance to the family, ahead of `removeKid`. */
  returnKidFunds: { input: z.object({ kidId: idSchema }) },
  removeKid: { input: z.object({ kidId: idSchema }) },
  /** Only an owner who has not submitted their identity, and so has no PIN, can omit `pin`. */
  closeFamily: { input: z.object({ pin: pinSchema.optional() }) },
} satisfies CommandContracts;
