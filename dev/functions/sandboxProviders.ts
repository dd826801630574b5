import type { Providers } from '../../functions/src/providers/Providers';
import { bankWebhookCodec, issuerWebhookCodec } from '../fakes/webhookCodecs';
import type { ProviderMethodName } from '../sandbox/routes/providerRoutes';
import { readClockFile } from './clockFile';
import { readEnvironment } from './environment';

function createRemoteMethod<Result>(
  methodName: ProviderMethodName,
): (request: object) => Promise<Result> {
  return async (request) => {
    const response = await fetch(`${readEnvironment().SANDBOX_URL}/provider/${methodName}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(request),
    });
    const { result, error } = await response.json();
    if (!response.ok) throw new Error(`${methodName} returned HTTP ${response.status}: ${error}`);
    return result;
  };
}

/** Adapters for the fakes that run in the sandbox's process. */
export const sandboxProviders: Required<Omit<Providers, 'pushSender'>> = {
  cardIssuer: {
    ...issuerWebhookCodec,
    submitIdentity: createRemoteMethod('submitIdentity'),
    issueCard: createRemoteMethod('issueCard'),
    setCardState: createRemoteMethod('setCardState'),
    getCardCredentials: createRemoteMethod('getCardCredentials'),
    openDispute: createRemoteMethod('openDispute'),
  },
  bankLink: {
    ...bankWebhookCodec,
    createLinkSession: createRemoteMethod('createLinkSession'),
    exchangePublicToken: createRemoteMethod('exchangePublicToken'),
    createTransfer: createRemoteMethod('createTransfer'),
    cancelTransfer: createRemoteMethod('cancelTransfer'),
  },
  mailSender: { send: createRemoteMethod('sendMail') },
  smsSender: { send: createRemoteMethod('sendSms') },
  clock: {
    getCurrentInstant: () =>
      readClockFile(readEnvironment().SANDBOX_CLOCK_FILE).getCurrentInstant(),
  },
};
