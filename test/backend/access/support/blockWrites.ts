import { WriteBatch } from 'firebase-admin/firestore';

/**
 * Runs `action` while every Firestore write fails, so that tests can share one fixture. Returns
 * its result or error, and the paths that it tried to write.
 */
export async function runWithWritesBlocked(action) {
  // The SDK sends every write, also of a single document, through a WriteBatch.
  const stagingSpies = ['create', 'set', 'update', 'delete'].map((method) =>
    jest.spyOn(WriteBatch.prototype, method),
  );
  const commitSpy = jest
    .spyOn(WriteBatch.prototype, 'commit')
    .mockRejectedValue(new Error('Write blocked by the test'));

  const [{ value: result, reason: error }] = await Promise.allSettled([action()]);

  const attemptedPaths = stagingSpies.flatMap((spy) => spy.mock.calls.map(([{ path }]) => path));
  for (const spy of [...stagingSpies, commitSpy]) spy.mockRestore();
  return { result, error, attemptedPaths };
}
