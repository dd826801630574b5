import { setUpFamily, takeLoggedErrors } from '../support/setup';

/** Leaves one commit's tasks in the outbox, among them a push to the kid and one to the parent. */
async function setUpDecline() {
  const { backend, family, parent, kid } = await setUpFamily();
  await backend.drainOutbox();
  backend.pushMessages.length = 0;
  await family.authorizePurchase(kid, 800);
  const listRecipientIds = () => backend.pushMessages.map(({ recipientId }) => recipientId);
  return { backend, parent, kid, listRecipientIds };
}

test("a commit's tasks share one outbox entry", async () => {
  const { backend } = await setUpDecline();

  expect(await backend.listOutboxEntries()).toHaveLength(1);
});

test("a task's failure does not stop the rest of its group", async () => {
  const { backend, parent, listRecipientIds } = await setUpDecline();
  jest.spyOn(backend.push, 'send').mockRejectedValueOnce(new Error('Timeout'));

  await backend.drainOutbox();

  expect(takeLoggedErrors()).toHaveLength(1);
  expect(listRecipientIds()).toEqual([parent.id]);
});

test('only the failed task of a group is retried', async () => {
  const { backend, parent, kid, listRecipientIds } = await setUpDecline();
  jest.spyOn(backend.push, 'send').mockRejectedValueOnce(new Error('Timeout'));
  await backend.drainOutbox();
  takeLoggedErrors();

  backend.clock.advanceMinutes(2);
  await backend.drainOutbox();

  expect(listRecipientIds()).toEqual([parent.id, kid.id]);
  expect(await backend.listOutboxEntries()).toEqual([]);
});

test('the tasks of a group whose first attempt crashed all run', async () => {
  const { backend, parent, kid, listRecipientIds } = await setUpDecline();
  const [{ id }] = await backend.listOutboxEntries();
  await backend.runtime.firestore.doc(`outbox/${id}`).update({ attemptCount: 1 });

  await backend.drainOutbox();

  expect(listRecipientIds().sort()).toEqual([parent.id, kid.id].sort());
  expect(await backend.listOutboxEntries()).toEqual([]);
});
