import { setUpFamily } from '../support/setup';

function requestMoney(kid, amountCents, fields = {}) {
  return kid.run('requestMoney', { kidId: kid.id, amountCents, ...fields });
}

test('concurrent approvals send the money once', async () => {
  const { family, parent, kid } = await setUpFamily({ familyCents: 2000 });
  const { requestId } = await requestMoney(kid, 500);

  await Promise.allSettled([1, 2].map(() => parent.run('approveRequest', { requestId })));

  expect(await family.getBalances(kid)).toMatchObject({ familyCents: 1500, spendCents: 500 });
});

test('an approval above the family balance reports the shortfall', async () => {
  const { parent, kid } = await setUpFamily({ familyCents: 500 });
  const { requestId } = await requestMoney(kid, 800);

  await expect(parent.run('approveRequest', { requestId })).rejects.toMatchObject({
    details: { shortfallCents: 300 },
  });
});

test("a denial sends the parent's reply to the kid", async () => {
  const { family, parent, kid } = await setUpFamily();
  const { requestId } = await requestMoney(kid, 800);

  await parent.run('denyRequest', { requestId, reply: 'Payday is Friday' });

  expect(await family.listNotifications(kid, { refType: 'request' })).toMatchObject([
    { body: 'Payday is Friday' },
  ]);
});

test.each([
  ['cancellation', ({ kid }, requestId) => kid.run('cancelRequest', { requestId }), 'canceled'],
  ['denial', ({ parent }, requestId) => parent.run('denyRequest', { requestId }), 'said no'],
  [
    "the kid's removal",
    ({ parent, kid }) => parent.run('removeKid', { kidId: kid.id }),
    'canceled',
  ],
  ['eight days', ({ backend }) => backend.clock.advanceMinutes(8 * 24 * 60), 'expired'],
])('a request cannot be approved after %s', async (_description, closeRequest, expectedMessage) => {
  const context = await setUpFamily({ familyCents: 2000 });
  const { requestId } = await requestMoney(context.kid, 500);

  await closeRequest(context, requestId);

  await expect(context.parent.run('approveRequest', { requestId })).rejects.toThrow(
    expectedMessage,
  );
});

test('a duplicate of an open request is rejected', async () => {
  const { kid } = await setUpFamily();
  await requestMoney(kid, 500);

  await expect(requestMoney(kid, 500)).rejects.toThrow('already asked');
});

test('a fourth open request is rejected', async () => {
  const { kid } = await setUpFamily();
  for (const amountCents of [100, 200, 300]) await requestMoney(kid, amountCents);

  await expect(requestMoney(kid, 400)).rejects.toThrow('3 things at a time');
});

test('a decline cannot be fixed after a request has replaced it', async () => {
  const { family, parent, kid } = await setUpFamily({ familyCents: 2000 });
  const { purchaseId } = await family.authorizePurchase(kid, 500);

  await requestMoney(kid, 500, { purchaseId });

  await expect(parent.run('fixDecline', { purchaseId })).rejects.toThrow('already taken care of');
});
