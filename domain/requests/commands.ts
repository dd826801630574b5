import { z } from 'zod';
import { purchaseInputSchema } from '../cards/commands';
import type { CommandContracts } from '../commands/contract';
import { createAmountSchema } from '../input/amount';
import { createOptionalTextSchema, idSchema } from '../input/text';

const MAX_REQUEST_CENTS = 200_000;

const messageSchema = createOptionalTextSchema(80).default('');
const requestFields = {
  kidId: idSchema,
  amountCents: createAmountSchema(1, MAX_REQUEST_CENTS),
  note: messageSchema,
  /** A declined purchase, whose row in "Needs you" the request replaces. */
  purchaseId: idSchema.optional(),
};
const requestIdSchema = z.object({ requestId: idSchema });

export const requestCommands = {
  requestMoney: { input: z.object(requestFields), result: requestIdSchema },
  /** `amountCents` becomes the pass's ceiling. */
  requestPass: { input: purchaseInputSchema.extend(requestFields), result: requestIdSchema },
  cancelRequest: { input: requestIdSchema },
  /** Sends the money or grants the pass. */
  approveRequest: { input: requestIdSchema },
  denyRequest: { input: requestIdSchema.extend({ reply: messageSchema }) },
} satisfies CommandContracts;
