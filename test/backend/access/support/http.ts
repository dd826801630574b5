import {
  createCallableHandler,
  createWebhookHandler,
} from '../../../../functions/src/core/httpHandlers';

/** Passes `data` to `handle` through JSON and the callable wrapper, as a deployed function does. */
export function invokeCallable(handle, data) {
  const body = JSON.stringify({ data });
  return createCallableHandler(handle)({
    ...JSON.parse(body),
    rawRequest: { rawBody: Buffer.from(body) },
  });
}

/** Passes `request` to `handle` through the webhook wrapper, and returns the HTTP status. */
export async function invokeWebhook(handle, request) {
  const response = { status: jest.fn().mockReturnThis(), json: jest.fn() };
  await createWebhookHandler(handle)(request, response);
  return response.status.mock.calls[0][0];
}
