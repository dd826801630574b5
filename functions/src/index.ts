import { createBackend } from './backend';
import { productionProviders, providerSecrets } from './productionProviders';

export const { signIn, family, authorizeCard, issuerWebhook, bankWebhook, outbox, jobs } =
  createBackend(productionProviders, providerSecrets);
