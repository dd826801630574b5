import { z } from 'zod';
import type { CommandContracts } from '../commands/contract';
import { codeSchema } from '../input/credentials';
import { phoneSchema } from '../input/phone';

export const alertCommands = {
  requestPhoneCode: { input: z.object({ phone: phoneSchema }) },
  confirmPhone: { input: z.object({ phone: phoneSchema, code: codeSchema }) },
  removePhone: { input: z.object({}) },
} satisfies CommandContracts;
