import { defineCollection } from '../../../domain/data/collection';
import { familySchema } from '../../../domain/family/family';
import { features } from '../../../functions/src/features';
import { parseDocuments } from './support/documents';
import { listReleasedVersions, readFixtureFile } from './support/fixtureFiles';

// Records each collection that `features` defines, including those that no module exports.
jest.mock('../../../domain/data/collection', () => {
  const actual = jest.requireActual('../../../domain/data/collection');
  return { ...actual, defineCollection: jest.fn(actual.defineCollection) };
});

const schemasByCollectionName = new Map([
  ['families', familySchema],
  ...defineCollection.mock.calls,
]);

function getCollectionName({ path }) {
  return path.split('/').at(-2);
}

describe.each(listReleasedVersions())('data of version %s', (version) => {
  const documents = parseDocuments(readFixtureFile(version, 'firestore.jsonl'));
  const listDocuments = (name) =>
    documents.filter((document) => getCollectionName(document) === name).map(({ data }) => data);

  test.each([...new Set(documents.map(getCollectionName))])(
    'every document in %s parses and keeps its fields',
    (collectionName) => {
      const schema = schemasByCollectionName.get(collectionName);
      const records = listDocuments(collectionName).map(({ ttl: _ttl, ...record }) => record);

      expect(records.map((record) => schema.parse(record))).toMatchObject(records);
    },
  );

  test('every outbox entry names a registered task', () => {
    const taskNames = features.flatMap(({ tasks = [] }) => tasks.map(({ name }) => name));

    expect(listDocuments('outbox').filter(({ taskName }) => !taskNames.includes(taskName))).toEqual(
      [],
    );
  });
});
