import { KID_PIN, PARENT_EMAIL, PARENT_PIN } from '../../backend/support/inputs';
import { indexArbitrary, pickItem } from '../harness/choices';
import {
  createSession,
  createSignInAction,
  planSessionCommand,
  SESSION_COMMAND_CHOICES,
} from './sessionModel';

function buildDeviceInput({ family }, kids) {
  return { name: 'Tablet', memberIds: [family.parent, ...kids].map(({ id }) => id) };
}

/** Uses a new session, because the shared device's first lock ends the one that shared it. */
async function planSharing(world) {
  const kids = world.model.activeKids;
  return world.createCommandAction('shareDevice', buildDeviceInput(world, kids), {
    member: await world.backend.signInParent(PARENT_EMAIL),
    apply(credential) {
      world.model.sharedDevice = { kids, credential, isLinked: true };
    },
  });
}

function endSession({ sharedSession }) {
  if (sharedSession) sharedSession.isActive = false;
}

/** Switches to a kid, who may have been added or removed since the device was shared, or to the owner. */
async function* switchMember(world, { memberIndex }) {
  const { family, model } = world;
  if (!model.sharedDevice?.isLinked) yield await planSharing(world);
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
        model.sharedSession = createSession(world, kid, token);
      },
    },
  );
}

/** Lists every active kid but the one that `excludedIndex` picks, if it picks one. */
function planMemberUpdate(world, { excludedIndex }) {
  const { model } = world;
  const { sharedDevice } = model;
  if (!sharedDevice) return null;
  const excludedKid = pickItem([...model.activeKids, null], excludedIndex);
  const kids = model.activeKids.filter((kid) => kid !== excludedKid);
  const { sharedDeviceId } = sharedDevice.credential;
  return world.createCommandAction(
    'updateSharedDevice',
    { sharedDeviceId, ...buildDeviceInput(world, kids) },
    {
      isAllowed: () => sharedDevice.isLinked && kids.every((kid) => kid.isActive),
      apply() {
        sharedDevice.kids = kids;
        const signedInKid = model.sharedSession?.kid;
        if (signedInKid && !kids.includes(signedInKid)) endSession(model);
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
      commandNames: ['shareDevice', 'unlockSharedDevice'],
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
    updateSharedDevice: {
      weight: 2,
      choices: { excludedIndex: indexArbitrary },
      plan: planMemberUpdate,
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
      choices: SESSION_COMMAND_CHOICES,
      plan: (world, choices) =>
        world.model.sharedSession && planSessionCommand(world, world.model.sharedSession, choices),
    },
  },
};
