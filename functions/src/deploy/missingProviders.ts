import type { ProviderName, Providers } from '../providers/Providers';

interface ProviderRequirement {
  isRequired: boolean;
  /** What does not work without the provider. */
  consequence: string;
}

const REQUIREMENTS: Record<ProviderName, ProviderRequirement> = {
  mailSender: { isRequired: true, consequence: 'no parent can sign in' },
  cardIssuer: { isRequired: true, consequence: 'no identity is verified and no card is issued' },
  bankLink: { isRequired: true, consequence: 'no money can be loaded or withdrawn' },
  smsSender: { isRequired: false, consequence: 'no alert is sent by SMS' },
  pushSender: { isRequired: false, consequence: 'no alert is sent by push' },
};

export function listMissingProviders(
  providers: Providers,
): (ProviderRequirement & { name: ProviderName })[] {
  const names = Object.keys(REQUIREMENTS) as ProviderName[];
  return names.filter((name) => !providers[name]).map((name) => ({ name, ...REQUIREMENTS[name] }));
}
