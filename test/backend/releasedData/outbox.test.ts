import { CO_PARENT_EMAIL, PARENT_EMAIL } from '../support/inputs';
import { listReleasedVersions } from './support/fixtureFiles';
import { loadFixtureAndDrainOutbox } from './support/loadFixture';

const DECLINE_TITLE = "Ben's card was declined";

describe.each(listReleasedVersions())('a sweep of the outbox of version %s', (version) => {
  let fixture, backend, family;

  beforeEach(async () => {
    fixture = await loadFixtureAndDrainOutbox(version);
    ({ backend, family } = fixture);
  });

  test('finishes every entry', async () => {
    expect(await backend.listOutboxEntries()).toEqual([]);
  });

  test('pushes the decline once to each parent', () => {
    const pushes = backend.pushMessages.filter(({ title }) => title === DECLINE_TITLE);

    expect(pushes.map(({ recipientId }) => recipientId).sort()).toEqual(
      [fixture.owner.id, fixture.coParent.id].sort(),
    );
  });

  test('texts the decline to the confirmed phone', () => {
    expect(backend.sms.listMessages()).toEqual([
      { to: '+15185550142', text: expect.stringContaining(DECLINE_TITLE) },
    ]);
  });

  test.each([
    [PARENT_EMAIL, DECLINE_TITLE],
    [CO_PARENT_EMAIL, DECLINE_TITLE],
    ['invited@example.com', 'invited you'],
    ['removed@example.com', 'has ended'],
    ['inviter@example.com', 'week'],
    ['closed@example.com', '$2.00 refund'],
  ])('mails %s once, about "%s"', (address, subject) => {
    expect(backend.mail.listMessages(address)).toMatchObject([
      { subject: expect.stringContaining(subject) },
    ]);
  });

  test('submits the load to the bank', () => {
    expect(backend.bank.state.transfers[fixture.unsubmittedLoadId]).toMatchObject({
      amountCents: 500,
      status: 'pending',
    });
  });

  test('cancels the load that was being canceled', async () => {
    const load = await family.getDocument('transfers', fixture.cancellingLoadId);

    expect(load).toMatchObject({ status: 'cancelled', isCancelling: false });
  });

  test("issues the new kid's cards", () => {
    const getCardState = (type) => backend.issuer.getLatestCard(fixture.unpairedKidId, type).state;

    expect(['virtual', 'physical'].map(getCardState)).toEqual(['active', 'inactive']);
  });

  test('opens the dispute and locks its card at the issuer', () => {
    const { dispute, fields } = backend.issuer.purchases.getPurchase(fixture.disputedPurchaseId);

    expect(dispute.status).toBe('open');
    expect(backend.issuer.getCard(fields.cardId).state).toBe('locked');
  });

  test('runs the page of due automatic approvals', async () => {
    const entries = await family.listLedger({ sourceId: fixture.autoApprovalChoreId });

    expect(entries).toMatchObject([{ kind: 'chore', amountCents: 300 }]);
  });

  test('adds the latest $3 deposit to the badge progress', async () => {
    const progress = await family.getDocument('milestoneProgress', fixture.ava.id);

    expect(progress.netDepositCents).toBe(3640 + 300);
  });

  test('erases the alerts about the removed parent', async () => {
    const filter = { refId: fixture.removedParentId };

    expect(await fixture.invitingFamily.listDocuments('notifications', filter)).toEqual([]);
  });

  test('erases the parents of the closed family and of the unused one', async () => {
    const { docs } = await backend.runtime.firestore.collectionGroup('parents').get();

    expect(docs.map((parent) => parent.get('email')).sort()).toEqual([
      'inviter@example.com',
      PARENT_EMAIL,
      CO_PARENT_EMAIL,
    ]);
  });
});
