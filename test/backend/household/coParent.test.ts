import {
  CO_PARENT_EMAIL,
  CO_PARENT_IDENTITY_INPUT,
  CO_PARENT_PIN,
  PARENT_PIN,
} from '../support/inputs';
import { setUpFamily } from '../support/setup';

let backend, family, parent, kid;

beforeEach(async () => {
  ({ backend, family, parent, kid } = await setUpFamily());
});

function revealCardWithPin(pin) {
  return kid.run('revealCard', { cardId: backend.issuer.getLatestCard(kid.id).cardId, pin });
}

function createLoad(caller) {
  return caller.run('createLoad', { bankAccountId: family.bankAccountId, amountCents: 500 });
}

async function serializeFamilyData() {
  const collections = await family.reference.listCollections();
  const documents = await Promise.all(collections.map(({ id }) => family.listDocuments(id)));
  return JSON.stringify([await family.getFamilyDocument(), documents]);
}

describe('before verification', () => {
  let coParent;

  beforeEach(async () => {
    coParent = await family.addUnverifiedCoParent();
    await coParent.run('submitIdentity', CO_PARENT_IDENTITY_INPUT);
  });

  test("submitIdentity keeps the family's name and time zone", async () => {
    expect(await family.getFamilyDocument()).toMatchObject({
      name: 'Rivera family',
      timeZone: 'America/New_York',
    });
  });

  test('no device has family access, including a new sign-in', async () => {
    await backend.signInParent(CO_PARENT_EMAIL);

    expect(await family.listDocuments('devices', { memberId: coParent.id })).toMatchObject([
      { hasFamilyAccess: false },
      { hasFamilyAccess: false },
    ]);
  });

  test('family alerts are not delivered', async () => {
    await family.authorizePurchase(kid, 500);

    expect(await family.listNotifications(coParent)).toEqual([]);
  });

  test("a kid's device rejects the PIN", async () => {
    await expect(revealCardWithPin(CO_PARENT_PIN)).rejects.toThrow("That isn't a parent's PIN");
  });

  test('a review that arrives after the removal grants nothing', async () => {
    await parent.run('removeParent', { parentId: coParent.id });

    await backend.deliverIssuerEvents(backend.issuer.reviewIdentity(family.id, 'verified'));

    expect(await family.getFamilyDocument()).toMatchObject({ parentIds: [parent.id] });
  });
});

describe('after verification', () => {
  let coParent;

  beforeEach(async () => {
    coParent = await family.addCoParent();
  });

  test('the existing device has family access', async () => {
    expect(await family.getDocument('devices', coParent.claims.deviceId)).toMatchObject({
      hasFamilyAccess: true,
    });
  });

  test('a later rejection by the issuer revokes family access', async () => {
    await backend.deliverIssuerEvents(backend.issuer.reviewIdentity(family.id, 'rejected'));

    expect(await family.getDocument('devices', coParent.claims.deviceId)).toMatchObject({
      hasFamilyAccess: false,
    });
  });

  test("a kid's device accepts the PIN", async () => {
    expect(await revealCardWithPin(CO_PARENT_PIN)).toHaveProperty('cvv');
  });

  test("the PIN does not reset the count of guesses at the owner's PIN on a kid's device", async () => {
    await Promise.allSettled(['9081', '9082', '9083', '9084'].map(revealCardWithPin));

    await revealCardWithPin(CO_PARENT_PIN);

    await expect(revealCardWithPin('9085')).rejects.toThrow('Too many wrong PINs');
  });

  test("the PIN does not count as a miss on a kid's device", async () => {
    await Promise.allSettled(['9081', '9082', '9083', '9084'].map(revealCardWithPin));

    await revealCardWithPin(CO_PARENT_PIN);

    await expect(revealCardWithPin(CO_PARENT_PIN)).resolves.toHaveProperty('cvv');
  });

  test("alerts follow each parent's own rules", async () => {
    await family.setAlertRule('declined', { enabled: false });

    await family.authorizePurchase(kid, 500);

    expect(await family.listNotifications(parent, { refType: 'purchase' })).toHaveLength(0);
    expect(await family.listNotifications(coParent, { refType: 'purchase' })).toHaveLength(1);
  });

  test("a later second parent does not inherit the removed one's id", async () => {
    await parent.run('removeParent', { parentId: coParent.id });

    const laterCoParent = await family.addCoParent('lee@example.com');

    expect(laterCoParent.id).not.toBe(coParent.id);
  });

  test("alerts follow a later second parent's rules, which are not prefetched", async () => {
    await parent.run('removeParent', { parentId: coParent.id });
    const laterCoParent = await family.addCoParent('lee@example.com');
    await family.setAlertRule('declined', { enabled: false, parentId: laterCoParent.id });

    await family.authorizePurchase(kid, 500);

    expect(await family.listNotifications(parent, { refType: 'purchase' })).toHaveLength(1);
    expect(await family.listNotifications(laterCoParent, { refType: 'purchase' })).toHaveLength(0);
  });

  test("a kid's own document names the parent behind a ledger entry", async () => {
    await family.loadAndSettle(500);

    await coParent.run('sendToKid', { kidId: kid.id, amountCents: 100 });

    const [{ actorId }] = await family.listLedger({ kind: 'to_kid' });
    expect((await family.getDocument('kids', kid.id)).parentNamesById[actorId]).toBe('Sam');
  });

  test("a load's ledger entry names the parent who started it", async () => {
    const { transferId } = await createLoad(coParent);

    await backend.deliverBankEvents(backend.bank.settleTransfer(transferId));

    expect(await family.listLedger({ kind: 'load' })).toMatchObject([{ actorId: coParent.id }]);
  });

  test("the owner is notified of the second parent's load, and not of their own", async () => {
    await createLoad(parent);
    const { transferId } = await createLoad(coParent);

    expect(await family.listNotifications(parent, { refType: 'transfer' })).toMatchObject([
      { refId: transferId },
    ]);
  });

  test('a removed parent is notified by e-mail', async () => {
    await parent.run('removeParent', { parentId: coParent.id });
    await backend.drainOutbox();

    expect(backend.mail.listMessages(CO_PARENT_EMAIL)[0].subject).toContain('has ended');
  });

  describe.each([
    ['removal', () => parent.run('removeParent', { parentId: coParent.id })],
    ['leaving', () => coParent.run('leaveFamily')],
    ['closing the family', () => parent.run('closeFamily', { pin: PARENT_PIN })],
  ])('%s', (_description, endMembership) => {
    test('rejects the next command', async () => {
      await endMembership();

      await expect(coParent.run('removePhone')).rejects.toMatchObject({ code: 'unauthenticated' });
    });

    test('erases the name, e-mail address and notifications', async () => {
      await family.authorizePurchase(kid, 500);

      await endMembership();
      await backend.drainOutbox();

      expect(await serializeFamilyData()).not.toMatch(/\bSam\b|Okafor|sam@example/);
      expect(await family.listNotifications(coParent)).toEqual([]);
    });

    test('frees the address for a new family', async () => {
      await endMembership();

      expect((await backend.signInParent(CO_PARENT_EMAIL)).claims.familyId).not.toBe(family.id);
    });
  });
});

test('the owner cannot be removed', async () => {
  await expect(parent.run('removeParent', { parentId: parent.id })).rejects.toThrow(
    "The account owner can't leave",
  );
});
