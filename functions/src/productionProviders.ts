import type { Secret } from './backend';
import type { Providers } from './providers/Providers';

/**
 * The operator's adapters go here; the product ships with none. A command that needs a missing
 * provider is rejected as unavailable. See docs/deploying.md.
 */
export const productionProviders: Providers = {};

/** Every `defineSecret` that the adapters read. Cloud Functions exposes only the listed ones. */
export const providerSecrets: Secret[] = [];
