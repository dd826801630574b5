export function sumBy(items, getValue) {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Compares two unordered lists of primitives, and returns a violation for each unmatched one. */
export function listDifferences(actualItems, expectedItems) {
  const missingItems = [...expectedItems];
  const violations = [];
  for (const item of actualItems) {
    const index = missingItems.indexOf(item);
    if (index === -1) violations.push(`unexpected: ${item}`);
    else missingItems.splice(index, 1);
  }
  return [...violations, ...missingItems.map((item) => `missing: ${item}`)];
}

/** Compares a stored collection with the model's records, by the fields in `fieldNames`. */
export async function compareCollection({ family }, collectionName, expectedRecords, fieldNames) {
  const formatRecord = (record) => JSON.stringify(record, fieldNames);
  const documents = await family.listDocuments(collectionName);
  return listDifferences(documents.map(formatRecord), expectedRecords.map(formatRecord));
}

/** Runs every area's invariants. Each gets `(world, ledger)` and returns its violations. */
export async function assertInvariants(world) {
  const ledger = await world.family.listLedger();
  const reports = [];
  for (const { invariants = {} } of world.model.areas) {
    for (const [name, listViolations] of Object.entries(invariants)) {
      const violations = await listViolations(world, ledger);
      if (violations.length > 0)
        reports.push(`Violated "${name}": ${JSON.stringify(violations.slice(0, 4), null, 2)}`);
    }
  }
  if (reports.length > 0) throw new Error(reports.join('\n'));
}
