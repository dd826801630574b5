import { createDelegationArbitrary, planAsMember } from '../harness/delegation';
import { bankAccountsArea } from './bankAccounts';
import { choreReviewArea } from './choreReview';
import { familyArea } from './family';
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

/** Signs in again, because a fault can lose the token that `acceptInvitation` returned. */
async function addCoParentToModel({ backend, family, model }, email) {
  const member = await backend.signInParent(email);
  await family.completeIdentityCheck(member);
  model.coParent = { member, isActive: true };
}

async function* inviteAndAccept(world) {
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
  const { invitations } = await invitee.run('listInvitations');
  yield world.createCommandAction(
    'acceptInvitation',
    { invitationId: invitations[0].id },
    { member: invitee, mayRejectAfterCommit: true, apply: () => addCoParentToModel(world, email) },
  );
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
    acceptInvitation: { weight: 4, planSequence: inviteAndAccept },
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
