import { KID_PIN, PARENT_PIN } from '../support/inputs';
import { setUpFamily, takeLoggedErrors } from '../support/setup';

describe('the lock', () => {
  test('reaches both cards at the issuer', async () => {
    const { backend, kid } = await setUpFamily();
    const { cardId, last4 } = backend.issuer.getLatestCard(kid.id, 'physical');
    await kid.run('activateCard', { cardId, last4 });

    await kid.run('setCardLock', { kidId: kid.id, locked: true });
    await backend.drainOutbox();

    expect(Object.values(backend.issuer.state.cards)).toMatchObject([
      { state: 'locked' },
      { state: 'locked' },
    ]);
  });

  test('cannot be removed by the kid', async () => {
    const { kid } = await setUpFamily();
    await kid.run('setCardLock', { kidId: kid.id, locked: true });

    await expect(kid.run('setCardLock', { kidId: kid.id, locked: false })).rejects.toThrow(
      'Ask a parent',
    );
  });

  test('is not undone by the late retry of an earlier unlock', async () => {
    const { backend, parent, kid } = await setUpFamily();
    await parent.run('setCardLock', { kidId: kid.id, locked: true });
    await backend.drainOutbox();
    jest.spyOn(backend.issuer, 'setCardState').mockRejectedValueOnce(new Error('Timeout'));
    await parent.run('setCardLock', { kidId: kid.id, locked: false });
    await backend.drainOutbox();
    expect(takeLoggedErrors()).toHaveLength(1);

    await parent.run('setCardLock', { kidId: kid.id, locked: true });
    await backend.runJobsAt('2027-01-11T18:00:00Z');

    expect(backend.issuer.getLatestCard(kid.id).state).toBe('locked');
  });
});

describe('unlocking', () => {
  async function lockAndUnlock(parent, kid) {
    await parent.run('setCardLock', { kidId: kid.id, locked: true });
    await parent.run('setCardLock', { kidId: kid.id, locked: false });
  }

  test('restores the prior limits', async () => {
    const { family, parent, kid } = await setUpFamily({ spendCents: 5000 });
    await family.setLimits(kid, { perTxnCents: 1500 });

    await lockAndUnlock(parent, kid);

    expect(await family.authorizePurchase(kid, 2000)).toMatchObject({
      reason: 'per_purchase_limit',
    });
  });

  test('neither activates an ordered card nor revives a cancelled one', async () => {
    const { backend, family, parent, kid } = await setUpFamily();
    await parent.run('replaceCard', { cardId: backend.issuer.getLatestCard(kid.id).cardId });

    await lockAndUnlock(parent, kid);

    const cards = await family.listDocuments('cards');
    expect(cards.map(({ state }) => state).sort()).toEqual(['active', 'cancelled', 'ordered']);
  });
});

test('the wrong last four digits leave a physical card inactive', async () => {
  const { backend, family, kid } = await setUpFamily({ spendCents: 500 });
  const { cardId, last4 } = backend.issuer.getLatestCard(kid.id, 'physical');

  const activation = kid.run('activateCard', { cardId, last4: last4 === '1111' ? '2222' : '1111' });

  await expect(activation).rejects.toThrow("don't match");
  expect(await family.authorizePurchase(kid, 1, { cardType: 'physical' })).toMatchObject({
    reason: 'card_inactive',
  });
});

test.each(['virtual', 'physical'])('a lost %s card is cancelled and reissued', async (type) => {
  const { backend, parent, kid } = await setUpFamily();
  const lostCard = backend.issuer.getLatestCard(kid.id, type);

  const { cardId } = await parent.run('replaceCard', { cardId: lostCard.cardId });
  await backend.drainOutbox();

  expect(lostCard.state).toBe('cancelled');
  expect(backend.issuer.getLatestCard(kid.id, type).cardId).toBe(cardId);
});

test.each([
  ["a parent's PIN on the day before the 13th birthday", '2014-01-12', PARENT_PIN, KID_PIN],
  ["the kid's PIN from the 13th birthday", '2014-01-11', KID_PIN, PARENT_PIN],
])('revealing a card takes %s', async (_name, dob, acceptedPin, rejectedPin) => {
  const { backend, kid } = await setUpFamily({ dob });
  const { cardId, credentials } = backend.issuer.getLatestCard(kid.id);

  await expect(kid.run('revealCard', { cardId, pin: rejectedPin })).rejects.toThrow('PIN');
  expect(await kid.run('revealCard', { cardId, pin: acceptedPin })).toEqual(credentials);
});

test("a physical card's document has last4 only after activation", async () => {
  const { backend, family, kid } = await setUpFamily();
  const { cardId, last4 } = backend.issuer.getLatestCard(kid.id, 'physical');
  expect(await family.getDocument('cards', cardId)).toMatchObject({ last4: null });

  await kid.run('activateCard', { cardId, last4 });

  expect(await family.getDocument('cards', cardId)).toMatchObject({ last4 });
});
