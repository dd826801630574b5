import { KID_PIN, PARENT_EMAIL } from '../../backend/support/inputs';
import { indexArbitrary, pickItem, pickKid } from '../harness/choices';
import {
  createSession,
  createSignInAction,
  planSessionCommand,
  SESSION_COMMAND_CHOICES,
} from './sessionModel';

function planSignIn(world, name, input, kid) {
  return createSignInAction(name, input, {
    consumesCode: true,
    apply({ token }) {
      // A crash after the commit loses the token.
      if (token) world.model.sessions.push(createSession(world, kid, token));
    },
  });
}

function* signInOwner(world) {
  yield createSignInAction('requestEmailCode', { email: PARENT_EMAIL }, { isFollowedAtOnce: true });
  const code = world.backend.mail.getLatestCode(PARENT_EMAIL);
  yield planSignIn(world, 'verifyEmailCode', { email: PARENT_EMAIL, code }, null);
}

function* pairKid(world, { kidIndex }) {
  const kid = pickKid(world.model, kidIndex);
  const renewal = world.createCommandAction(
    'renewPairingCode',
    { kidId: kid.id, pin: KID_PIN },
    { hasNoRefId: true, isAllowed: () => kid.isActive },
  );
  yield renewal;
  if (!kid.isActive) return;
  const code = world.resultsByAction.get(renewal).pairingCode;
  yield planSignIn(world, 'pairKid', { code, pin: KID_PIN }, kid);
}

function createEndExpectations(session) {
  return {
    isAllowed: () => session.isActive,
    apply: () => Object.assign(session, { isActive: false }),
  };
}

function defineSessionOperation(weight, planForSession, choices) {
  return {
    weight,
    choices: { index: indexArbitrary, ...choices },
    plan(world, chosenValues) {
      const session = pickItem(world.model.sessions, chosenValues.index);
      return session && planForSession(world, session, chosenValues);
    },
  };
}

export const devicesArea = {
  /** Members' additional devices. An ended session stays, so that its token keeps sending commands. */
  createState: () => ({ sessions: [] }),
  onKidRemoved(model, kid) {
    for (const session of model.sessions) if (session.kid === kid) session.isActive = false;
  },
  operations: {
    verifyEmailCode: {
      weight: 2,
      commandNames: ['requestEmailCode', 'verifyEmailCode'],
      planSequence: signInOwner,
    },
    pairKid: {
      weight: 1,
      commandNames: ['renewPairingCode', 'pairKid'],
      choices: { kidIndex: indexArbitrary },
      planSequence: pairKid,
    },
    signOut: defineSessionOperation(1, (world, session) =>
      world.createCommandAction(
        'signOut',
        {},
        { member: session.member, ...createEndExpectations(session) },
      ),
    ),
    unlinkDevice: defineSessionOperation(1, (world, session) =>
      world.createCommandAction(
        'unlinkDevice',
        { deviceId: session.member.claims.deviceId },
        createEndExpectations(session),
      ),
    ),
    actFromOtherDevice: defineSessionOperation(6, planSessionCommand, SESSION_COMMAND_CHOICES),
  },
};
