import { setUpFamily, takeLoggedErrors } from '../support/setup';

test('a load is pending for three business days and credits nothing', async () => {
  const { family } = await setUpFamily({ now: '2027-01-14T17:00:00Z' });

  const transferId = await family.createLoad(5000);

  expect(await family.getDocument('transfers', transferId)).toMatchObject({
    status: 'pending',
    expectedAt: '2027-01-20',
  });
  expect(await family.getFamilyBalance()).toBe(0);
});

test.each([499, 200_001])('a load of %i cents is out of range', async (amountCents) => {
  const { family } = await setUpFamily();

  await expect(family.createLoad(amountCents)).rejects.toMatchObject({ code: 'invalid-argument' });
});

test('a settlement reported under two event ids credits once', async () => {
  const { backend, family } = await setUpFamily();
  const transferId = await family.loadAndSettle(5000);

  await backend.deliverBankEvents(backend.bank.settleTransfer(transferId));

  expect(await family.getFamilyBalance()).toBe(5000);
});

describe('a failed load', () => {
  async function setUpFailedLoad(returnCode) {
    const context = await setUpFamily();
    const { backend, family } = context;
    const transferId = await family.createLoad(5000);
    await backend.deliverBankEvents(backend.bank.failTransfer(transferId, returnCode));
    return { ...context, transferId };
  }

  test('alerts the parent with the reason', async () => {
    const { family, parent, transferId } = await setUpFailedLoad('R01');

    expect(await family.listNotifications(parent, { refId: transferId })).toMatchObject([
      { body: expect.stringContaining('not enough money') },
    ]);
  });

  test('is retried once, however many taps the alert gets', async () => {
    const { family, parent, transferId } = await setUpFailedLoad('R01');

    await Promise.allSettled([
      parent.run('retryLoad', { transferId }),
      parent.run('retryLoad', { transferId }),
    ]);

    expect(await family.listDocuments('transfers', { status: 'pending' })).toHaveLength(1);
  });

  test('can be retried after its account is removed and linked again', async () => {
    const { family, parent, transferId } = await setUpFailedLoad('R02');
    await parent.run('removeBankAccount', { bankAccountId: family.bankAccountId });
    await family.linkBankAccount();

    await parent.run('retryLoad', { transferId });

    expect(await family.listDocuments('transfers', { status: 'pending' })).toHaveLength(1);
  });

  test('blocks the account after R02', async () => {
    const { family } = await setUpFailedLoad('R02');

    await expect(family.createLoad(5000)).rejects.toThrow('Link Everyday checking again');
  });

  test('stops blocking the account once it is linked again', async () => {
    const { family } = await setUpFailedLoad('R02');

    await family.linkBankAccount();
    await family.loadAndSettle(700);

    expect(await family.getFamilyBalance()).toBe(700);
  });
});

describe('a load returned after it was sent to a kid', () => {
  async function setUpOverdraft() {
    const context = await setUpFamily({ spendCents: 3000, familyCents: 2000 });
    const [{ id }] = await context.family.listDocuments('transfers');
    await context.backend.deliverBankEvents(context.backend.bank.returnTransfer(id));
    return context;
  }

  test("overdraws the family and leaves the kid's money", async () => {
    const { family, kid } = await setUpOverdraft();

    expect(await family.getBalances(kid)).toMatchObject({ familyCents: -3000, spendCents: 3000 });
    expect(await family.getFamilyDocument()).toMatchObject({ overdraftCause: 'returned_load' });
  });

  test('blocks payouts and withdrawals', async () => {
    const { family, parent, kid } = await setUpOverdraft();

    await expect(parent.run('sendToKid', { kidId: kid.id, amountCents: 1 })).rejects.toThrow(
      '$30.01 short',
    );
    await expect(family.createWithdrawal(1)).rejects.toThrow('$30.01 short');
  });

  test('is covered by the next load', async () => {
    const { family } = await setUpOverdraft();

    await family.loadAndSettle(3000);

    expect(await family.getFamilyDocument()).toMatchObject({
      familyBalanceCents: 0,
      overdraftCause: null,
    });
  });
});

describe('cancelLoad', () => {
  test('cancels at the bank a load whose submission timed out', async () => {
    const { backend, family, parent } = await setUpFamily();
    jest.spyOn(backend.bank, 'createTransfer').mockRejectedValueOnce(new Error('Timeout'));
    const transferId = await family.createLoad(5000);
    expect(takeLoggedErrors()).toHaveLength(1);

    await parent.run('cancelLoad', { transferId });
    await backend.runJobsAt('2027-01-11T18:00:00Z');

    expect(await family.getDocument('transfers', transferId)).toMatchObject({
      status: 'cancelled',
    });
    expect(backend.bank.state.transfers[transferId].status).toBe('cancelled');
  });

  test('is too late once the bank has settled, even before its event arrives', async () => {
    const { backend, family, parent } = await setUpFamily();
    const transferId = await family.createLoad(5000);
    const settlement = backend.bank.settleTransfer(transferId);

    await expect(parent.run('cancelLoad', { transferId })).rejects.toThrow('too late');
    await backend.deliverBankEvents(settlement);

    expect(await family.getFamilyBalance()).toBe(5000);
  });
});

test('a load becomes the usual amount', async () => {
  const { family } = await setUpFamily({ familyCents: 7500 });

  await family.createLoad(2000);

  expect((await family.getFamilyDocument()).usualLoadCents).toBe(2000);
});

test('a one-off load leaves the usual amount unchanged', async () => {
  const { family, parent } = await setUpFamily({ familyCents: 7500 });
  const { bankAccountId } = family;

  await parent.run('createLoad', { bankAccountId, amountCents: 500, isOneOff: true });

  expect((await family.getFamilyDocument()).usualLoadCents).toBe(7500);
});
