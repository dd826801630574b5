import { listCollections } from '../release/support/collections';
import { parseProductSource, readProjectFile } from '../release/support/productSource';
import { ACCESS_TABLE } from './accessTable';
import { FAMILY_PATH } from './support/callers';
import { adminFirestore, clients, isAllowed } from './support/environment';

const UNLISTED_FIELDS = [{ role: 'parent' }, { plan: 'premium' }, { unlistedField: 1 }];

async function filterAllowedCallers(callerNames, sendRequest) {
  const outcomes = await Promise.all(
    callerNames.map((name) => isAllowed(sendRequest(clients[name]))),
  );
  return callerNames.filter((_name, index) => outcomes[index]);
}

test('the table has a row for every collection in the source or the rules, and no other', () => {
  const definedNames = listCollections(parseProductSource()).map(({ name }) => name);
  const matchedNames = [...readProjectFile('firestore.rules').matchAll(/\bmatch\s+\/([^/\s]+)/g)]
    .map(([, name]) => name)
    .filter((name) => name !== 'databases');

  const expectedNames = [...new Set([...definedNames, ...matchedNames])].sort();

  expect(Object.keys(ACCESS_TABLE).sort()).toEqual(expectedNames);
});

describe.each(Object.entries(ACCESS_TABLE))('%s', (collectionName, row) => {
  const {
    id = 'record',
    fields = { kidId: 'kid' },
    ownerField = 'kidId',
    changes = { amountCents: 1 },
  } = row;
  const document = { id, ...fields };
  const collectionPath = row.isTopLevel ? collectionName : `${FAMILY_PATH}/${collectionName}`;
  const documentPath = `${collectionPath}/${id}`;

  const seedDocument = () => adminFirestore.doc(documentPath).set(document);
  const deleteDocument = () => adminFirestore.doc(documentPath).delete();
  const listOwned = (client) =>
    client.collection(collectionPath).where(ownerField, '==', document[ownerField]).get();

  test.each([
    ['get', seedDocument, (client) => client.doc(documentPath).get()],
    ['getMissing', deleteDocument, (client) => client.doc(documentPath).get()],
    ['list', seedDocument, listOwned],
    ['listAll', seedDocument, (client) => client.collection(collectionPath).get()],
    ['create', deleteDocument, (client) => client.doc(documentPath).set(document)],
    ['update', seedDocument, (client) => client.doc(documentPath).update(changes)],
    ['delete', seedDocument, (client) => client.doc(documentPath).delete()],
  ])('%s admits exactly the listed callers', async (operation, resetDocument, sendRequest) => {
    const listedCallers = row[operation] ?? [];
    const otherCallers = Object.keys(clients).filter((name) => !listedCallers.includes(name));
    await resetDocument();

    expect(await filterAllowedCallers(otherCallers, sendRequest)).toEqual([]);
    expect(await filterAllowedCallers(listedCallers, sendRequest)).toEqual(listedCallers);
  });

  const deniedChanges = [...UNLISTED_FIELDS, ...(row.invalidChanges ?? [])];

  for (const ownerName of row.create ?? []) {
    test.each(deniedChanges)(`${ownerName} cannot create it with %j`, async (deniedChange) => {
      await deleteDocument();

      const request = clients[ownerName].doc(documentPath).set({ ...document, ...deniedChange });

      expect(await isAllowed(request)).toBe(false);
    });
  }

  for (const ownerName of row.update ?? []) {
    test.each(deniedChanges)(`${ownerName} cannot update it with %j`, async (deniedChange) => {
      await seedDocument();

      const request = clients[ownerName].doc(documentPath).update({ ...changes, ...deniedChange });

      expect(await isAllowed(request)).toBe(false);
    });
  }
});
