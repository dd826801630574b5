import { ENTRY_ROUTES } from '../ledger/entry';
import { buildActivityQuery } from './queries';

test('each entry kind belongs to exactly one filter', () => {
  const filteredKinds = ['card', 'chores', 'allowance', 'vault', 'transfers'].flatMap((filter) => {
    const [[, , kinds]] = buildActivityQuery({ kidId: null, filter }, 1).where;
    return kinds;
  });

  expect(filteredKinds.sort()).toEqual(Object.keys(ENTRY_ROUTES).sort());
});
