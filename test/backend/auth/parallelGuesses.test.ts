import { computeKeyedHash } from '../../../functions/src/core/hashing';
import { matchesPinHash } from '../../../functions/src/auth/pinHash';
import { KID_INPUT, KID_PIN, PARENT_EMAIL, PARENT_PIN } from '../support/inputs';
import { createTestBackend, setUpFamily } from '../support/setup';
import { listWrongGuesses } from './support/guesses';

// A rejection does not reveal whether its guess was compared, so the comparisons are observed.
jest.mock('../../../functions/src/auth/pinHash', () => {
  const actual = jest.requireActual('../../../functions/src/auth/pinHash');
  return { ...actual, matchesPinHash: jest.fn(actual.matchesPinHash) };
});
jest.mock('../../../functions/src/core/hashing', () => {
  const actual = jest.requireActual('../../../functions/src/core/hashing');
  return { ...actual, computeKeyedHash: jest.fn(actual.computeKeyedHash) };
});

/** Submits 200 wrong guesses at once, and counts those that were passed to `comparisonSpy`. */
async function countComparedGuesses(comparisonSpy, secret, submitGuess) {
  const guesses = listWrongGuesses(secret, 200);
  comparisonSpy.mockClear();
  await Promise.allSettled(guesses.map(submitGuess));
  const comparedValues = new Set(comparisonSpy.mock.calls.flat());
  return guesses.filter((guess) => comparedValues.has(guess)).length;
}

test('200 callers guessing an e-mail code at once get 5 comparisons', async () => {
  const backend = createTestBackend();
  await backend.runSignIn('requestEmailCode', { email: PARENT_EMAIL });

  const comparedCount = await countComparedGuesses(
    computeKeyedHash,
    backend.mail.getLatestCode(PARENT_EMAIL),
    (code) => backend.runSignIn('verifyEmailCode', { email: PARENT_EMAIL, code }, `caller-${code}`),
  );

  expect(comparedCount).toBe(5);
});

test("200 callers guessing a pairing code's PIN at once get 5 comparisons", async () => {
  const { backend, parent } = await setUpFamily();
  const { pairingCode } = await parent.run('addKid', KID_INPUT);

  const comparedCount = await countComparedGuesses(matchesPinHash, KID_PIN, (pin) =>
    backend.runSignIn('pairKid', { code: pairingCode, pin }, `caller-${pin}`),
  );

  expect(comparedCount).toBe(5);
});

test("200 parallel guesses at a parent's PIN get 5 comparisons", async () => {
  const { family, parent } = await setUpFamily();

  const comparedCount = await countComparedGuesses(matchesPinHash, PARENT_PIN, (pin) =>
    parent.run('withdraw', { bankAccountId: family.bankAccountId, amountCents: 100, pin }),
  );

  expect(comparedCount).toBe(5);
});

test("200 parallel guesses at a parent's PIN on a kid's device get 5 comparisons", async () => {
  const { backend, kid } = await setUpFamily();
  const { cardId } = backend.issuer.getLatestCard(kid.id);

  const comparedCount = await countComparedGuesses(matchesPinHash, PARENT_PIN, (pin) =>
    kid.run('revealCard', { cardId, pin }),
  );

  expect(comparedCount).toBe(5);
});
