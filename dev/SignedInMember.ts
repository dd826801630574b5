import { randomUUID } from 'node:crypto';
import { type Session, sessionSchema } from '../domain/auth/session';
import type { CommandInput, CommandResult, FamilyCommandName } from '../domain/commands';

export type SignedInMember = Session & {
  /** `refId` defaults to a new one. */
  sendCommand<Name extends FamilyCommandName>(
    command: Name,
    input: CommandInput<Name>,
    refId?: string,
  ): Promise<CommandResult<Name>>;
};

/** `callFamily` is the transport to the `family` callable: HTTP in tests, in-process in the demo. */
export function createSignedInMember(
  customToken: string,
  callFamily: (data: object, session: Session) => Promise<unknown>,
): SignedInMember {
  const [, payload = ''] = customToken.split('.');
  const { uid, claims } = JSON.parse(Buffer.from(payload, 'base64url').toString());
  const session = sessionSchema.parse({ ...claims, memberId: uid });
  return {
    ...session,
    sendCommand: async (command, input, refId = randomUUID()) =>
      (await callFamily({ command, refId, ...input }, session)) as CommandResult<typeof command>,
  };
}
