import * as logger from 'firebase-functions/logger';
import { TestBackend } from './TestBackend';
import { TestFamily } from './TestFamily';

const openBackends = [];

/** Returns the arguments of each error logged so far, and marks those errors as expected. */
export function takeLoggedErrors() {
  const { calls } = logger.error.mock;
  logger.error.mockClear();
  return calls;
}

// Jobs and outbox tasks log their failures instead of throwing, which a test would otherwise miss.
afterEach(async () => {
  await Promise.all(openBackends.splice(0).map((backend) => backend.dispose()));
  expect(takeLoggedErrors()).toEqual([]);
});

export function createTestBackend(now) {
  const backend = new TestBackend(now);
  openBackends.push(backend);
  return backend;
}

/** Creates a back end with one family and one paired kid. `familyCents` excludes `spendCents`. */
export async function setUpFamily({ familyCents = 0, spendCents = 0, now, timeZone, dob } = {}) {
  const backend = createTestBackend(now);
  const family = await TestFamily.create(backend, {
    balanceCents: familyCents + spendCents,
    timeZone,
  });
  const kid = await family.addKid({ spendCents, ...(dob && { dob }) });
  return { backend, family, parent: family.parent, kid, purchases: backend.issuer.purchases };
}
