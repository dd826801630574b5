import { bankEventSchema, type BankLink } from '../../functions/src/providers/BankLink';
import type { CardIssuer } from '../../functions/src/providers/CardIssuer';
import {
  authorizationRequestSchema,
  issuerEventSchema,
} from '../../functions/src/providers/issuerEvents';
import { verifyWebhook } from './webhookSigning';

/** The stateless half of the issuer adapter, shared by the fake and the functions' dev entry. */
export const issuerWebhookCodec: Pick<
  CardIssuer,
  'parseAuthorizationRequest' | 'formatAuthorizationResponse' | 'parseWebhook'
> = {
  parseAuthorizationRequest: async (request) =>
    authorizationRequestSchema.parse(verifyWebhook('issuer', request)),
  formatAuthorizationResponse: (decision) => ({ status: 200, body: decision }),
  parseWebhook: async (request) =>
    issuerEventSchema.array().parse(verifyWebhook('issuer', request)),
};

export const bankWebhookCodec: Pick<BankLink, 'parseWebhook'> = {
  parseWebhook: async (request) => bankEventSchema.array().parse(verifyWebhook('bank', request)),
};
