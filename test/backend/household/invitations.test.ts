import { CO_PARENT_EMAIL, IDENTITY_INPUT, PARENT_EMAIL, PARENT_PIN } from '../support/inputs';
import { createTestBackend } from '../support/setup';
import { TestFamily } from '../support/TestFamily';

const DAY_MINUTES = 24 * 60;
const CLOSED_MESSAGE = 'That invitation has expired or was canceled';

let backend, family, owner;

beforeEach(async () => {
  backend = createTestBackend();
  family = await TestFamily.create(backend);
  owner = family.parent;
});

async function sendInvitation(email = CO_PARENT_EMAIL, invitingFamily = family) {
  await invitingFamily.parent.run('inviteParent', { email });
  const [{ id }] = await invitingFamily.listDocuments('invitations');
  return { invitationId: id };
}

test('an invitation is mailed to the normalized address and names the inviter', async () => {
  await sendInvitation('  Sam@Example.com ');

  expect(backend.mail.listMessages(CO_PARENT_EMAIL)).toMatchObject([
    { subject: 'Jordan Rivera invited you to Pennyburrow' },
  ]);
});

test('the reply and the stored invitation are the same whether or not the address has an account', async () => {
  await TestFamily.create(backend, { email: 'lee@example.com' });
  async function observeInvitation(email) {
    const reply = await owner.run('inviteParent', { email });
    const [invitation] = await family.listDocuments('invitations');
    return { reply, fieldNames: Object.keys(invitation).sort() };
  }

  expect(await observeInvitation('lee@example.com')).toEqual(
    await observeInvitation('new@example.com'),
  );
});

test("the owner's own address is rejected", async () => {
  await expect(sendInvitation(PARENT_EMAIL)).rejects.toMatchObject({ details: { field: 'email' } });
});

test('the sixth invitation in a day is rejected and sends no mail', async () => {
  for (let count = 0; count < 5; count += 1) await sendInvitation();

  await expect(sendInvitation()).rejects.toMatchObject({ code: 'resource-exhausted' });
  expect(backend.mail.listMessages(CO_PARENT_EMAIL)).toHaveLength(5);
});

test('a family with two parents cannot invite a third', async () => {
  await family.addUnverifiedCoParent();

  await expect(sendInvitation('alex@example.com')).rejects.toThrow('up to 2 parents');
});

test('signing up with an invited address does not join the family', async () => {
  await sendInvitation();

  const invitee = await backend.signInParent(CO_PARENT_EMAIL);

  expect(invitee.claims.familyId).not.toBe(family.id);
  expect(await invitee.run('listInvitations')).toMatchObject({
    invitations: [{ familyName: 'Rivera family', inviterEmail: PARENT_EMAIL }],
    blockerMessage: null,
  });
});

test('accepting moves the account and erases the family that sign-up created', async () => {
  const invitation = await sendInvitation();
  const invitee = await backend.signInParent(CO_PARENT_EMAIL);

  await invitee.run('acceptInvitation', invitation);
  await backend.drainOutbox();

  expect((await backend.signInParent(CO_PARENT_EMAIL)).claims.familyId).toBe(family.id);
  expect(await new TestFamily(backend, invitee).listDocuments('parents')).toEqual([]);
});

test('the previous session ends with the acceptance, before the erasure runs', async () => {
  const invitation = await sendInvitation();
  const invitee = await backend.signInParent(CO_PARENT_EMAIL);

  await invitee.run('acceptInvitation', invitation);

  await expect(invitee.run('submitIdentity', IDENTITY_INPUT)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test.each([
  ['has expired', () => backend.clock.advanceMinutes(7 * DAY_MINUTES)],
  ['is revoked', () => owner.run('revokeInvitation')],
  ['is replaced by one to another address', () => sendInvitation('alex@example.com')],
  ['is from a family that has closed', () => owner.run('closeFamily', { pin: PARENT_PIN })],
])('an invitation that %s cannot be accepted', async (_description, endInvitation) => {
  const invitation = await sendInvitation();
  const invitee = await backend.signInParent(CO_PARENT_EMAIL);

  await endInvitation();

  await expect(invitee.run('acceptInvitation', invitation)).rejects.toThrow(CLOSED_MESSAGE);
});

test('resending reopens an expired invitation', async () => {
  const { invitationId } = await sendInvitation();
  backend.clock.advanceMinutes(8 * DAY_MINUTES);

  await sendInvitation();

  const invitee = await backend.signInParent(CO_PARENT_EMAIL);
  expect(await invitee.run('listInvitations')).toMatchObject({
    invitations: [{ id: invitationId }],
  });
});

test.each(['acceptInvitation', 'declineInvitation'])(
  '%s rejects a caller with another address',
  async (command) => {
    const invitation = await sendInvitation();
    const otherParent = await backend.signInParent('lee@example.com');

    await expect(otherParent.run(command, invitation)).rejects.toThrow(CLOSED_MESSAGE);
  },
);

test('declining deletes the invitation and notifies the owner', async () => {
  const invitation = await sendInvitation();
  const invitee = await backend.signInParent(CO_PARENT_EMAIL);

  await invitee.run('declineInvitation', invitation);

  expect(await family.listDocuments('invitations')).toEqual([]);
  expect(await family.listNotifications(owner)).toMatchObject([
    { title: 'Your invitation was declined' },
  ]);
});

test("declining leaves the invitee's address in no notification", async () => {
  const invitation = await sendInvitation();
  const invitee = await backend.signInParent(CO_PARENT_EMAIL);

  await invitee.run('declineInvitation', invitation);

  expect(JSON.stringify(await family.listNotifications(owner))).not.toContain(CO_PARENT_EMAIL);
});

test('the owner of a family in use cannot accept, and keeps that family', async () => {
  const otherFamily = await TestFamily.create(backend, { email: CO_PARENT_EMAIL });
  const invitation = await sendInvitation();

  await expect(otherFamily.parent.run('acceptInvitation', invitation)).rejects.toThrow(
    'already has its own family',
  );
  expect(await otherFamily.getFamilyDocument()).toMatchObject({ status: 'active' });
});

test("another family's second parent must leave it before accepting", async () => {
  const otherFamily = await TestFamily.create(backend, { email: 'lee@example.com' });
  const coParent = await otherFamily.addCoParent();
  const invitation = await sendInvitation();

  await expect(coParent.run('acceptInvitation', invitation)).rejects.toThrow(
    'leave your current family first',
  );
});

test('two invitations accepted concurrently join exactly one family', async () => {
  const otherFamily = await TestFamily.create(backend, { email: 'lee@example.com' });
  const invitations = [await sendInvitation(), await sendInvitation(CO_PARENT_EMAIL, otherFamily)];
  const invitee = await backend.signInParent(CO_PARENT_EMAIL);

  await Promise.allSettled(
    invitations.map((invitation) => invitee.run('acceptInvitation', invitation)),
  );

  const coParents = await Promise.all(
    [family, otherFamily].map((candidate) =>
      candidate.listDocuments('parents', { isOwner: false }),
    ),
  );
  expect(coParents.flat()).toHaveLength(1);
});
