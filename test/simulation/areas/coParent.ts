import assert from 'node:assert/strict';
import fc from 'fast-check';
import { CO_PARENT_IDENTITY_INPUT } from '../../backend/support/inputs';
import { createDelegationArbitrary, planAsMember } from '../harness/delegation';
import { bankAccountsArea } from './bankAccounts';
import { choreReviewArea } from './choreReview';
import { familyArea } from './family';
import { createIssuerEventAction } from './purchases';
import { transfersArea } from './transfers';

const PARENT_OPERATIONS = [
  familyArea.operations.sendToKid,
  familyArea.operations.reclaimFromKid,
  choreReviewArea.operations.approveChore,
  transfersArea.operations.createLoad,
];
const OWNER_OPERATIONS = [
  transfersArea.operations.withdraw,
  bankAccountsArea.operations.removeBankAccount,
];

const parentDelegationArbitrary = createDelegationArbitrary(PARENT_OPERATIONS);

/** Plans a parent's command from `member`, who has no access. */
function planWithoutAccess(world, member, delegation) {
  return planAsMember(world, delegation, member, () => false);
}

async function* verifyIdentity(world, email, delegation) {
  const { backend, family, model } = world;
  // Signs in again, because a fault can lose the token that `acceptInvitation` returned.
  const member = await backend.signInParent(email);
  yield world.createCommandAction('submitIdentity', CO_PARENT_IDENTITY_INPUT, { member });
  yield planWithoutAccess(world, member, delegation);
  yield createIssuerEventAction(world, backend.issuer.reviewIdentity(family.id, 'verified'));
  model.coParent = { member, email, isActive: true };
}

async function* signOutEverywhere(world, { delegation }) {
  const { backend, model } = world;
  const { coParent } = model;
  if (!coParent?.isActive) return;
  const member = await backend.signInParent(coParent.email);
  yield world.createCommandAction('signOutEverywhere', {}, { member });
  yield planWithoutAccess(world, coParent.member, delegation);
  coParent.member = await backend.signInParent(coParent.email);
}

/** `cancellation` names the command, if any, that ends the invitation before it is accepted. */
async function* inviteAndAccept(world, { cancellation, delegation }) {
  if (world.model.coParent?.isActive) return;
  const email = `co-parent-${world.refIdCount}@example.com`;
  // The model does not count invitations against their daily limit.
  const invitationAction = world.createCommandAction(
    'inviteParent',
    { email },
    { isAllowed: () => null, mayRejectAfterCommit: true },
  );
  yield invitationAction;
  if (!world.resultsByAction.has(invitationAction)) return;

  const invitee = await world.backend.signInParent(email);
  const listing = world.createCommandAction(
    'listInvitations',
    {},
    {
      member: invitee,
      isReadOnly: true,
      apply: ({ invitations }) => assert.equal(invitations.length, 1),
    },
  );
  yield listing;
  const input = { invitationId: world.resultsByAction.get(listing).invitations[0].id };
  if (cancellation === 'revokeInvitation') yield world.createCommandAction(cancellation, {});
  if (cancellation === 'declineInvitation')
    yield world.createCommandAction(cancellation, input, {
      member: invitee,
      mayRejectAfterCommit: true,
    });

  yield world.createCommandAction('acceptInvitation', input, {
    member: invitee,
    mayRejectAfterCommit: true,
    isAllowed: () => cancellation === null,
  });
  if (cancellation === null) yield* verifyIdentity(world, email, delegation);
}

/** `model.coParent` outlives a removal, so that its revoked session keeps sending commands. */
function defineCoParentOperation(weight, planForCoParent, choices) {
  return {
    weight,
    choices,
    plan: (world, chosenValues) =>
      world.model.coParent && planForCoParent(world, world.model.coParent, chosenValues),
  };
}

function createRemovalExpectations(coParent) {
  return {
    isAllowed: () => coParent.isActive,
    apply: () => Object.assign(coParent, { isActive: false }),
  };
}

export const coParentArea = {
  createState: () => ({ coParent: null }),
  operations: {
    acceptInvitation: {
      weight: 5,
      commandNames: [
        'inviteParent',
        'listInvitations',
        'revokeInvitation',
        'declineInvitation',
        'acceptInvitation',
        'submitIdentity',
      ],
      choices: {
        cancellation: fc.oneof(
          { weight: 4, arbitrary: fc.constant(null) },
          { weight: 1, arbitrary: fc.constantFrom('revokeInvitation', 'declineInvitation') },
        ),
        delegation: parentDelegationArbitrary,
      },
      planSequence: inviteAndAccept,
    },
    signOutEverywhere: {
      weight: 2,
      choices: { delegation: parentDelegationArbitrary },
      planSequence: signOutEverywhere,
    },
    removeParent: defineCoParentOperation(1, (world, coParent) =>
      world.createCommandAction(
        'removeParent',
        { parentId: coParent.member.id },
        createRemovalExpectations(coParent),
      ),
    ),
    leaveFamily: defineCoParentOperation(1, (world, coParent) =>
      world.createCommandAction(
        'leaveFamily',
        {},
        { member: coParent.member, ...createRemovalExpectations(coParent) },
      ),
    ),
    actAsCoParent: defineCoParentOperation(
      10,
      (world, coParent, { delegation }) =>
        planAsMember(
          world,
          delegation,
          coParent.member,
          () => coParent.isActive && PARENT_OPERATIONS.includes(delegation.operation),
        ),
      { delegation: createDelegationArbitrary([...PARENT_OPERATIONS, ...OWNER_OPERATIONS]) },
    ),
  },
};
