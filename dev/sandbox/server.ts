import cors from 'cors';
import express, { type ErrorRequestHandler, type Express, type RequestHandler } from 'express';
import { z } from 'zod';
import { CommandError } from '../../functions/src/core/errors';
import { ProviderRequestError } from '../fakes/records';
import type { Sandbox } from './createSandbox';
import { createControlRoutes } from './routes/controlRoutes';
import { createPageRoutes } from './routes/pageRoutes';
import { createProviderRoutes } from './routes/providerRoutes';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** Binding to loopback does not stop a remote site's script in the developer's own browser. */
const rejectRemoteOrigins: RequestHandler = ({ headers }, response, next) => {
  const origins = [`http://${headers.host}`, ...(headers.origin ? [headers.origin] : [])];
  if (origins.every((origin) => LOOPBACK_ORIGIN.test(origin))) return next();
  response.status(403).json({ error: 'The Host and Origin headers must be loopback addresses' });
};

const sendError: ErrorRequestHandler = (error, _request, response, _next) => {
  if (error instanceof z.ZodError) {
    const messages = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
    response.status(400).json({ error: messages.join('; ') });
    return;
  }
  const isRequestError = error instanceof ProviderRequestError || error instanceof CommandError;
  response.status(isRequestError ? 400 : (error.status ?? 500)).json({ error: error.message });
};

/** Requests are queued until `markReady`, so any response implies that the emulators are up. */
export function createSandboxServer(sandbox: Sandbox): {
  requestListener: Express;
  markReady(): void;
} {
  let resolveReadiness: () => void;
  const readiness = new Promise<void>((resolve) => (resolveReadiness = resolve));

  const app = express();
  app.use(rejectRemoteOrigins, cors({ origin: LOOPBACK_ORIGIN }));
  app.use((_request, _response, next) => readiness.then(next));
  app.use(createPageRoutes(sandbox));
  // Any content type is parsed as JSON, so `curl -d` needs no header.
  app.use(
    express.json({ type: '*/*' }),
    createControlRoutes(sandbox),
    createProviderRoutes(sandbox),
  );
  app.use(sendError);
  return { requestListener: app, markReady: () => resolveReadiness() };
}
