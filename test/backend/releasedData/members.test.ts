import { CO_PARENT_EMAIL, CO_PARENT_PIN, KID_PIN, PARENT_EMAIL } from '../support/inputs';
import { exportDocuments } from './support/documents';
import { listReleasedVersions } from './support/fixtureFiles';
import { loadFixture, loadFixtureAndDrainOutbox } from './support/loadFixture';

describe.each(listReleasedVersions())('the members of version %s', (version) => {
  test("the owner's address signs in to the same account", async () => {
    const { backend, family, owner } = await loadFixture(version);

    const { id, claims } = await backend.signInParent(PARENT_EMAIL);

    expect([id, claims.familyId]).toEqual([owner.id, family.id]);
  });

  test('the unused e-mail code signs in', async () => {
    const { backend, emailCode } = await loadFixture(version);

    const result = await backend.runSignIn('verifyEmailCode', {
      email: CO_PARENT_EMAIL,
      code: emailCode,
    });

    expect(result).toEqual({ token: expect.any(String) });
  });

  test("the owner's PIN authorizes a withdrawal", async () => {
    const { family } = await loadFixture(version);
    const balanceCents = await family.getFamilyBalance();

    await family.createWithdrawal(100);

    expect(await family.getFamilyBalance()).toBe(balanceCents - 100);
  });

  test('four stored wrong PINs and one more lock PIN entry', async () => {
    const { coParent } = await loadFixture(version);
    const changePin = (currentPin) => coParent.run('changePin', { currentPin, newPin: '9052' });

    await expect(changePin('9051')).rejects.toThrow();

    await expect(changePin(CO_PARENT_PIN)).rejects.toMatchObject({ code: 'resource-exhausted' });
  });

  test("the live pairing code and the kid's PIN pair a device", async () => {
    const { backend, pairingCode, unpairedKidId } = await loadFixture(version);

    expect((await backend.signInKid(pairingCode, KID_PIN)).id).toBe(unpairedKidId);
  });

  test("the shared device unlocks with a kid's PIN", async () => {
    const { backend, ben, sharedDeviceCredential } = await loadFixture(version);

    expect((await backend.unlockSharedDevice(sharedDeviceCredential, ben, KID_PIN)).id).toBe(
      ben.id,
    );
  });

  test('the pending invitation can be accepted', async () => {
    const { backend, invitingFamily } = await loadFixture(version);
    const email = 'invited@example.com';
    const invitee = await backend.signInParent(email);

    const { invitations } = await invitee.run('listInvitations');
    await invitee.run('acceptInvitation', { invitationId: invitations[0].id });

    expect(await invitingFamily.listDocuments('parents', { email })).toHaveLength(1);
  });

  test('removing the second parent leaves no document that names them', async () => {
    const { backend, family, owner, coParent } = await loadFixtureAndDrainOutbox(version);

    await owner.run('removeParent', { parentId: coParent.id });
    await backend.drainOutbox();

    const documents = [
      await family.getFamilyDocument(),
      ...(await exportDocuments(family.reference)),
    ];
    expect(documents.filter((document) => JSON.stringify(document).includes(coParent.id))).toEqual(
      [],
    );
  });

  test('removing a kid ends their allowance and unpaid paydays', async () => {
    const { family, owner, ben } = await loadFixtureAndDrainOutbox(version);

    await owner.run('returnKidFunds', { kidId: ben.id });
    await owner.run('removeKid', { kidId: ben.id });

    expect(await family.getDocument('allowances', ben.id)).toBeUndefined();
    expect(await family.listDocuments('paydays', { kidId: ben.id })).toEqual([]);
  });

  test('the data export holds every ledger entry', async () => {
    const { family, owner } = await loadFixture(version);

    const { text } = await owner.run('exportFamilyData');

    expect((await family.listLedger()).filter(({ id }) => !text.includes(id))).toEqual([]);
  });
});
