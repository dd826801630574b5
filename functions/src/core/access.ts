import { devicesCollection } from '../../../domain/auth/device';
import type { Session } from '../../../domain/auth/session';
import { type Kid, kidsCollection } from '../../../domain/family/kid';
import { parentsCollection } from '../../../domain/family/parent';
import type { CommandRole, FamilyCommand } from './command';
import type { FamilyReader } from './commit';
import {
  CommandError,
  createNotFoundError,
  createSignedOutError,
  createStateError,
} from './errors';
import type { DocumentKey } from './prefetch';

export interface AccessRequest {
  session: Session;
  command: FamilyCommand;
  /** The kid that the command's input names, if any. */
  targetKidId: string | undefined;
}

/** Lists the caller's device and member documents, and the target kid's. */
export function listAccessDocuments({ session, targetKidId }: AccessRequest): DocumentKey[] {
  const keys: DocumentKey[] = [[devicesCollection, session.deviceId]];
  if (session.role === 'parent') keys.push([parentsCollection, session.memberId]);
  const kidId = session.role === 'kid' ? session.kidId : targetKidId;
  if (kidId) keys.push([kidsCollection, kidId]);
  return keys;
}

function describeAllowedMember(roles: readonly CommandRole[]): string {
  if (roles.includes('owner')) return 'the account owner';
  return roles.includes('coParent') ? 'a second parent' : 'a kid';
}

async function assertParentAccess(
  reader: FamilyReader,
  { session, command }: AccessRequest,
): Promise<void> {
  const callerRole = reader.family.ownerParentId === session.memberId ? 'owner' : 'coParent';
  if (!command.roles.some((role) => role === 'parent' || role === callerRole)) {
    const allowedMember = describeAllowedMember(command.roles);
    throw new CommandError('permission-denied', `Only ${allowedMember} can do that`);
  }
  const parent = await reader.require(parentsCollection, session.memberId);
  if (parent.kycStatus !== 'verified' && !command.allowsUnverified) {
    throw createStateError('We need to verify your identity first');
  }
}

function assertKidAccess({ session, command, targetKidId }: AccessRequest): void {
  const targetsSibling = targetKidId !== undefined && targetKidId !== session.memberId;
  if (!command.roles.includes('kid') || targetsSibling) {
    throw new CommandError('permission-denied', 'Only a parent can do that');
  }
}

/** Checks that the device is still signed in, and that its member may run the command on the kid. */
export async function assertAccess(reader: FamilyReader, request: AccessRequest): Promise<void> {
  const { session } = request;
  const device = await reader.get(devicesCollection, session.deviceId);
  if (device?.memberId !== session.memberId) throw createSignedOutError();
  if (reader.family.status === 'closed') throw createSignedOutError();

  if (session.role === 'parent') await assertParentAccess(reader, request);
  else assertKidAccess(request);
}

/** The runner checks only `input.kidId`, so a command that takes `kidIds` checks each with this. */
export async function requireActiveKid(reader: FamilyReader, kidId: string): Promise<Kid> {
  const kid = await reader.require(kidsCollection, kidId);
  if (kid.status !== 'active') throw createNotFoundError();
  return kid;
}

/** Separate from `assertAccess`, because a replay succeeds even after the kid's removal. */
export async function assertTargetKidActive(
  reader: FamilyReader,
  { targetKidId }: AccessRequest,
): Promise<void> {
  if (targetKidId) await requireActiveKid(reader, targetKidId);
}
