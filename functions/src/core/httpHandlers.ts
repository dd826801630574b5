import type { Response } from 'express';
import { type CallableRequest, HttpsError, type Request } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { WebhookRequest, WebhookResponse } from '../providers/webhook';
import { CommandError } from './errors';
import { redactError } from './redactError';

const MAX_COMMAND_KILOBYTES = 64;
const MAX_WEBHOOK_KILOBYTES = 1024;

function toHttpsError(error: unknown): HttpsError {
  if (error instanceof CommandError)
    return new HttpsError(error.code, error.message, error.details);
  logger.error('Unhandled error', redactError(error));
  return new HttpsError('internal', 'Something went wrong on our side. Please try again');
}

function assertBodySize(rawBody: Buffer, maxKilobytes: number): void {
  if (rawBody.length > maxKilobytes * 1024) {
    throw new CommandError(
      'invalid-argument',
      `That request is too large. The limit is ${maxKilobytes} KB`,
    );
  }
}

export type CallableHandler = (request: CallableRequest<unknown>) => Promise<unknown>;

export function createCallableHandler(handle: CallableHandler): CallableHandler {
  return async (request) => {
    try {
      assertBodySize(request.rawRequest.rawBody, MAX_COMMAND_KILOBYTES);
      return (await handle(request)) ?? {};
    } catch (error) {
      throw toHttpsError(error);
    }
  };
}

export function createWebhookHandler(
  handle: (request: WebhookRequest) => Promise<WebhookResponse>,
): (request: Request, response: Response) => Promise<void> {
  // Despite its type, `rawBody` is undefined on a request that has no body.
  return async ({ headers, rawBody = Buffer.alloc(0) }, response) => {
    try {
      assertBodySize(rawBody, MAX_WEBHOOK_KILOBYTES);
      const { status, body } = await handle({ headers, rawBody });
      response.status(status).json(body);
    } catch (error) {
      const { httpErrorCode, message } = toHttpsError(error);
      response.status(httpErrorCode.status).json({ error: message });
    }
  };
}
