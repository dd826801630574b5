import { z } from 'zod';
import type { CommandContracts } from '../commands/contract';
import { idSchema } from '../input/text';

export const milestoneCommands = {
  setMilestonesEnabled: { input: z.object({ kidId: idSchema, enabled: z.boolean() }) },
} satisfies CommandContracts;
