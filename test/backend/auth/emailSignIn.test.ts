import { PARENT_EMAIL } from '../support/inputs';
import { createTestBackend } from '../support/setup';
import { countFulfilled, submitWrongGuesses } from './support/guesses';

const INVALID_CODE_ERROR = {
  code: 'invalid-argument',
  message: 'That code is wrong or has expired. Check it, or ask for a new one',
};

let backend;

beforeEach(() => {
  backend = createTestBackend();
});

async function requestCode(email = PARENT_EMAIL, callerAddress) {
  await backend.runSignIn('requestEmailCode', { email }, callerAddress);
  return backend.mail.getLatestCode(email);
}

function verifyCode(code, email = PARENT_EMAIL) {
  return backend.runSignIn('verifyEmailCode', { email, code });
}

describe('an account', () => {
  test("is created by the first sign-in, with a parent's claims", async () => {
    const parent = await backend.signInParent(PARENT_EMAIL);

    expect(parent.claims).toEqual({
      role: 'parent',
      familyId: expect.any(String),
      deviceId: expect.any(String),
    });
  });

  test('is the same for an address typed with capitals and spaces', async () => {
    await backend.signInParent(PARENT_EMAIL);

    await verifyCode(await requestCode(), ' Jordan@Example.COM ');

    expect((await backend.runtime.firestore.collection('families').get()).size).toBe(1);
  });

  test('is not revealed by the reply to a code request', async () => {
    await backend.signInParent(PARENT_EMAIL);

    const knownReply = await backend.runSignIn('requestEmailCode', { email: PARENT_EMAIL });
    const unknownReply = await backend.runSignIn('requestEmailCode', { email: 'new@example.com' });

    expect(knownReply).toEqual(unknownReply);
  });

  test.each([PARENT_EMAIL, 'new@example.com'])(
    'is not revealed by a wrong code for %s',
    async (email) => {
      await backend.signInParent(PARENT_EMAIL);

      await expect(verifyCode('135790', email)).rejects.toMatchObject(INVALID_CODE_ERROR);
    },
  );
});

describe('a code', () => {
  test.each([' ', '-'])('is accepted with %j in the middle', async (separator) => {
    const code = await requestCode();

    await expect(verifyCode(code.slice(0, 3) + separator + code.slice(3))).resolves.toHaveProperty(
      'token',
    );
  });

  test('works after 9 minutes', async () => {
    const code = await requestCode();
    backend.clock.advanceMinutes(9);

    await expect(verifyCode(code)).resolves.toHaveProperty('token');
  });

  test('expires after 10 minutes', async () => {
    const code = await requestCode();
    backend.clock.advanceMinutes(10);

    await expect(verifyCode(code)).rejects.toMatchObject(INVALID_CODE_ERROR);
  });

  test('works once', async () => {
    const code = await requestCode();
    await verifyCode(code);

    await expect(verifyCode(code)).rejects.toMatchObject(INVALID_CODE_ERROR);
  });

  test('works once when submitted in parallel', async () => {
    const code = await requestCode();

    expect(await countFulfilled(Array.from({ length: 5 }, () => verifyCode(code)))).toBe(1);
  });

  test('works on the fifth attempt', async () => {
    const code = await requestCode();
    await submitWrongGuesses(code, 4, verifyCode);

    await expect(verifyCode(code)).resolves.toHaveProperty('token');
  });

  test('fails on the sixth attempt', async () => {
    const code = await requestCode();
    await submitWrongGuesses(code, 5, verifyCode);

    await expect(verifyCode(code)).rejects.toMatchObject(INVALID_CODE_ERROR);
  });

  test('is superseded by the next one', async () => {
    const firstCode = await requestCode();
    await requestCode();

    await expect(verifyCode(firstCode)).rejects.toMatchObject(INVALID_CODE_ERROR);
  });

  test('does not work for another address', async () => {
    await requestCode();
    const otherCode = await requestCode('lee@example.com');

    await expect(verifyCode(otherCode)).rejects.toMatchObject(INVALID_CODE_ERROR);
  });
});

describe('after 10 wrong codes for one address', () => {
  beforeEach(async () => {
    await submitWrongGuesses(await requestCode(), 5, verifyCode);
    await submitWrongGuesses(await requestCode(), 5, verifyCode);
  });

  test('a new code does not reset the limit', async () => {
    await expect(verifyCode(await requestCode())).rejects.toThrow(
      'Too many wrong codes. Try again in an hour',
    );
  });

  test('sign-in works again in an hour', async () => {
    backend.clock.advanceMinutes(60);

    await expect(verifyCode(await requestCode())).resolves.toHaveProperty('token');
  });
});

test('one address is sent 10 codes an hour, whoever asks', async () => {
  await Promise.allSettled(
    Array.from({ length: 20 }, (_, index) => requestCode(PARENT_EMAIL, `caller-${index}`)),
  );

  expect(backend.mail.listMessages(PARENT_EMAIL)).toHaveLength(10);
});

test('one caller can request 150 codes in 15 minutes', async () => {
  for (let index = 0; index < 150; index += 1) await requestCode(`parent${index}@example.com`);

  await expect(requestCode()).rejects.toThrow(
    'Too many codes were requested. Try again in 15 minutes',
  );
  await expect(requestCode(PARENT_EMAIL, 'another-caller')).resolves.toMatch(/^\d{6}$/);
});

test('one caller can enter 100 wrong codes in 15 minutes, across all addresses', async () => {
  const code = await requestCode();
  await submitWrongGuesses(code, 100, (guess) => verifyCode(guess, `parent${guess}@example.com`));

  await expect(verifyCode(code)).rejects.toThrow('Too many wrong codes. Try again in 15 minutes');
});
