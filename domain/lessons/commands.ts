import { z } from 'zod';
import type { CommandContracts } from '../commands/contract';
import { idSchema } from '../input/text';

export const lessonCommands = {
  setLessons: { input: z.object({ kidId: idSchema, enabled: z.boolean() }) },
} satisfies CommandContracts;
