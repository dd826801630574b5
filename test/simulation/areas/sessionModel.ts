import { runSignInCommand } from '../../../functions/src/auth/signInRunner';
import { TestMember } from '../../backend/support/TestMember';
import { createDelegationArbitrary, planAsMember } from '../harness/delegation';
import { familyArea } from './family';
import { vaultArea } from './vault';

export function createSignInAction(name, input, expectations) {
  const request = { data: { command: name, ...input }, callerAddress: 'simulation' };
  return {
    name,
    hasNoRefId: true,
    execute: (runtime) => runSignInCommand(runtime, request),
    ...expectations,
  };
}

/** `kid` is null for a session of the owner. */
export function createSession({ backend }, kid, token) {
  return { kid, member: new TestMember(backend.runtime, token), isActive: true };
}

export const SESSION_COMMAND_CHOICES = {
  kidDelegation: createDelegationArbitrary([vaultArea.operations.moveVault]),
  parentDelegation: createDelegationArbitrary([
    familyArea.operations.sendToKid,
    familyArea.operations.reclaimFromKid,
  ]),
};

/** Plans a command that moves money, which the model rejects once `session` has ended. */
export function planSessionCommand(world, session, { kidDelegation, parentDelegation }) {
  const { kid, member } = session;
  if (!kid) return planAsMember(world, parentDelegation, member, () => session.isActive);

  const choices = { ...kidDelegation.choices, isByKid: true };
  return planAsMember(
    world,
    { ...kidDelegation, choices },
    member,
    ({ kidId }) => session.isActive && kidId === kid.id,
  );
}
