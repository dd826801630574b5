import type { Response } from 'express';
import { type CallableRequest, HttpsError, type Request } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { WebhookRequest, WebhookResponse } from '../providers/webhook';
import { CommandError } from './errors';

function toHttpsError(error: unknown): HttpsError {
  if (error instanceof CommandError)
    return new HttpsError(error.code, error.message, error.details);
  logger.error('Unhandled error', error);
  return new HttpsError('internal', 'Something went wrong on our side. Please try again');
}

/** Google's front end appends the peer's address last; the caller can forge any earlier entry. */
export function getCallerAddress(request: Request): string {
  const lastForwardedAddress = request.get('x-forwarded-for')?.split(',').at(-1)?.trim();
  return lastForwardedAddress ?? request.socket.remoteAddress ?? 'unknown';
}

export function createCallableHandler(
  handle: (request: CallableRequest<unknown>) => Promise<unknown>,
): (request: CallableRequest<unknown>) => Promise<unknown> {
  return async (request) => {
    try {
      return (await handle(request)) ?? {};
    } catch (error) {
      throw toHttpsError(error);
    }
  };
}

export function createWebhookHandler(
  handle: (request: WebhookRequest) => Promise<WebhookResponse>,
): (request: Request, response: Response) => Promise<void> {
  return async ({ headers, rawBody }, response) => {
    try {
      const { status, body } = await handle({ headers, rawBody });
      response.status(status).json(body);
    } catch (error) {
      const { httpErrorCode, message } = toHttpsError(error);
      response.status(httpErrorCode.status).json({ error: message });
    }
  };
}
