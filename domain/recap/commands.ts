import { z } from 'zod';
import type { CommandContracts } from '../commands/contract';

export const recapCommands = {
  /** Changes the calling parent's own subscription. */
  setWeeklyRecap: {
    input: z.object({ enabled: z.boolean(), byEmail: z.boolean().default(false) }),
  },
} satisfies CommandContracts;
