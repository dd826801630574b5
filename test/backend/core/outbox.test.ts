import { processOutboxEntry } from '../../../functions/src/core/outbox';
import { setUpFamily, takeLoggedErrors } from '../support/setup';

test('the sweep finishes a task whose first attempt failed', async () => {
  const { backend, family, parent } = await setUpFamily();
  jest.spyOn(backend.bank, 'createTransfer').mockRejectedValueOnce(new Error('Timeout'));
  const { transferId } = await parent.run('createLoad', {
    bankAccountId: family.bankAccountId,
    amountCents: 5000,
  });
  expect(takeLoggedErrors()).toHaveLength(1);

  backend.clock.advanceMinutes(2);
  await backend.drainOutbox();

  expect(backend.bank.state.transfers[transferId]).toMatchObject({ amountCents: 5000 });
  expect(await backend.listOutboxEntries()).toEqual([]);
});

test('an entry that is triggered twice at once runs once', async () => {
  const { backend, parent, kid } = await setUpFamily({ familyCents: 500 });
  await backend.drainOutbox();
  await parent.run('sendToKid', { kidId: kid.id, amountCents: 500 });
  const [{ id }] = await backend.listOutboxEntries();

  await Promise.all([
    processOutboxEntry(backend.runtime, id),
    processOutboxEntry(backend.runtime, id),
  ]);

  expect(backend.pushMessages.filter(({ recipientId }) => recipientId === kid.id)).toHaveLength(1);
});

test('a command that needs a missing provider is rejected before any write', async () => {
  const { backend, family, parent } = await setUpFamily();
  const { version } = await family.getFamilyDocument();
  delete backend.runtime.providers.bankLink;

  const load = parent.run('createLoad', { bankAccountId: family.bankAccountId, amountCents: 5000 });

  await expect(load).rejects.toMatchObject({ code: 'unavailable' });
  expect(await family.getFamilyDocument()).toMatchObject({ version });
});

test("a failed task's log omits the request that the provider's error carries", async () => {
  const { backend, family, parent } = await setUpFamily();
  const error = Object.assign(new Error('Timeout'), { request: { accessToken: 'secret-token' } });
  jest.spyOn(backend.bank, 'createTransfer').mockRejectedValueOnce(error);

  await parent.run('createLoad', { bankAccountId: family.bankAccountId, amountCents: 5000 });

  const log = JSON.stringify(takeLoggedErrors());
  expect(log).toContain('Timeout');
  expect(log).not.toContain('secret-token');
});
