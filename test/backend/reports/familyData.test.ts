import { readFileSync } from 'node:fs';
import { setUpFamily } from '../support/setup';
import { TestFamily } from '../support/TestFamily';

async function exportText(parent) {
  return (await parent.run('exportFamilyData')).text;
}

test('the export has every collection that a member can read, except the derived rollups', async () => {
  const { parent } = await setUpFamily();
  const ruleMatches = readFileSync('firestore.rules', 'utf8').matchAll(/match \/(\w+)\//g);
  const expectedNames = [...ruleMatches]
    .map(([, name]) => name)
    .filter((name) => !['databases', 'families', 'rollups'].includes(name));

  const familyData = JSON.parse(await exportText(parent));

  expect(Object.keys(familyData).sort()).toEqual(['exportedAt', 'family', ...expectedNames].sort());
});

test('the export has the whole ledger', async () => {
  const { family, parent, kid } = await setUpFamily({ spendCents: 3000 });
  await family.completePurchase(kid, 500);

  const { ledger } = JSON.parse(await exportText(parent));

  expect(new Set(ledger)).toEqual(new Set(await family.listLedger()));
});

test('the export has no hash, token, code or provider reference', async () => {
  const { parent } = await setUpFamily({ spendCents: 3000 });

  expect(await exportText(parent)).not.toMatch(
    /"\w*(hash|token|secret|pairingCode|providerRef|issuer\w*Ref)\w*":/i,
  );
});

test("the export has none of another family's data", async () => {
  const { backend, parent } = await setUpFamily();
  const otherFamily = await TestFamily.create(backend, { email: 'sam@example.com' });

  expect(await exportText(parent)).not.toContain(otherFamily.id);
});

test('the eleventh export in an hour is rejected', async () => {
  const { parent } = await setUpFamily();
  for (let exportCount = 0; exportCount < 10; exportCount++) await exportText(parent);

  await expect(exportText(parent)).rejects.toMatchObject({ code: 'resource-exhausted' });
});
