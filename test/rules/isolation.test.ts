import { CALLERS, FAMILY_PATH, getDevicePath } from './support/callers';
import { adminFirestore, clients, isAllowed } from './support/environment';

test.each([{ kidId: null }, {}])(
  'a kid cannot get a family-level ledger entry with %j',
  async (fields) => {
    const entryPath = `${FAMILY_PATH}/ledger/load`;
    await adminFirestore.doc(entryPath).set({ kind: 'load', ...fields });

    expect(await isAllowed(clients.kid.doc(entryPath).get())).toBe(false);
  },
);

test("a kid cannot list a sibling's records together with their own", async () => {
  const query = clients.kid
    .collection(`${FAMILY_PATH}/ledger`)
    .where('kidId', 'in', ['kid', 'sibling']);

  expect(await isAllowed(query.get())).toBe(false);
});

test('a parent cannot query across families', async () => {
  expect(await isAllowed(clients.parent.collectionGroup('kids').get())).toBe(false);
});

test.each([
  'plans/parent',
  `${FAMILY_PATH}/plans/parent`,
  `${FAMILY_PATH}/preferences/parent/plans/parent`,
])('a parent cannot create %s, which no rule matches', async (documentPath) => {
  expect(await isAllowed(clients.parent.doc(documentPath).set({ plan: 'premium' }))).toBe(false);
});

describe('an unverified second parent', () => {
  const parentPath = `${FAMILY_PATH}/parents/unverifiedCoParent`;

  beforeEach(() => adminFirestore.doc(parentPath).set({ isOwner: false, kycStatus: 'pending' }));

  test('can get their own parent document', async () => {
    expect(await isAllowed(clients.unverifiedCoParent.doc(parentPath).get())).toBe(true);
  });

  test.each([
    [parentPath, { kycStatus: 'verified' }],
    [parentPath, { isOwner: true }],
    [getDevicePath(CALLERS.unverifiedCoParent), { hasFamilyAccess: true }],
  ])('cannot update %s with %j', async (documentPath, changes) => {
    const request = clients.unverifiedCoParent.doc(documentPath).update(changes);

    expect(await isAllowed(request)).toBe(false);
  });
});

describe('unlinking a device', () => {
  const devicePath = getDevicePath(CALLERS.kid);
  const kidPath = `${FAMILY_PATH}/kids/kid`;

  afterEach(() => adminFirestore.doc(devicePath).set({ memberId: 'kid', hasFamilyAccess: true }));

  test('denies the next read with the same token', async () => {
    await clients.kid.doc(kidPath).get();

    await adminFirestore.doc(devicePath).delete();

    expect(await isAllowed(clients.kid.doc(kidPath).get())).toBe(false);
  });

  test('ends an open listener before it receives the next change', async () => {
    await adminFirestore.doc(kidPath).set({ spendCents: 100 });
    const receivedBalances = [];
    const listenerError = new Promise((resolve) => {
      clients.kid
        .doc(kidPath)
        .onSnapshot((snapshot) => receivedBalances.push(snapshot.get('spendCents')), resolve);
    });
    await clients.kid.doc(kidPath).get({ source: 'server' });

    await adminFirestore.doc(devicePath).delete();
    await adminFirestore.doc(kidPath).set({ spendCents: 200 });

    expect(await listenerError).toMatchObject({ code: 'permission-denied' });
    expect(receivedBalances).not.toContain(200);
  });

  test('lets the device observe its own deletion', async () => {
    await adminFirestore.doc(devicePath).delete();

    const snapshot = await clients.kid.doc(devicePath).get();

    expect(snapshot.exists).toBe(false);
  });
});

describe('a claimable chore series', () => {
  const seriesPath = `${FAMILY_PATH}/choreSeries/claimable`;

  beforeEach(() => adminFirestore.doc(seriesPath).set({ kidId: null, claimedDueDates: [] }));

  test('is listed only by the parents and kids of its family', async () => {
    const allowedCallerNames = [];
    for (const [callerName, client] of Object.entries(clients)) {
      const query = client.collection(`${FAMILY_PATH}/choreSeries`).where('kidId', '==', null);
      if (await isAllowed(query.get())) allowedCallerNames.push(callerName);
    }

    expect(allowedCallerNames.sort()).toEqual(['coParent', 'kid', 'parent', 'sibling']);
  });

  test('cannot be claimed with a direct write', async () => {
    expect(await isAllowed(clients.kid.doc(seriesPath).update({ kidId: 'kid' }))).toBe(false);
  });
});
