import { createURL, parse } from 'expo-linking';
import { maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser';

// On the web the redirect loads the app in the popup, which must post its URL to the opener.
maybeCompleteAuthSession();

/** The path matches no route, because Android also delivers the redirect to the navigator. */
export function getBankLinkReturnUrl(): string {
  return createURL('bank-link-return');
}

/** Opens the provider's hosted page. Resolves to its public token, or to null if the user exits. */
export async function requestPublicToken(pageUrl: string): Promise<string | null> {
  const result = await openAuthSessionAsync(pageUrl, getBankLinkReturnUrl(), {
    // Keeps the bank's cookies out of Safari, and skips the iOS cookie-sharing prompt.
    preferEphemeralSession: true,
  });
  if (result.type !== 'success') return null;

  const publicToken = parse(result.url).queryParams?.publicToken;
  return typeof publicToken === 'string' ? publicToken : null;
}
