import { z } from 'zod';
import { monthSchema } from '../calendar/days';
import type { CommandContracts } from '../commands/contract';
import { idSchema } from '../input/text';

const textFileSchema = z.object({ fileName: z.string(), mimeType: z.string(), text: z.string() });

export const reportCommands = {
  /** A null `kidId` selects the family balance. */
  exportStatement: {
    input: z.object({ kidId: idSchema.nullable(), month: monthSchema }),
    result: textFileSchema,
  },
  exportFamilyData: { input: z.object({}), result: textFileSchema },
} satisfies CommandContracts;
