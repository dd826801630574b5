import { ADDRESS, IDENTITY_INPUT, KID_INPUT, PARENT_EMAIL, PARENT_PIN } from '../support/inputs';
import { createTestBackend, setUpFamily } from '../support/setup';
import { TestFamily } from '../support/TestFamily';

const closeFamily = (parent) => parent.run('closeFamily', { pin: PARENT_PIN });

/** The kid earns the family's only $5 and spends it, then the family closes. */
async function setUpClosedFamily() {
  const context = await setUpFamily();
  const { backend, family, parent, kid } = context;
  const loadId = await family.loadAndSettle(500);
  await parent.run('completeChore', await family.createChore(kid, { title: "Clean Ava's room" }));
  await kid.run('saveGoal', { kidId: kid.id, name: "Ava's bike", targetCents: 300 });
  const purchaseId = await family.completePurchase(kid, 500);
  await closeFamily(parent);
  await backend.drainOutbox();
  return { ...context, loadId, purchaseId };
}

async function listDocumentsRecursively(parentReference) {
  const documents = [];
  for (const collection of await parentReference.listCollections()) {
    for (const snapshot of (await collection.get()).docs) {
      documents.push(snapshot.data(), ...(await listDocumentsRecursively(snapshot.ref)));
    }
  }
  return documents;
}

async function getLatestMailSubject(backend) {
  await backend.drainOutbox();
  return backend.mail.listMessages(PARENT_EMAIL)[0].subject;
}

describe('closing is rejected', () => {
  test.each([
    [{ familyCents: 500 }, 'Send the family balance'],
    [{ spendCents: 500 }, "Return your kids' money"],
  ])('with %j left', async (balances, message) => {
    const { parent } = await setUpFamily(balances);

    await expect(closeFamily(parent)).rejects.toThrow(message);
  });

  test('without the PIN', async () => {
    const { parent } = await setUpFamily();

    await expect(parent.run('closeFamily')).rejects.toMatchObject({ details: { field: 'pin' } });
  });

  test('while a transfer is pending', async () => {
    const { family, parent } = await setUpFamily({ familyCents: 500 });
    await family.createWithdrawal(500);

    await expect(closeFamily(parent)).rejects.toThrow('pending bank transfers');
  });

  test('while a hold is pending', async () => {
    const { family, parent, kid } = await setUpFamily({ spendCents: 500 });
    await family.authorizePurchase(kid, 500);

    await expect(closeFamily(parent)).rejects.toThrow('pending card purchases');
  });

  test('while money is owed', async () => {
    const { backend, family, parent, kid, purchases } = await setUpFamily({ spendCents: 500 });
    const { purchaseId } = await family.authorizePurchase(kid, 500);
    await backend.deliverIssuerEvents(purchases.clearPurchase(purchaseId, { amountCents: 501 }));

    await expect(closeFamily(parent)).rejects.toThrow('what is owed');
  });
});

test('an owner who never submitted an identity closes without a PIN', async () => {
  const backend = createTestBackend();
  const family = new TestFamily(backend, await backend.signInParent(PARENT_EMAIL));

  await family.parent.run('closeFamily');

  expect(await family.getFamilyDocument()).toMatchObject({ status: 'closed' });
});

test('closing keeps no e-mail address of an owner who never submitted an identity', async () => {
  const backend = createTestBackend();
  const parent = await backend.signInParent(PARENT_EMAIL);

  await parent.run('closeFamily');

  const documents = await listDocumentsRecursively(backend.runtime.firestore);
  expect(JSON.stringify(documents)).not.toContain(PARENT_EMAIL);
});

test('closing erases personal data from the whole database', async () => {
  const { backend } = await setUpClosedFamily();

  const documents = await listDocumentsRecursively(backend.runtime.firestore);

  const personalValues = [
    'Ava',
    'Jordan',
    'Rivera',
    'Everyday checking',
    ADDRESS.line1,
    KID_INPUT.dob,
    IDENTITY_INPUT.dob,
  ];
  expect(personalValues.filter((value) => JSON.stringify(documents).includes(value))).toEqual([]);
});

test('one record keeps the e-mail address, for 120 days', async () => {
  const { backend } = await setUpClosedFamily();

  const documents = await listDocumentsRecursively(backend.runtime.firestore);

  expect(
    documents.filter((document) => JSON.stringify(document).includes(PARENT_EMAIL)),
  ).toMatchObject([{ deleteAt: expect.stringContaining('2027-05-11') }]);
});

test('closing keeps the ledger', async () => {
  const { family } = await setUpClosedFamily();

  expect((await family.listLedger()).map(({ kind }) => kind)).toEqual([
    'load',
    'chore',
    'purchase',
  ]);
});

test('closing ends every device', async () => {
  const { parent, kid } = await setUpClosedFamily();

  await expect(parent.run('signOut')).rejects.toMatchObject({ code: 'unauthenticated' });
  await expect(kid.run('signOut')).rejects.toMatchObject({ code: 'unauthenticated' });
});

describe('after closing', () => {
  test('a refund is sent to the last bank account once, with an e-mail', async () => {
    const { backend, family, purchases, purchaseId } = await setUpClosedFamily();
    const refund = purchases.refundPurchase(purchaseId, 300);

    await backend.deliverIssuerEvents(refund, refund);

    expect(backend.bank.getFamilyTotals(family.id).pendingOutCents).toBe(300);
    expect(await getLatestMailSubject(backend)).toBe('A $3.00 refund is on its way to your bank');
  });

  test('a refund that the bank rejects is held and not sent again', async () => {
    const { backend, family, purchases, purchaseId } = await setUpClosedFamily();
    await backend.deliverIssuerEvents(purchases.refundPurchase(purchaseId, 300));
    await backend.drainOutbox();
    const [withdrawal] = await family.listDocuments('transfers', { direction: 'out' });

    await backend.deliverBankEvents(backend.bank.failTransfer(withdrawal.id, 'R02'));

    expect(await family.getFamilyBalance()).toBe(300);
    expect(await getLatestMailSubject(backend)).toBe('We are holding $3.00 for you');
  });

  test('a returned load is recorded as owed, with an e-mail', async () => {
    const { backend, family, loadId } = await setUpClosedFamily();

    await backend.deliverBankEvents(backend.bank.returnTransfer(loadId));

    expect(await family.getFamilyBalance()).toBe(-500);
    expect(await getLatestMailSubject(backend)).toContain('$5.00 is owed');
  });

  test('a refund past 120 days stays in the balance and does not use the expired token', async () => {
    const { backend, family, purchases, purchaseId } = await setUpClosedFamily();
    backend.clock.setCurrentInstant('2027-05-12T17:00:00Z');

    await backend.deliverIssuerEvents(purchases.refundPurchase(purchaseId, 300));

    expect(await family.getFamilyBalance()).toBe(300);
  });
});
