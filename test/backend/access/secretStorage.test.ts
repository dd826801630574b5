import { inspect } from 'node:util';
import { WriteBatch } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { IDENTITY_INPUT, KID_INPUT, KID_PIN, PARENT_EMAIL, PARENT_PIN } from '../support/inputs';
import { createTestBackend, takeLoggedErrors } from '../support/setup';
import { TestBackend } from '../support/TestBackend';
import { TestFamily } from '../support/TestFamily';
import { invokeCallable } from './support/http';

const PINS = { changed: '9053', reset: '6172', renewed: '3948', wrong: '5926' };
const PHONE = '+12125550123';

function formatDeeply(value) {
  return inspect(value, { depth: null, maxArrayLength: null, maxStringLength: null });
}

/** Matches whole tokens only, because hashes and UUIDs contain every short digit sequence. */
function findSecrets(secrets, value) {
  const tokens = new Set(formatDeeply(value).split(/[^\w-]+/));
  return secrets.filter((secret) => tokens.has(secret));
}

/** Returns `[path, data]` for every document at any depth under `parent`. */
async function dumpDocuments(parent) {
  const collections = await parent.listCollections();
  const references = await Promise.all(collections.map((collection) => collection.listDocuments()));
  const subtrees = references
    .flat()
    .map(async (reference) => [
      [reference.path, (await reference.get()).data()],
      ...(await dumpDocuments(reference)),
    ]);
  return (await Promise.all(subtrees)).flat();
}

/** Runs every flow that handles a secret, and returns those secrets. */
async function runSecretFlows(backend) {
  const { parent, bankAccountId } = await TestFamily.create(backend, { balanceCents: 1000 });
  const { kidId, pairingCode } = await parent.run('addKid', KID_INPUT);
  await expect(backend.signInKid(pairingCode, PINS.wrong)).rejects.toThrow('Code expired');
  const kid = await backend.signInKid(pairingCode, KID_PIN);
  const renewal = await parent.run('renewPairingCode', { kidId, pin: PINS.renewed });

  const { cardId } = backend.issuer.getLatestCard(kidId);
  await expect(kid.run('revealCard', { cardId, pin: PINS.wrong })).rejects.toThrow('PIN');
  const card = await kid.run('revealCard', { cardId, pin: PARENT_PIN });

  await parent.run('withdraw', { bankAccountId, amountCents: 100, pin: PARENT_PIN });
  await parent.run('changePin', { currentPin: PARENT_PIN, newPin: PINS.changed });
  await parent.run('requestPinReset');
  await parent.run('resetPin', {
    code: backend.mail.getLatestCode(PARENT_EMAIL),
    newPin: PINS.reset,
  });
  await parent.run('requestPhoneCode', { phone: PHONE });
  await parent.run('confirmPhone', { phone: PHONE, code: backend.sms.getLatestCode(PHONE) });
  await backend.runSignIn('requestEmailCode', { email: PARENT_EMAIL });
  await backend.drainOutbox();

  const messages = [...backend.mail.listMessages(), ...backend.sms.listMessages()];
  const sentCodes = messages.flatMap(({ text }) => text.match(/\b\d{6}\b/) ?? []);
  const pins = [PARENT_PIN, KID_PIN, ...Object.values(PINS)];
  return [
    ...pins,
    ...sentCodes,
    pairingCode,
    renewal.pairingCode,
    IDENTITY_INPUT.idLast4,
    card.number,
  ];
}

describe('after every flow that handles a PIN, a code, ID digits or a card number', () => {
  const backend = new TestBackend();
  let secrets, documents, writes;

  beforeAll(async () => {
    const spies = ['create', 'set', 'update'].map((method) =>
      jest.spyOn(WriteBatch.prototype, method),
    );
    secrets = await runSecretFlows(backend);
    writes = spies.flatMap((spy) => spy.mock.calls.map(([{ path }, data]) => [path, data]));
    spies.forEach((spy) => spy.mockRestore());
    documents = await dumpDocuments(backend.runtime.firestore);
  });

  afterAll(() => backend.dispose());

  test('the database holds none', () => {
    expect(findSecrets(secrets, documents)).toEqual([]);
  });

  test('no write held one, including those since deleted', () => {
    expect(findSecrets(secrets, writes)).toEqual([]);
  });

  test('the log holds none', () => {
    const logCalls = Object.values(logger)
      .filter(jest.isMockFunction)
      .map(({ mock }) => mock.calls);

    expect(findSecrets(secrets, logCalls)).toEqual([]);
  });

  test('no push message holds one', () => {
    expect(findSecrets(secrets, backend.pushMessages)).toEqual([]);
  });

  test('the scan finds digits that are stored in the clear', () => {
    const { zip } = IDENTITY_INPUT.address;

    expect(findSecrets([zip], documents)).toEqual([zip]);
    expect(findSecrets([zip], writes)).toEqual([zip]);
  });
});

test("a provider's error is logged without the code that it quotes", async () => {
  const backend = createTestBackend();
  const sendSpy = jest.spyOn(backend.mail, 'send').mockImplementation(async ({ text }) => {
    throw Object.assign(new Error(`HTTP 502 for ${text}`), { requestBody: text });
  });

  const call = invokeCallable(() => backend.runSignIn('requestEmailCode', { email: PARENT_EMAIL }));

  await expect(call).rejects.toMatchObject({ code: 'internal' });
  const [code] = sendSpy.mock.calls[0][0].text.match(/\d{6}/);
  const logText = formatDeeply(takeLoggedErrors());
  expect(logText).toContain('HTTP 502');
  expect(logText).not.toContain(code);
});
