import { randomUUID } from 'node:crypto';
import { extractVerificationCode } from '../../../dev/fakes/RecordingSender';
import { createSignedInMember } from '../../../dev/SignedInMember';
import type { CommandInput, CommandResult, SignInCommandName } from '../../../domain/commands';
import { sandbox, urls } from './testStack';

const TOKEN_EXCHANGE_URL = `${urls.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=demo-api-key`;

/** Rejects with the server's `message`, `status` (such as PERMISSION_DENIED) and `details`. */
export async function postJson(url: string, body: object, headers: Record<string, string> = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const payload = await response.json();
  if (!response.ok) throw Object.assign(new Error(payload.error.message), payload.error);
  return payload;
}

export async function sendSignInCommand<Name extends SignInCommandName>(
  command: Name,
  input: CommandInput<Name>,
): Promise<CommandResult<Name>> {
  const data = { command, refId: randomUUID(), ...input };
  // Google's front end sets this header in production. Unrelated test families are distinct callers.
  const headers = { 'x-forwarded-for': `test-caller-${randomUUID()}` };
  return (await postJson(`${urls.functions}/signIn`, { data }, headers)).result;
}

export async function signInWithToken(token: string) {
  const { idToken } = await postJson(TOKEN_EXCHANGE_URL, { token, returnSecureToken: true });
  const headers = { authorization: `Bearer ${idToken}` };
  return createSignedInMember(
    token,
    async (data) => (await postJson(`${urls.functions}/family`, { data }, headers)).result,
  );
}

export async function getMailedCode(email: string) {
  return extractVerificationCode(await sandbox.get('/mail', { to: email }));
}

export async function getTextedCode(phone: string) {
  return extractVerificationCode(await sandbox.get('/sms', { to: phone }));
}
