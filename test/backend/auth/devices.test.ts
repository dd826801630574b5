import { PARENT_EMAIL, PARENT_PIN } from '../support/inputs';
import { setUpFamily } from '../support/setup';

let backend, family, parent, kid;

beforeEach(async () => {
  ({ backend, family, parent, kid } = await setUpFamily());
});

async function isSignedIn(member) {
  try {
    await member.run('checkPurchase', { kidId: kid.id, amountCents: 100, category: 'food' });
    return true;
  } catch (error) {
    if (error.code !== 'unauthenticated') throw error;
    return false;
  }
}

function unlinkDevice(caller, member) {
  return caller.run('unlinkDevice', { deviceId: member.claims.deviceId });
}

test('a second sign-in notifies the parent', async () => {
  const secondDevice = await backend.signInParent(PARENT_EMAIL);

  expect(
    await family.listNotifications(parent, { refId: secondDevice.claims.deviceId }),
  ).toMatchObject([{ title: 'New sign-in to your account' }]);
});

test("unlinking rejects the device's next command", async () => {
  await unlinkDevice(parent, kid);

  expect(await isSignedIn(kid)).toBe(false);
});

test("unlinking rejects a replay of the device's earlier command", async () => {
  const input = { refId: 'goal-1', kidId: kid.id, name: 'Bike', targetCents: 5000 };
  await kid.run('saveGoal', input);

  await unlinkDevice(parent, kid);

  await expect(kid.run('saveGoal', input)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('unlinking rejects a command that is in progress', async () => {
  const secondDevice = await backend.signInParent(PARENT_EMAIL);
  jest.spyOn(backend.bank, 'exchangePublicToken').mockImplementation(async () => {
    await unlinkDevice(parent, secondDevice);
    return { providerRef: 'account-2', accessToken: 'token-2', nickname: 'Savings', last4: '2002' };
  });

  const link = secondDevice.run('finishBankLink', { publicToken: 'public-2' });

  await expect(link).rejects.toMatchObject({ code: 'unauthenticated' });
});

test("unlinking a kid's last device clears deviceLinked", async () => {
  await unlinkDevice(parent, kid);

  expect(await family.getDocument('kids', kid.id)).toMatchObject({ deviceLinked: false });
});

test("a second parent cannot unlink the owner's device", async () => {
  const coParent = await family.addCoParent();

  await expect(unlinkDevice(coParent, parent)).rejects.toMatchObject({ code: 'permission-denied' });
});

test("the owner can unlink a second parent's device", async () => {
  const coParent = await family.addCoParent();

  await unlinkDevice(parent, coParent);

  expect(await isSignedIn(coParent)).toBe(false);
});

test('signing out ends only that device', async () => {
  const secondDevice = await backend.signInParent(PARENT_EMAIL);

  await secondDevice.run('signOut');

  expect(await Promise.all([parent, secondDevice].map(isSignedIn))).toEqual([true, false]);
});

test("signing out everywhere ends the parent's devices and no kid's", async () => {
  const secondDevice = await backend.signInParent(PARENT_EMAIL);

  await parent.run('signOutEverywhere');

  expect(await Promise.all([parent, secondDevice, kid].map(isSignedIn))).toEqual([
    false,
    false,
    true,
  ]);
});

test("removing a kid ends the kid's devices", async () => {
  await parent.run('removeKid', { kidId: kid.id });

  expect(await isSignedIn(kid)).toBe(false);
});

test('closing the family ends every device', async () => {
  await parent.run('closeFamily', { pin: PARENT_PIN });

  expect(await Promise.all([parent, kid].map(isSignedIn))).toEqual([false, false]);
});

test("a member's 21st device signs the oldest out", async () => {
  for (let deviceCount = 1; deviceCount < 21; deviceCount += 1) {
    backend.clock.advanceMinutes(60);
    await backend.signInParent(PARENT_EMAIL);
  }

  expect(await isSignedIn(parent)).toBe(false);
  expect(await family.listDocuments('devices', { memberId: parent.id })).toHaveLength(20);
});
