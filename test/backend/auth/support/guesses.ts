/** Lists `count` distinct digit strings of the same length as `secret`, none equal to it. */
export function listWrongGuesses(secret, count) {
  return Array.from({ length: count }, (_, index) =>
    String((Number(secret) + index + 1) % 10 ** secret.length).padStart(secret.length, '0'),
  );
}

/** Submits `count` wrong guesses at `secret` in sequence, and returns the last one's error. */
export async function submitWrongGuesses(secret, count, submitGuess) {
  let lastError;
  for (const guess of listWrongGuesses(secret, count)) {
    const [outcome] = await Promise.allSettled([submitGuess(guess)]);
    expect(outcome.status).toBe('rejected');
    lastError = outcome.reason;
  }
  return lastError;
}

export async function countFulfilled(promises) {
  const outcomes = await Promise.allSettled(promises);
  return outcomes.filter(({ status }) => status === 'fulfilled').length;
}
