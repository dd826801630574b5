import { CO_PARENT_EMAIL, KID_INPUT, KID_PIN, PARENT_PIN } from '../support/inputs';
import { setUpFamily } from '../support/setup';

const WRONG_PIN = '9081';
const NEW_PIN = '9053';
const LOCKOUT_MESSAGE = 'Too many wrong PINs';

let backend, family, parent, kid, credential;

beforeEach(async () => {
  ({ backend, family, parent, kid } = await setUpFamily());
  credential = await family.shareDevice([parent, kid]);
});

function unlockDevice(member, pin) {
  return backend.unlockSharedDevice(credential, member, pin);
}

function lockDevice(deviceCredential = credential) {
  return backend.runSignIn('lockSharedDevice', deviceCredential);
}

function enterWrongPins(member, attemptCount) {
  return Promise.allSettled(
    Array.from({ length: attemptCount }, () => unlockDevice(member, WRONG_PIN)),
  );
}

function setMembers(caller, members) {
  const { sharedDeviceId } = credential;
  return caller.run('updateSharedDevice', {
    sharedDeviceId,
    name: 'Tablet',
    memberIds: members.map(({ id }) => id),
  });
}

function unlinkDevice(caller) {
  return caller.run('unlinkSharedDevice', { sharedDeviceId: credential.sharedDeviceId });
}

test('a locked device lists only the names and avatars of its own members', async () => {
  await family.addKid({ firstName: 'Ben' });

  expect(await lockDevice()).toEqual({
    members: [
      { id: kid.id, role: 'kid', firstName: 'Ava', avatarColor: 'pink' },
      { id: parent.id, role: 'parent', firstName: 'Jordan' },
    ],
  });
});

test("a kid who never paired signs in with their PIN and gets a kid's claims", async () => {
  const { kidId } = await parent.run('addKid', { ...KID_INPUT, pin: NEW_PIN });
  await setMembers(parent, [{ id: kidId }]);

  const { claims } = await unlockDevice({ id: kidId }, NEW_PIN);

  expect(claims).toMatchObject({ familyId: family.id, role: 'kid', kidId });
});

test("one member's PIN does not unlock another member", async () => {
  await expect(unlockDevice(parent, KID_PIN)).rejects.toMatchObject({ details: { field: 'pin' } });
});

test('a kid who is not a member of the device cannot unlock it', async () => {
  const sibling = await family.addKid({ firstName: 'Ben' });

  await expect(unlockDevice(sibling, KID_PIN)).rejects.toMatchObject({ code: 'permission-denied' });
});

test('a wrong secret neither lists members nor unlocks', async () => {
  credential = { ...credential, secret: 'a'.repeat(64) };

  expect(await lockDevice()).toEqual({ members: [] });
  await expect(unlockDevice(kid, KID_PIN)).rejects.toMatchObject({ code: 'permission-denied' });
});

test.each([
  ['locking', () => lockDevice()],
  ['switching to another member', () => unlockDevice(parent, PARENT_PIN)],
  ['removal from the device', () => setMembers(parent, [parent])],
  ['unlinking the device', () => unlinkDevice(parent)],
])('%s revokes the session', async (_description, endSession) => {
  const session = await unlockDevice(kid, KID_PIN);

  await endSession();

  await expect(session.run('signOut')).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('the first lock revokes the session that shared the device', async () => {
  await lockDevice(await parent.run('shareDevice', { memberIds: [kid.id] }));

  await expect(parent.run('signOut')).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('switching raises no alert', async () => {
  const previousNotifications = await family.listDocuments('notifications');

  await unlockDevice(kid, KID_PIN);
  await unlockDevice(parent, PARENT_PIN);

  expect(await family.listDocuments('notifications')).toEqual(previousNotifications);
});

test('20 parallel wrong PINs get 5 attempts', async () => {
  const outcomes = await enterWrongPins(kid, 20);

  // The fifth try reports the lockout that it starts.
  expect(outcomes.filter(({ reason }) => reason.code === 'invalid-argument')).toHaveLength(4);
  await expect(unlockDevice(kid, KID_PIN)).rejects.toThrow(LOCKOUT_MESSAGE);
});

test("a new PIN ends a kid's lockout", async () => {
  await enterWrongPins(kid, 5);

  await parent.run('renewPairingCode', { kidId: kid.id, pin: NEW_PIN });

  expect(await unlockDevice(kid, NEW_PIN)).toHaveProperty('id', kid.id);
});

describe("five misses at a parent's PIN", () => {
  beforeEach(() => enterWrongPins(parent, 5));

  test("stay counted after the kid's own sign-in", async () => {
    await unlockDevice(kid, KID_PIN);

    await expect(unlockDevice(parent, PARENT_PIN)).rejects.toThrow(LOCKOUT_MESSAGE);
  });

  test("do not lock PIN entry on the parent's own device", async () => {
    const input = { currentPin: PARENT_PIN, newPin: NEW_PIN };

    await expect(parent.run('changePin', input)).resolves.toBeNull();
  });

  test('do not lock the parent out of another shared device', async () => {
    credential = await family.shareDevice([parent]);

    expect(await unlockDevice(parent, PARENT_PIN)).toHaveProperty('id', parent.id);
  });

  test('alert the parent once', async () => {
    expect(
      await family.listNotifications(parent, { title: 'Wrong parent PIN on Tablet' }),
    ).toHaveLength(1);
  });
});

test('a removed kid is no longer listed', async () => {
  await parent.run('removeKid', { kidId: kid.id });

  expect(await lockDevice()).toMatchObject({ members: [{ id: parent.id }] });
});

test('closing the family unlinks the device', async () => {
  await parent.run('closeFamily', { pin: PARENT_PIN });

  expect(await lockDevice()).toEqual({ members: [] });
});

test('the eleventh shared device is rejected', async () => {
  const shareDevice = () => parent.run('shareDevice', { memberIds: [kid.id] });
  for (let count = 1; count < 10; count += 1) await shareDevice();

  await expect(shareDevice()).rejects.toThrow('up to 10 shared devices');
});

describe('a second parent', () => {
  test.each([
    [
      'share a device with the owner',
      (coParent) => coParent.run('shareDevice', { memberIds: [parent.id] }),
    ],
    ['change a device that the owner uses', (coParent) => setMembers(coParent, [kid])],
    ['unlink a device that the owner uses', unlinkDevice],
  ])('cannot %s', async (_description, runCommand) => {
    await expect(runCommand(await family.addCoParent())).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('cannot be added before verification', async () => {
    const coParent = await family.addUnverifiedCoParent();

    await expect(setMembers(parent, [coParent])).rejects.toMatchObject({ code: 'not-found' });
  });

  test('loses, on removal, the devices that they shared', async () => {
    const coParent = await family.addCoParent();
    const coParentCredential = await family.shareDevice([kid], CO_PARENT_EMAIL);

    await parent.run('removeParent', { parentId: coParent.id });

    expect(await lockDevice(coParentCredential)).toEqual({ members: [] });
  });
});
