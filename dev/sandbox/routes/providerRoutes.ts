import { type Request, Router } from 'express';
import { requireRecord } from '../../fakes/records';
import type { Sandbox } from '../createSandbox';
import { scheduleIdentityReview } from '../identityReviews';

type ProviderMethod = (sandbox: Sandbox, body: Request['body']) => Promise<unknown>;

const providerMethods = {
  submitIdentity: (sandbox, body) => {
    scheduleIdentityReview(sandbox, body.idempotencyKey);
    return sandbox.cardIssuer.submitIdentity(body);
  },
  issueCard: ({ cardIssuer }, body) => cardIssuer.issueCard(body),
  setCardState: ({ cardIssuer }, body) => cardIssuer.setCardState(body),
  getCardCredentials: ({ cardIssuer }, body) => cardIssuer.getCardCredentials(body),
  openDispute: ({ cardIssuer }, body) => cardIssuer.openDispute(body),
  createLinkSession: ({ bankLink }, body) => bankLink.createLinkSession(body),
  exchangePublicToken: ({ bankLink }, body) => bankLink.exchangePublicToken(body),
  createTransfer: ({ bankLink }, body) => bankLink.createTransfer(body),
  cancelTransfer: ({ bankLink }, body) => bankLink.cancelTransfer(body),
  sendMail: ({ mailSender }, body) => mailSender.send(body),
  sendSms: ({ smsSender }, body) => smsSender.send(body),
} satisfies Record<string, ProviderMethod>;

export type ProviderMethodName = keyof typeof providerMethods;

/** The providers' API, which the adapters in the functions' dev entry call. */
export function createProviderRoutes(sandbox: Sandbox): Router {
  return Router().post('/provider/:methodName', async ({ params, body }, response) => {
    const method = requireRecord<ProviderMethod>(providerMethods, 'methodName', params.methodName);
    response.json({ result: await method(sandbox, body) });
  });
}
