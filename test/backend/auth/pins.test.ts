import { KID_PIN, PARENT_EMAIL, PARENT_PIN } from '../support/inputs';
import { setUpFamily } from '../support/setup';
import { submitWrongGuesses } from './support/guesses';

const NEW_PIN = '9053';
const LOCKOUT_MESSAGE = 'Too many wrong PINs';
const WRONG_PIN_MESSAGE = "That PIN isn't right. Try again";

let backend, family, parent, kid;

beforeEach(async () => {
  ({ backend, family, parent, kid } = await setUpFamily());
});

function revealCard(member, pin) {
  return member.run('revealCard', { cardId: backend.issuer.getLatestCard(kid.id).cardId, pin });
}

const revealAsParent = (pin) => revealCard(parent, pin);
const revealAsKid = (pin) => revealCard(kid, pin);

async function requestResetCode() {
  await parent.run('requestPinReset');
  return backend.mail.getLatestCode(PARENT_EMAIL);
}

describe('the lockout', () => {
  test('rejects the right PIN after five misses', async () => {
    await submitWrongGuesses(PARENT_PIN, 5, revealAsParent);

    await expect(revealAsParent(PARENT_PIN)).rejects.toThrow(LOCKOUT_MESSAGE);
  });

  test('ends after 5 minutes', async () => {
    await submitWrongGuesses(PARENT_PIN, 5, revealAsParent);
    backend.clock.advanceMinutes(5);

    await expect(revealAsParent(PARENT_PIN)).resolves.toHaveProperty('number');
  });

  test('grows with every five misses, up to 24 hours', async () => {
    const expectedDurations = [
      '5 minutes',
      '15 minutes',
      '45 minutes',
      '3 hours',
      '7 hours',
      '21 hours',
      '24 hours',
    ];

    for (const duration of expectedDurations) {
      const error = await submitWrongGuesses(PARENT_PIN, 5, revealAsParent);
      expect(error.message).toBe(`${LOCKOUT_MESSAGE}. Try again in ${duration}`);
      backend.clock.advanceMinutes(24 * 60);
    }
  });

  test('counts only consecutive misses', async () => {
    await submitWrongGuesses(PARENT_PIN, 4, revealAsParent);
    await revealAsParent(PARENT_PIN);

    const error = await submitWrongGuesses(PARENT_PIN, 4, revealAsParent);

    expect(error.message).toBe(WRONG_PIN_MESSAGE);
  });

  test('applies to every command that takes the PIN', async () => {
    await submitWrongGuesses(PARENT_PIN, 5, revealAsParent);

    await expect(parent.run('closeFamily', { pin: PARENT_PIN })).rejects.toThrow(LOCKOUT_MESSAGE);
  });

  test('applies to a device that signs in afterwards', async () => {
    await submitWrongGuesses(PARENT_PIN, 5, revealAsParent);

    const secondDevice = await backend.signInParent(PARENT_EMAIL);

    await expect(revealCard(secondDevice, PARENT_PIN)).rejects.toThrow(LOCKOUT_MESSAGE);
  });
});

test('a replayed refId stops confirming a guessed PIN after five misses', async () => {
  const changePinTo = (newPin) =>
    parent.run('changePin', { refId: 'change-1', currentPin: PARENT_PIN, newPin });
  await changePinTo(NEW_PIN);

  const { code, message } = await submitWrongGuesses(NEW_PIN, 6, changePinTo);

  await expect(changePinTo(NEW_PIN)).rejects.toMatchObject({ code, message });
});

describe("misses of a parent's PIN on a kid's device", () => {
  test("include the kid's own PIN", async () => {
    await expect(revealAsKid(KID_PIN)).rejects.toThrow("That isn't a parent's PIN");
  });

  test("lock PIN entry on the kid's device", async () => {
    await submitWrongGuesses(PARENT_PIN, 5, revealAsKid);

    await expect(revealAsKid(PARENT_PIN)).rejects.toThrow(LOCKOUT_MESSAGE);
  });

  test('do not lock the parent out', async () => {
    await submitWrongGuesses(PARENT_PIN, 5, revealAsKid);

    await expect(revealAsParent(PARENT_PIN)).resolves.toHaveProperty('number');
  });

  test('notify the parent at the first miss and at the lockout', async () => {
    await submitWrongGuesses(PARENT_PIN, 8, revealAsKid);

    const title = "Wrong parent PIN on Ava's device";
    expect(await family.listNotifications(parent, { title })).toHaveLength(2);
  });
});

describe('changing the PIN', () => {
  test('replaces the previous PIN', async () => {
    await parent.run('changePin', { currentPin: PARENT_PIN, newPin: NEW_PIN });

    await expect(revealAsParent(PARENT_PIN)).rejects.toThrow(WRONG_PIN_MESSAGE);
    await expect(revealAsParent(NEW_PIN)).resolves.toHaveProperty('number');
  });

  test('needs the current PIN', async () => {
    await expect(
      parent.run('changePin', { currentPin: KID_PIN, newPin: NEW_PIN }),
    ).rejects.toMatchObject({
      message: WRONG_PIN_MESSAGE,
      details: { field: 'currentPin' },
    });
  });

  test.each(['1234', '0000'])('rejects the obvious PIN %s', async (newPin) => {
    await expect(parent.run('changePin', { currentPin: PARENT_PIN, newPin })).rejects.toThrow(
      'too easy to guess',
    );
  });
});

describe('resetting the PIN', () => {
  test('sets a PIN that works at once, even during a lockout', async () => {
    await submitWrongGuesses(PARENT_PIN, 5, revealAsParent);

    await parent.run('resetPin', { code: await requestResetCode(), newPin: NEW_PIN });

    await expect(revealAsParent(NEW_PIN)).resolves.toHaveProperty('number');
  });

  test('does not accept a sign-in code', async () => {
    await backend.runSignIn('requestEmailCode', { email: PARENT_EMAIL });
    const code = backend.mail.getLatestCode(PARENT_EMAIL);

    await expect(parent.run('resetPin', { code, newPin: NEW_PIN })).rejects.toThrow(
      'wrong or has expired',
    );
  });

  test("is not blocked by a signed-out caller's wrong sign-in codes", async () => {
    await submitWrongGuesses('000000', 10, (code) =>
      backend.runSignIn('verifyEmailCode', { email: PARENT_EMAIL, code }),
    );

    const reset = parent.run('resetPin', { code: await requestResetCode(), newPin: NEW_PIN });

    await expect(reset).resolves.toBeNull();
  });
});
