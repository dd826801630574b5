import { Query } from 'firebase-admin/firestore';
import { limitsCollection } from '../../../domain/cards/limits';
import { activeKidsQuery, kidsCollection } from '../../../domain/family/kid';
import { commitFamilyChange, readFamily } from '../../../functions/src/core/commit';
import { setUpFamily } from '../support/setup';

afterEach(() => jest.restoreAllMocks());

test('a prefetched query is not fetched again', async () => {
  const { backend, family, kid } = await setUpFamily();
  const reader = await readFamily(backend.runtime, family.id, [activeKidsQuery]);
  const querySpy = jest.spyOn(Query.prototype, 'get');

  expect(await reader.query(activeKidsQuery)).toMatchObject([{ id: kid.id }]);
  expect(querySpy).not.toHaveBeenCalled();
});

test("a prefetched query that predates the family's last commit is discarded", async () => {
  const { backend, family, parent, kid } = await setUpFamily({ familyCents: 500 });
  const staleSnapshot = await family.reference.collection('kids').get();
  await parent.run('sendToKid', { kidId: kid.id, amountCents: 500 });
  jest.spyOn(Query.prototype, 'get').mockResolvedValueOnce(staleSnapshot);

  const reader = await readFamily(backend.runtime, family.id, [activeKidsQuery]);

  expect(await reader.query(activeKidsQuery)).toMatchObject([{ spendCents: 500 }]);
});

test('documents prefetched inside a commit are read in one request', async () => {
  const { backend, family, kid } = await setUpFamily();
  const options = { familyId: family.id, refId: 'test' };

  const requestCount = await commitFamilyChange(backend.runtime, options, async (transaction) => {
    const getAllSpy = jest.spyOn(backend.runtime.firestore, 'getAll');
    await transaction.prefetch([
      [kidsCollection, kid.id],
      [limitsCollection, kid.id],
    ]);
    await transaction.require(kidsCollection, kid.id);
    await transaction.require(limitsCollection, kid.id);
    return getAllSpy.mock.calls.length;
  });

  expect(requestCount).toBe(1);
});

test('a collection that was read whole answers its filtered queries', async () => {
  const { backend, family, kid } = await setUpFamily();
  const reader = await readFamily(backend.runtime, family.id, [{ collection: kidsCollection }]);
  const querySpy = jest.spyOn(Query.prototype, 'get');

  expect(await reader.query(activeKidsQuery)).toMatchObject([{ id: kid.id }]);
  expect(querySpy).not.toHaveBeenCalled();
});
