import { dispatchJob, listJobs } from '../../../../functions/src/core/jobs';
import { processOutboxEntry } from '../../../../functions/src/core/outbox';
import { PARENT_PIN } from '../../support/inputs';
import { TestFamily } from '../../support/TestFamily';

async function createFamilyWithPurchase(backend, email) {
  const family = await TestFamily.create(backend, { email, balanceCents: 500 });
  const kid = await family.addKid({ spendCents: 500 });
  return { family, purchaseId: await family.completePurchase(kid, 500) };
}

/** These hold the states that an open family with two parents cannot be in. */
export async function createOtherFamilies(backend) {
  const now = backend.clock.getCurrentInstant();
  // They start in the previous week, so that their recap and reconciliation are due at `now`.
  backend.clock.setCurrentInstant('2027-01-14T17:00:00.000Z');
  const inviting = await createFamilyWithPurchase(backend, 'inviter@example.com');
  await inviting.family.parent.run('setWeeklyRecap', { enabled: true, byEmail: true });
  const closing = await createFamilyWithPurchase(backend, 'closed@example.com');
  backend.clock.setCurrentInstant(now);
  return { inviting, closing };
}

/** The tasks that the job enqueues stay in the outbox. */
async function runJobPages(runtime, jobName) {
  const job = listJobs(runtime).find(({ name }) => name === jobName);
  for (const entryId of await dispatchJob(runtime, job)) await processOutboxEntry(runtime, entryId);
}

/** Leaves a recap mail, and the report of a balance that was one cent off during reconciliation. */
export async function enqueueJobTasks({ family }) {
  const { runtime } = family.backend;
  await runJobPages(runtime, 'sendWeeklyRecaps');
  const familyBalanceCents = await family.getFamilyBalance();
  await family.reference.update({ familyBalanceCents: familyBalanceCents + 1 });
  await runJobPages(runtime, 'reconcileLedger');
  await family.reference.update({ familyBalanceCents });
}

/** Call while tasks are suspended. */
export async function enqueueInvitingFamilyTasks({ family, purchaseId }) {
  const removedParent = await family.addUnverifiedCoParent('removed@example.com');
  await family.parent.run('removeParent', { parentId: removedParent.id });
  await family.parent.run('inviteParent', { email: 'invited@example.com' });
  await family.parent.run('disputePurchase', { purchaseId });
  return {
    invitingFamilyId: family.id,
    removedParentId: removedParent.id,
    disputedPurchaseId: purchaseId,
  };
}

/** Call while tasks are suspended. */
export async function enqueueClosedFamilyTasks({ family, purchaseId }) {
  const { backend } = family;
  await family.parent.run('closeFamily', { pin: PARENT_PIN });
  await backend.deliverIssuerEvents(backend.issuer.purchases.refundPurchase(purchaseId, 200));
  return { closedFamilyId: family.id, closedFamilyPurchaseId: purchaseId };
}
