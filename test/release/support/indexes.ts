const INDEX_ORDERS = { asc: 'ASCENDING', desc: 'DESCENDING' };
const EQUALITY_OPERATORS = ['==', 'in'];

function listFilteredFields(filters) {
  return [...new Set(filters.map(([field]) => field))].sort();
}

/** Firestore sorts by the `orderBy` field, then by the other range fields in alphabetical order. */
function planQuery({ where, orderBy: [orderField, direction = 'asc'] }) {
  const rangeFilters = where.filter(([, operator]) => !EQUALITY_OPERATORS.includes(operator));
  const sortFields = [...new Set([orderField, ...listFilteredFields(rangeFilters)])].filter(
    Boolean,
  );
  return {
    equalityFields: listFilteredFields(where).filter((field) => !sortFields.includes(field)),
    sortFields,
    order: INDEX_ORDERS[direction],
  };
}

function needsCompositeIndex({ equalityFields, sortFields }) {
  return sortFields.length > 0 && equalityFields.length + sortFields.length > 1;
}

function servesPlan({ queryScope, fields }, { equalityFields, sortFields, order }) {
  const leadingFields = fields.slice(0, equalityFields.length);
  const trailingFields = fields.slice(equalityFields.length);
  return (
    queryScope === 'COLLECTION' &&
    trailingFields.length === sortFields.length &&
    leadingFields.every(({ fieldPath }) => equalityFields.includes(fieldPath)) &&
    trailingFields.every(
      (field, index) => field.fieldPath === sortFields[index] && field.order === order,
    )
  );
}

/** Throws, with the JSON to add to `section`, unless `missingEntries` is empty. */
function assertNoneMissing(section, missingEntries) {
  if (missingEntries.length === 0) return;
  const sources = new Set(missingEntries.map(({ source }) => source));
  const lines = new Set(missingEntries.map(({ entry }) => JSON.stringify(entry)));
  throw new Error(
    `Add to "${section}" in firestore.indexes.json, for ${[...sources].join(', ')}:\n${[...lines].join(',\n')}`,
  );
}

export function assertQueriesIndexed(queries, { indexes }) {
  const missingEntries = queries.flatMap((query) => {
    const plan = planQuery(query);
    const collectionGroup = query.collectionName;
    const isServed = indexes.some(
      (index) => index.collectionGroup === collectionGroup && servesPlan(index, plan),
    );
    if (isServed || !needsCompositeIndex(plan)) return [];

    const fields = [
      ...plan.equalityFields.map((fieldPath) => ({ fieldPath, order: 'ASCENDING' })),
      ...plan.sortFields.map((fieldPath) => ({ fieldPath, order: plan.order })),
    ];
    return { source: query.location, entry: { collectionGroup, queryScope: 'COLLECTION', fields } };
  });
  assertNoneMissing('indexes', missingEntries);
}

function satisfiesOverride(override, expected) {
  return (
    override.collectionGroup === expected.collectionGroup &&
    override.fieldPath === expected.fieldPath &&
    (override.ttl || !expected.ttl) &&
    expected.indexes.every(({ order, queryScope }) =>
      override.indexes.some((index) => index.order === order && index.queryScope === queryScope),
    )
  );
}

function assertOverridesDeclared(expectedEntries, { fieldOverrides }) {
  const missingEntries = expectedEntries.filter(
    ({ entry }) => !fieldOverrides.some((override) => satisfiesOverride(override, entry)),
  );
  assertNoneMissing('fieldOverrides', missingEntries);
}

/** `dispatchJob` queries `dueField` across families, and `rescheduleJob` within one. */
export function assertJobsIndexed(jobs, indexConfig) {
  const indexes = [
    { order: 'ASCENDING', queryScope: 'COLLECTION' },
    { order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' },
  ];
  const expectedEntries = jobs.map(({ name, collection, dueField }) => ({
    source: `job ${name}`,
    entry: { collectionGroup: collection.name, fieldPath: dueField, indexes },
  }));
  assertOverridesDeclared(expectedEntries, indexConfig);
}

export function assertGroupQueriesIndexed(groupQueries, indexConfig) {
  const indexes = [{ order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' }];
  const expectedEntries = groupQueries.map(({ collectionName, fieldPath, location }) => ({
    source: location,
    entry: { collectionGroup: collectionName, fieldPath, indexes },
  }));
  assertOverridesDeclared(expectedEntries, indexConfig);
}

export function assertTtlPoliciesDeclared(collections, indexConfig) {
  const expectedEntries = collections
    .filter(({ hasDeleteAt }) => hasDeleteAt)
    .map(({ name }) => ({
      source: `${name}.deleteAt`,
      entry: { collectionGroup: name, fieldPath: 'ttl', ttl: true, indexes: [] },
    }));
  assertOverridesDeclared(expectedEntries, indexConfig);
}
