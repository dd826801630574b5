import { z } from 'zod';
import type { CommandContracts } from '../commands/contract';
import { memberProfileSchema, sharedDeviceCredentialSchema } from '../household/sharedDevice';
import { codeSchema, emailSchema, newPinSchema, pinSchema } from '../input/credentials';
import { createTextSchema, idSchema } from '../input/text';

export const VERIFICATION_CODE_LIFETIME_MINUTES = 10;
export const PAIRING_CODE_LIFETIME_HOURS = 24;

export const deviceNameSchema = createTextSchema(60, 'Name this device').default('A device');
export const tokenResultSchema = z.object({ token: z.string() });

export const signInCommands = {
  requestEmailCode: { input: z.object({ email: emailSchema }) },
  verifyEmailCode: {
    input: z.object({ email: emailSchema, code: codeSchema, deviceName: deviceNameSchema }),
    result: tokenResultSchema,
  },
  pairKid: {
    input: z.object({ code: codeSchema, pin: pinSchema, deviceName: deviceNameSchema }),
    result: tokenResultSchema,
  },
  /** Ends the session on a shared device. `members` is empty once the device is unlinked. */
  lockSharedDevice: {
    input: sharedDeviceCredentialSchema,
    result: z.object({ members: z.array(memberProfileSchema) }),
  },
  unlockSharedDevice: {
    input: sharedDeviceCredentialSchema.extend({ memberId: idSchema, pin: pinSchema }),
    result: tokenResultSchema,
  },
} satisfies CommandContracts;

export const authCommands = {
  changePin: { input: z.object({ currentPin: pinSchema, newPin: newPinSchema }) },
  requestPinReset: { input: z.object({}) },
  resetPin: { input: z.object({ code: codeSchema, newPin: newPinSchema }) },
  renewPairingCode: {
    input: z.object({ kidId: idSchema, pin: newPinSchema }),
    result: z.object({ pairingCode: z.string() }),
  },
  unlinkDevice: { input: z.object({ deviceId: idSchema }) },
  signOut: { input: z.object({}) },
  signOutEverywhere: { input: z.object({}) },
} satisfies CommandContracts;
