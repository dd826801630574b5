import { createTestBackend, takeLoggedErrors } from '../../support/setup';
import { TestFamily } from '../../support/TestFamily';
import { TestMember } from '../../support/TestMember';
import { importDocuments, parseDocuments } from './documents';
import { readFixtureFile } from './fixtureFiles';

function restoreMember(backend, session) {
  const payload = Buffer.from(JSON.stringify(session)).toString('base64url');
  return new TestMember(backend.runtime, `.${payload}.`);
}

/** Fills each record map in place, because the fakes hold references to them. */
function restoreProviderState(fake, state) {
  for (const [name, records] of Object.entries(state)) Object.assign(fake.state[name], records);
}

/** Creates a back end that holds what `version` stored, at the instant of the export. */
export async function loadFixture(version) {
  const { now, sessions, references } = JSON.parse(readFixtureFile(version, 'context.json'));
  const providers = JSON.parse(readFixtureFile(version, 'providers.json'));
  const documents = parseDocuments(readFixtureFile(version, 'firestore.jsonl'));

  const backend = createTestBackend(now);
  restoreProviderState(backend.bank, providers.bank);
  restoreProviderState(backend.issuer, providers.issuer);
  await importDocuments(backend.runtime.firestore, documents);

  const members = Object.fromEntries(
    Object.entries(sessions).map(([name, session]) => [name, restoreMember(backend, session)]),
  );
  const family = new TestFamily(backend, members.owner);
  family.bankAccountId = references.bankAccountId;
  const createReadOnlyFamily = (familyId) => new TestFamily(backend, { claims: { familyId } });
  return {
    ...references,
    ...members,
    backend,
    family,
    invitingFamily: createReadOnlyFamily(references.invitingFamilyId),
    closedFamily: createReadOnlyFamily(references.closedFamilyId),
  };
}

/** Also runs the stored outbox entries, one of which is a report that logs an error. */
export async function loadFixtureAndDrainOutbox(version) {
  const fixture = await loadFixture(version);
  // The stored inline entries are leased for one minute.
  fixture.backend.clock.advanceMinutes(2);
  await fixture.backend.drainOutbox();
  expect(takeLoggedErrors()).toEqual([
    [
      'Ledger reconciliation found discrepancies',
      expect.objectContaining({ familyId: fixture.invitingFamilyId }),
    ],
  ]);
  return fixture;
}

/** Returns the sorted titles of the notifications that `member` receives during `action`. */
export async function captureNotificationTitles(family, member, action) {
  const earlierIds = (await family.listNotifications(member)).map(({ id }) => id);
  await action();
  await family.backend.drainOutbox();
  return (await family.listNotifications(member))
    .filter(({ id }) => !earlierIds.includes(id))
    .map(({ title }) => title)
    .sort();
}
