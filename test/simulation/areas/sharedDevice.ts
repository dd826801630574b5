import { runSignInCommand } from '../../../functions/src/auth/signInRunner';
import { KID_PIN, PARENT_PIN } from '../../backend/support/inputs';
import { TestMember } from '../../backend/support/TestMember';
import { indexArbitrary, pickItem } from '../harness/choices';
import { createDelegationArbitrary, planAsMember } from '../harness/delegation';
import { familyArea } from './family';
import { vaultArea } from './vault';

function createSignInAction(name, input, expectations) {
  const request = { data: { command: name, ...input }, callerAddress: 'simulation' };
  return {
    name,
    hasNoRefId: true,
    execute: (runtime) => runSignInCommand(runtime, request),
    ...expectations,
  };
}

async function shareDevice({ family, model }) {
  const kids = model.activeKids;
  return { kids, credential: await family.shareDevice([family.parent, ...kids]), isLinked: true };
}

function endSession({ sharedSession }) {
  if (sharedSession) sharedSession.isActive = false;
}

/** Switches to a kid, who may have been added or removed since the device was shared, or to the owner. */
async function* switchMember(world, { memberIndex }) {
  const { backend, family, model } = world;
  if (!model.sharedDevice?.isLinked) model.sharedDevice = await shareDevice(world);
  const { credential, kids } = model.sharedDevice;
  const kid = pickItem([...model.kids, null], memberIndex);
  const login = kid
    ? { memberId: kid.id, pin: KID_PIN }
    : { memberId: family.parent.id, pin: PARENT_PIN };

  yield createSignInAction(
    'unlockSharedDevice',
    { ...credential, ...login },
    {
      isAllowed: () => !kid || (kid.isActive && kids.includes(kid)),
      apply({ token }) {
        endSession(model);
        model.sharedSession = {
          kid,
          member: new TestMember(backend.runtime, token),
          isActive: true,
        };
      },
    },
  );
}

export const sharedDeviceArea = {
  /** `sharedSession` outlives a lock, so that its revoked token keeps sending commands. */
  createState: () => ({ sharedDevice: null, sharedSession: null }),
  operations: {
    unlockSharedDevice: {
      weight: 5,
      choices: { memberIndex: indexArbitrary },
      planSequence: switchMember,
    },
    lockSharedDevice: {
      weight: 2,
      plan: ({ model }) =>
        model.sharedDevice &&
        createSignInAction('lockSharedDevice', model.sharedDevice.credential, {
          apply: () => endSession(model),
        }),
    },
    unlinkSharedDevice: {
      weight: 1,
      plan(world) {
        const { sharedDevice } = world.model;
        if (!sharedDevice) return null;
        const { sharedDeviceId } = sharedDevice.credential;
        return world.createCommandAction(
          'unlinkSharedDevice',
          { sharedDeviceId },
          {
            isAllowed: () => sharedDevice.isLinked,
            apply() {
              sharedDevice.isLinked = false;
              endSession(world.model);
            },
          },
        );
      },
    },
    actFromSharedDevice: {
      weight: 10,
      choices: {
        kidDelegation: createDelegationArbitrary([vaultArea.operations.moveVault]),
        parentDelegation: createDelegationArbitrary([
          familyArea.operations.sendToKid,
          familyArea.operations.reclaimFromKid,
        ]),
      },
      plan(world, { kidDelegation, parentDelegation }) {
        const session = world.model.sharedSession;
        if (!session) return null;
        const { kid, member } = session;
        if (!kid) return planAsMember(world, parentDelegation, member, () => session.isActive);

        const choices = { ...kidDelegation.choices, isByKid: true };
        return planAsMember(
          world,
          { ...kidDelegation, choices },
          member,
          ({ kidId }) => session.isActive && kidId === kid.id,
        );
      },
    },
  },
};
