import { getEntrySource } from './entrySource';

test.each([
  [{ kind: 'load', kidId: null }, 'transfer'],
  [{ kind: 'to_kid', purchaseDay: '2027-01-11' }, 'purchase'],
  [{ kind: 'chore' }, 'chore'],
  [{ kind: 'allowance' }, 'payday'],
  [{ kind: 'vault_in', trigger: 'chore_split' }, 'chore'],
  [{ kind: 'vault_in', trigger: 'allowance_split' }, 'payday'],
  [{ kind: 'vault_in' }, 'goal'],
])('the source of %j is a %s', (fields, refType) => {
  expect(getEntrySource({ kidId: 'ava', sourceId: 'source', ...fields })).toEqual({
    refType,
    refId: 'source',
  });
});

test('an entry without a sourceId has no source', () => {
  expect(getEntrySource({ kind: 'to_kid', kidId: 'ava' })).toBeNull();
});
