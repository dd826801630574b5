// The emulator serves any query without an index, so only this check finds a missing one.
import { listJobs } from '../../functions/src/core/jobs';
import { features } from '../../functions/src/features';
import { listCollections } from './support/collections';
import {
  assertGroupQueriesIndexed,
  assertJobsIndexed,
  assertQueriesIndexed,
  assertTtlPoliciesDeclared,
} from './support/indexes';
import { parseProductSource, parseSource, readProjectFile } from './support/productSource';
import { listGroupQueries, listQueries } from './support/queries';

describe('firestore.indexes.json', () => {
  const indexConfig = JSON.parse(readProjectFile('firestore.indexes.json'));
  const sourceFiles = parseProductSource();

  test('has a composite index for every query that needs one', () => {
    const queries = listQueries(sourceFiles);

    expect(queries).not.toHaveLength(0);
    assertQueriesIndexed(queries, indexConfig);
  });

  test("indexes every job's due field", () => {
    const jobs = listJobs({ features });

    expect(jobs).not.toHaveLength(0);
    assertJobsIndexed(jobs, indexConfig);
  });

  test('indexes the field of every collection group query', () => {
    const groupQueries = listGroupQueries(sourceFiles);

    expect(groupQueries).not.toHaveLength(0);
    assertGroupQueriesIndexed(groupQueries, indexConfig);
  });

  test('has a TTL policy for every collection with a deleteAt field', () => {
    const collections = listCollections(sourceFiles);

    expect(collections).toContainEqual(expect.objectContaining({ hasDeleteAt: true }));
    assertTtlPoliciesDeclared(collections, indexConfig);
  });
});

describe('the index check', () => {
  const KID_BY_DAY_INDEX = {
    collectionGroup: 'notes',
    queryScope: 'COLLECTION',
    fields: [
      { fieldPath: 'kidId', order: 'ASCENDING' },
      { fieldPath: 'day', order: 'DESCENDING' },
    ],
  };

  function parseFixture(code = '') {
    const definition = "const notes = defineCollection('notes', z.object({ deleteAt }));";
    return [parseSource('fixture.ts', `${definition}\n${code}`)];
  }

  function checkCode(code, indexes = []) {
    assertQueriesIndexed(listQueries(parseFixture(code)), { indexes });
  }

  function checkQuery(properties, indexes) {
    checkCode(`run({ collection: notes, ${properties} })`, indexes);
  }

  test('prints the location of an unindexed query and the JSON to add', () => {
    expect(() => checkQuery("where: [['kidId', '==', id]], orderBy: ['day', 'desc']")).toThrow(
      `fixture.ts:2:\n${JSON.stringify(KID_BY_DAY_INDEX)}`,
    );
  });

  test.each([
    "where: [['kidId', '==', id]], orderBy: ['day', 'desc']",
    "where: [['day', '>=', day], ['kidId', 'in', ids]], orderBy: ['day', 'desc']",
    "where: id ? [['kidId', '==', id] as const] : undefined, orderBy: ['day', 'desc']",
    "where: [['kind', '==', kind], ['status', 'in', statuses]]",
    "where: [['day', '>=', first], ['day', '<=', last]], orderBy: ['day', 'asc']",
  ])('accepts %s', (properties) => {
    expect(() => checkQuery(properties, [KID_BY_DAY_INDEX])).not.toThrow();
  });

  test.each([
    "where: [['kidId', '==', id]], orderBy: ['day', 'asc']",
    "where: [['kidId', '==', id], ['day', '>=', day]]",
    "where: [['cents', '>=', 1]], orderBy: ['day', 'desc']",
    "where: [['kidId', '==', id], ...(kind ? [['kind', '==', kind]] : [])], orderBy: ['day', 'desc']",
  ])('requires another index for %s', (properties) => {
    expect(() => checkQuery(properties, [KID_BY_DAY_INDEX])).toThrow('Add to "indexes"');
  });

  test.each([
    'run({ collection: notes, where: buildFilters() })',
    "run({ collection: notes, where: [[field, '==', 1]] })",
    "run({ collection, orderBy: ['day', 'asc'] })",
    "run({ ...baseQuery, orderBy: ['day', 'asc'] })",
    'const where = []; where.push(filter); run({ collection: notes, where })',
    "firestore.collection('notes').where('kidId', '==', id).orderBy('day')",
    "firestore.collectionGroup('notes')",
    "query(reference, where('kidId', '==', id), orderBy('day'))",
  ])('fails as unanalyzable on %s', (code) => {
    expect(() => checkCode(code)).toThrow('fixture.ts:2: cannot analyze');
  });

  test('fails on a due field that is indexed only in collection scope', () => {
    const job = { name: 'expireNotes', collection: { name: 'notes' }, dueField: 'dueAt' };
    const indexes = [{ order: 'ASCENDING', queryScope: 'COLLECTION' }];
    const fieldOverrides = [{ collectionGroup: 'notes', fieldPath: 'dueAt', indexes }];

    expect(() => assertJobsIndexed([job], { fieldOverrides })).toThrow('COLLECTION_GROUP');
  });

  test('fails on a deleteAt field without a TTL policy', () => {
    const collections = listCollections(parseFixture());

    expect(() => assertTtlPoliciesDeclared(collections, { fieldOverrides: [] })).toThrow(
      '{"collectionGroup":"notes","fieldPath":"ttl","ttl":true,"indexes":[]}',
    );
  });
});
