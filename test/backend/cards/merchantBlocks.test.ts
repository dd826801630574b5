import { setUpFamily } from '../support/setup';

async function setUpBlockedMerchant() {
  const context = await setUpFamily({ spendCents: 1000 });
  await context.kid.run('blockMerchant', { kidId: context.kid.id, merchant: 'SPOTIFY P1A2B3' });
  return context;
}

test("a block declines a variant of the merchant's descriptor", async () => {
  const { family, kid } = await setUpBlockedMerchant();

  const { reason } = await family.authorizePurchase(kid, 599, { merchant: 'Spotify USA' });

  expect(reason).toBe('blocked_merchant');
});

test('setLimits keeps a merchant block', async () => {
  const { family, kid } = await setUpBlockedMerchant();

  await family.setLimits(kid, { dailyCents: 5000 });

  expect(await family.authorizePurchase(kid, 599, { merchant: 'Spotify' })).toMatchObject({
    reason: 'blocked_merchant',
  });
});

test('a parent can unblock a merchant by any variant of its descriptor', async () => {
  const { family, parent, kid } = await setUpBlockedMerchant();

  await parent.run('unblockMerchant', { kidId: kid.id, merchant: 'Spotify.com' });

  expect(await family.authorizePurchase(kid, 599, { merchant: 'Spotify' })).toMatchObject({
    approved: true,
  });
});
