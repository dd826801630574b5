import { commandContracts } from '../../../domain/commands';
import { runFamilyCommand } from '../../../functions/src/core/commandRunner';
import { TestBackend } from '../support/TestBackend';
import { FAMILY_COMMAND_TABLE, SIGN_IN_COMMAND_TABLE } from './commandTable';
import { runWithWritesBlocked } from './support/blockWrites';
import { createAccessFixture, hasIdPlaceholder, resolveInput } from './support/fixture';

const ROWS = Object.entries(FAMILY_COMMAND_TABLE).map(([command, [admittedCallers, input]]) => ({
  command,
  admittedCallers,
  input,
}));
const DENIAL_CODES = ['unauthenticated', 'permission-denied', 'not-found'];
const UNVERIFIED_MESSAGE = 'We need to verify your identity first';

const backend = new TestBackend();
let family, ids, callers;

beforeAll(async () => {
  ({ family, ids, callers } = await createAccessFixture(backend));
});

afterAll(() => backend.dispose());

function runRow(caller, { command, input }) {
  return caller.run(
    command,
    resolveInput(input, (name) => ids[name]),
  );
}

function attemptCommand(caller, row) {
  return runWithWritesBlocked(() => runRow(caller, row));
}

/** A command is admitted if it reaches a write, returns, or fails on the state of its record. */
async function getOutcome(caller, row) {
  const { error, attemptedPaths } = await attemptCommand(caller, row);
  if (!error || attemptedPaths.length > 0) return 'admitted';
  if (DENIAL_CODES.includes(error.code) || error.message === UNVERIFIED_MESSAGE) return 'denied';
  if (error.code === 'failed-precondition') return 'admitted';
  throw error;
}

function getExpectedOutcome(callerName, { admittedCallers }) {
  return admittedCallers.includes(callerName) ? 'admitted' : 'denied';
}

function createCaller(runtime, auth) {
  return {
    run: (command, input) =>
      runFamilyCommand(runtime, { auth, data: { command, refId: 'ref-1', ...input } }),
  };
}

test('the tables have a row for every command, and no other', () => {
  const listedCommands = Object.keys({ ...FAMILY_COMMAND_TABLE, ...SIGN_IN_COMMAND_TABLE });

  expect(listedCommands.sort()).toEqual(Object.keys(commandContracts).sort());
});

describe.each(['owner', 'coParent', 'kid', 'sibling'])('%s', (callerName) => {
  test.each(ROWS)('$command follows its row', async (row) => {
    expect(await getOutcome(callers[callerName], row)).toBe(getExpectedOutcome(callerName, row));
  });
});

describe.each([
  ['owner', 'pending', 'unverifiedOwner'],
  ['owner', 'rejected', 'unverifiedOwner'],
  ['coParent', 'pending', 'unverifiedCoParent'],
])('%s whose identity check is %s', (callerName, kycStatus, unverifiedName) => {
  const updateParent = (changes) =>
    family.reference.collection('parents').doc(callers[callerName].id).update(changes);

  beforeAll(() => updateParent({ kycStatus }));
  afterAll(() => updateParent({ kycStatus: 'verified' }));

  test.each(ROWS)('$command follows its row', async (row) => {
    expect(await getOutcome(callers[callerName], row)).toBe(
      getExpectedOutcome(unverifiedName, row),
    );
  });
});

describe.each([
  ['a signed-out caller', () => createCaller(backend.runtime, undefined)],
  [
    'a user without claims',
    () => createCaller(backend.runtime, { uid: callers.owner.id, token: {} }),
  ],
  ["the owner's unlinked device", () => callers.unlinkedOwner],
  ["the kid's unlinked device", () => callers.unlinkedKid],
])('%s', (_description, getCaller) => {
  test.each(ROWS)('$command is unauthenticated', async (row) => {
    expect(await attemptCommand(getCaller(), row)).toMatchObject({
      error: { code: 'unauthenticated' },
      attemptedPaths: [],
    });
  });
});

describe("another family's owner", () => {
  test.each(ROWS.filter(({ input }) => hasIdPlaceholder(input)))(
    "$command is denied on this family's records",
    async (row) => {
      // Writes are not blocked, because a PIN check writes the caller's own counter first.
      const [{ reason: error }] = await Promise.allSettled([runRow(callers.otherFamilyOwner, row)]);

      expect(DENIAL_CODES).toContain(error?.code);
    },
  );

  test.each(ROWS.filter(({ input }) => !hasIdPlaceholder(input)))(
    '$command ignores a familyId in its input',
    async ({ command, input }) => {
      const row = { command, input: { ...input, familyId: family.id } };

      const { attemptedPaths } = await attemptCommand(callers.otherFamilyOwner, row);

      expect(attemptedPaths.join()).not.toContain(family.id);
    },
  );
});

test('a kid cannot unlock their own card', async () => {
  const row = { command: 'setCardLock', input: { kidId: '$kidId', locked: false } };

  expect(await getOutcome(callers.kid, row)).toBe('denied');
});

test('a sibling cannot claim a series that is assigned to the kid', async () => {
  const input = { kidId: callers.sibling.id, seriesId: '$seriesId', dueDate: '2027-01-12' };

  expect(await getOutcome(callers.sibling, { command: 'claimChore', input })).toBe('denied');
});

// The row of claimChore names a claimable series, which is no kid's record.
test.each(
  ROWS.filter(
    ({ command, input: { kidId, ...otherFields } }) =>
      command !== 'claimChore' && kidId && hasIdPlaceholder(otherFields),
  ),
)(
  "$command denies a sibling who passes their own kidId with the kid's record",
  async ({ command, input }) => {
    const row = { command, input: { ...input, kidId: callers.sibling.id } };

    expect(await getOutcome(callers.sibling, row)).toBe('denied');
  },
);

test.each([
  'addKid',
  'createLoad',
  'requestPhoneCode',
  'requestPinReset',
  'submitIdentity',
  'withdraw',
])('%s is unavailable, before any write, without its provider', async (command) => {
  const { id: uid, claims: token } = callers.owner;
  const caller = createCaller({ ...backend.runtime, providers: {} }, { uid, token });
  const row = ROWS.find((candidate) => candidate.command === command);

  expect(await attemptCommand(caller, row)).toMatchObject({
    error: { code: 'unavailable' },
    attemptedPaths: [],
  });
});
