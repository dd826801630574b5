import fc from 'fast-check';
import { commandContracts, getCallableName } from '../../../domain/commands';
import { runSignInCommand } from '../../../functions/src/auth/signInRunner';
import { runFamilyCommand } from '../../../functions/src/core/commandRunner';
import { TestBackend } from '../support/TestBackend';
import { FAMILY_COMMAND_TABLE, SIGN_IN_COMMAND_TABLE } from './commandTable';
import { createMutationArbitrary } from './support/arbitraries';
import { runWithWritesBlocked } from './support/blockWrites';
import { createAccessFixture, resolveInput } from './support/fixture';
import { invokeCallable } from './support/http';

const VALID_INPUTS = [
  ...Object.entries(FAMILY_COMMAND_TABLE).map(([command, [, input]]) => [command, input]),
  ...Object.entries(SIGN_IN_COMMAND_TABLE),
];
const REJECTED_WITHOUT_WRITE = { error: { code: 'invalid-argument' }, attemptedPaths: [] };

const backend = new TestBackend();
let family, ids;

beforeAll(async () => {
  ({ family, ids } = await createAccessFixture(backend));
});

afterAll(() => backend.dispose());

const HANDLERS = {
  signIn: ({ data }) => runSignInCommand(backend.runtime, { data, callerAddress: 'test-caller' }),
  family: ({ data }) =>
    runFamilyCommand(backend.runtime, {
      data,
      auth: { uid: family.parent.id, token: family.parent.claims },
    }),
};

function attemptCall(callableName, data) {
  return runWithWritesBlocked(() => invokeCallable(HANDLERS[callableName], data));
}

test.each(VALID_INPUTS)('%s rejects malformed input without a write', async (command, input) => {
  const callableName = getCallableName(command);
  const validData = { command, ...resolveInput(input, (name) => ids[name]) };
  const malformedData = createMutationArbitrary(validData).filter(
    (data) => data?.command !== command || !commandContracts[command].input.safeParse(data).success,
  );

  await fc.assert(
    fc.asyncProperty(malformedData, async (data) => {
      const request = data?.command ? { ...data, refId: 'ref-1' } : data;
      expect(await attemptCall(callableName, request)).toMatchObject(REJECTED_WITHOUT_WRITE);
    }),
  );
});

test.each([undefined, null, '', 5, {}, 'a'.repeat(129), 'ref\ud800'])(
  'a command rejects the refId %j without a write',
  async (refId) => {
    const data = { command: 'sendToKid', refId, kidId: ids.kidId, amountCents: 1 };

    expect(await attemptCall('family', data)).toMatchObject(REJECTED_WITHOUT_WRITE);
  },
);

test('a command over 64 KB is rejected with the limit', async () => {
  const data = { command: 'removePhone', refId: 'ref-1', padding: 'a'.repeat(64 * 1024) };

  await expect(invokeCallable(HANDLERS.family, data)).rejects.toThrow('The limit is 64 KB');
});

test('prototype keys and unknown fields beside valid input are not stored', async () => {
  const extraFields = JSON.parse('{"__proto__":{"done":true},"constructor":1,"savedCents":900}');
  const input = { kidId: ids.kidId, name: 'Kite', targetCents: 900, ...extraFields };

  const { goalId } = await family.parent.run('saveGoal', input);

  expect(await family.getDocument('goals', goalId)).toMatchObject({ savedCents: 0, done: false });
});

test('a lone surrogate in free text is stored as U+FFFD', async () => {
  const input = { kidId: ids.kidId, name: 'Kite \ud83e', targetCents: 900 };

  const { goalId } = await family.parent.run('saveGoal', input);

  expect((await family.getDocument('goals', goalId)).name).toBe('Kite \ufffd');
});
