import { generateCode } from '../../../functions/src/auth/randomCode';
import { KID_INPUT, KID_PIN } from '../support/inputs';
import { createTestBackend } from '../support/setup';
import { TestFamily } from '../support/TestFamily';
import { countFulfilled, submitWrongGuesses } from './support/guesses';

jest.mock('../../../functions/src/auth/randomCode', () => {
  const actual = jest.requireActual('../../../functions/src/auth/randomCode');
  return { ...actual, generateCode: jest.fn(actual.generateCode) };
});

const PAIRING_ERROR = {
  code: 'permission-denied',
  message: 'Code expired; ask a parent for a new one',
};
const NEW_PIN = '9053';

let backend, family, kidId, pairingCode;

beforeEach(async () => {
  backend = createTestBackend();
  family = await TestFamily.create(backend);
  ({ kidId, pairingCode } = await family.parent.run('addKid', KID_INPUT));
});

const pairWithPin = (pin) => backend.signInKid(pairingCode, pin);
const pairWithCode = (code) => backend.signInKid(code, KID_PIN);

async function renewCode(pin) {
  return (await family.parent.run('renewPairingCode', { kidId, pin })).pairingCode;
}

test("pairing gives a token with the kid's claims", async () => {
  const kid = await pairWithPin(KID_PIN);

  expect(kid.claims).toEqual({
    role: 'kid',
    familyId: family.id,
    kidId,
    deviceId: expect.any(String),
  });
});

test('pairing notifies the parent', async () => {
  const kid = await pairWithPin(KID_PIN);

  expect(await family.listNotifications(family.parent, { refType: 'device' })).toMatchObject([
    { title: 'Ava signed in on a new device', refId: kid.claims.deviceId },
  ]);
});

test('a wrong code gets the expiry message', async () => {
  expect(await submitWrongGuesses(pairingCode, 1, pairWithCode)).toMatchObject(PAIRING_ERROR);
});

test('a wrong PIN gets the expiry message', async () => {
  expect(await submitWrongGuesses(KID_PIN, 1, pairWithPin)).toMatchObject(PAIRING_ERROR);
});

test('a code works until just before 24 hours', async () => {
  backend.clock.advanceMinutes(24 * 60 - 1);

  await expect(pairWithPin(KID_PIN)).resolves.toHaveProperty('id', kidId);
});

test('a code expires after 24 hours', async () => {
  backend.clock.advanceMinutes(24 * 60);

  await expect(pairWithPin(KID_PIN)).rejects.toMatchObject(PAIRING_ERROR);
});

test('a code pairs one device, also when submitted in parallel', async () => {
  expect(await countFulfilled(Array.from({ length: 5 }, () => pairWithPin(KID_PIN)))).toBe(1);
});

test('the right PIN works on the fifth attempt', async () => {
  await submitWrongGuesses(KID_PIN, 4, pairWithPin);

  await expect(pairWithPin(KID_PIN)).resolves.toHaveProperty('id', kidId);
});

test('five wrong PINs invalidate the code', async () => {
  await submitWrongGuesses(KID_PIN, 5, pairWithPin);

  await expect(pairWithPin(KID_PIN)).rejects.toMatchObject(PAIRING_ERROR);
});

test('an invalidated code notifies the parent once', async () => {
  await submitWrongGuesses(KID_PIN, 7, pairWithPin);

  expect(await family.listNotifications(family.parent, { refId: kidId })).toMatchObject([
    { body: expect.stringContaining('The wrong PIN was entered 5 times') },
  ]);
});

test('a renewed code works with the new PIN', async () => {
  await expect(backend.signInKid(await renewCode(NEW_PIN), NEW_PIN)).resolves.toHaveProperty(
    'id',
    kidId,
  );
});

test('a renewed code does not work with the previous PIN', async () => {
  await expect(pairWithCode(await renewCode(NEW_PIN))).rejects.toMatchObject(PAIRING_ERROR);
});

test('a renewed code supersedes the previous code', async () => {
  await renewCode(KID_PIN);

  await expect(pairWithCode(pairingCode)).rejects.toMatchObject(PAIRING_ERROR);
});

test("a removed kid's code does not work", async () => {
  await family.parent.run('removeKid', { kidId });

  await expect(pairWithPin(KID_PIN)).rejects.toMatchObject(PAIRING_ERROR);
});

test('a live code is not issued to a second kid', async () => {
  generateCode.mockReturnValueOnce(pairingCode);

  const sibling = await family.parent.run('addKid', { ...KID_INPUT, firstName: 'Ben' });

  expect(sibling.pairingCode).not.toBe(pairingCode);
});

test('30 failures block that caller and no other', async () => {
  await submitWrongGuesses(pairingCode, 30, pairWithCode);

  await expect(pairWithPin(KID_PIN)).rejects.toThrow('Too many tries. Wait 15 minutes');
  await expect(
    backend.runSignIn('pairKid', { code: pairingCode, pin: KID_PIN }, 'another-caller'),
  ).resolves.toHaveProperty('token');
});
