import { Router } from 'express';
import { z } from 'zod';
import { phoneSchema } from '../../../domain/input/phone';
import { idSchema } from '../../../domain/input/text';
import { ProviderRequestError } from '../../fakes/records';
import { writeClockFile } from '../../functions/clockFile';
import {
  type ClockReading,
  type GetResults,
  type ParsedPostBody,
  postBodySchemas,
  type PostPath,
  type PostResults,
} from '../api';
import {
  authorizePurchase,
  closeDispute,
  forcePurchaseEvent,
  raisePurchaseEvent,
  shipCard,
} from '../cardEvents';
import type { Sandbox } from '../createSandbox';
import { deliverEvent, findEventRecord } from '../eventDelivery';
import { getFamilyDetail, listFamilies } from '../families';
import { setIdentityResult } from '../identityReviews';
import { runJobs } from '../scheduler';
import { raiseTransferEvent, settleDueTransfers } from '../transferEvents';

type Handler<Input, Result> = (sandbox: Sandbox, input: Input) => Result | Promise<Result>;

const mailQuerySchema = z.object({ to: z.string().trim().toLowerCase().optional() });
const smsQuerySchema = z.object({ to: phoneSchema.optional() });
const familyQuerySchema = z.object({ familyId: idSchema });

function readClock({ clock }: Sandbox): ClockReading {
  return { now: clock.getCurrentInstant(), offsetMs: clock.state.offsetMs };
}

const getHandlers: { [Path in keyof GetResults]: Handler<unknown, GetResults[Path]> } = {
  '/clock': readClock,
  '/mail': ({ mailSender }, query) => mailSender.listMessages(mailQuerySchema.parse(query).to),
  '/sms': ({ smsSender }, query) => smsSender.listMessages(smsQuerySchema.parse(query).to),
  '/families': listFamilies,
  '/family': (sandbox, query) => getFamilyDetail(sandbox, familyQuerySchema.parse(query).familyId),
};

const postHandlers: { [Path in PostPath]: Handler<ParsedPostBody<Path>, PostResults[Path]> } = {
  '/identity': setIdentityResult,
  '/bank/link': ({ bankLink }, account) => ({ publicToken: bankLink.createPublicToken(account) }),
  '/bank/transfer': raiseTransferEvent,
  '/bank/settle-due': settleDueTransfers,
  '/card/purchase': authorizePurchase,
  '/card/force': forcePurchaseEvent,
  '/card/event': raisePurchaseEvent,
  '/card/dispute': closeDispute,
  '/card/ship': shipCard,
  '/events/redeliver': (sandbox, { eventId, delivery }) => {
    const record = findEventRecord(sandbox, eventId);
    if (!record) throw new ProviderRequestError(`Unknown eventId "${eventId}"`);
    return deliverEvent(sandbox, record, delivery);
  },
  '/clock': (sandbox, { now }) => {
    sandbox.clock.setCurrentInstant(now);
    writeClockFile(sandbox.clockFilePath, sandbox.clock);
    return readClock(sandbox);
  },
  '/jobs': async (sandbox) => {
    await runJobs(sandbox);
    return {};
  },
};

async function handlePost<Path extends PostPath>(
  sandbox: Sandbox,
  path: Path,
  body: unknown,
): Promise<PostResults[Path]> {
  return postHandlers[path](sandbox, postBodySchemas[path].parse(body) as ParsedPostBody<Path>);
}

/** The JSON routes that the page and the tests call. */
export function createControlRoutes(sandbox: Sandbox): Router {
  const router = Router();
  for (const [path, handler] of Object.entries(getHandlers)) {
    router.get(path, async ({ query }, response) => {
      response.json(await handler(sandbox, query));
    });
  }
  for (const path of Object.keys(postHandlers) as PostPath[]) {
    router.post(path, async ({ body = {} }, response) => {
      response.json(await handlePost(sandbox, path, body));
    });
  }
  return router;
}
