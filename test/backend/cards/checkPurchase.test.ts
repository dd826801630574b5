import fc from 'fast-check';
import { getCategoryForMcc } from '../../../domain/cards/merchantCodes';
import { assertProperty } from '../support/properties';
import { setUpFamily } from '../support/setup';

// Multiples of $5, so that amounts often equal a limit or the balance exactly.
const amountArbitrary = fc.nat(6).map((multiple) => multiple * 500);
const limitArbitrary = fc.option(amountArbitrary, { freq: 2 });

const scenarioArbitrary = fc.record({
  limits: fc.record({
    perTxnCents: limitArbitrary,
    dailyCents: limitArbitrary,
    weeklyCents: limitArbitrary,
    blockedCategories: fc.subarray(['online', 'gaming', 'fast_food'], { maxLength: 1 }),
    atmAllowed: fc.boolean(),
  }),
  locked: fc.nat(7).map((value) => value === 3),
  elapsedHours: fc.nat(24),
  amountCents: amountArbitrary,
  mcc: fc.constantFrom('5812', '5942', '5816', '7995', '6011', '5814', '5411', '0000'),
  channel: fc.constantFrom('in_person', 'online', 'atm', 'in_person'),
  merchant: fc.constantFrom('Corner Deli', 'Kiosk', 'Steam', 'PAYPAL *STEAM 4029357733'),
  merchantCommand: fc.constantFrom('blockMerchant', 'unblockMerchant'),
  passCeilingCents: fc.option(
    amountArbitrary.map((cents) => cents + 500),
    { freq: 2 },
  ),
});

/** Does nothing when the purchase needs no pass, or when no pass can cover it. */
async function grantPassIfOffered({ parent, kid }, input) {
  const { nextSteps = [] } = await kid.run('checkPurchase', input);
  if (!nextSteps.some(({ type }) => type === 'request_pass')) return;
  await parent.run('approveRequest', await kid.run('requestPass', input));
}

test('checkPurchase and the real decision never disagree', async () => {
  const { backend, family, parent, kid } = await setUpFamily({ familyCents: 100_000 });
  const kidId = kid.id;
  const outcomes = new Set();

  await assertProperty(
    80,
    fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const { amountCents, mcc, channel, merchant, passCeilingCents } = scenario;
      const input = { kidId, amountCents, category: getCategoryForMcc(mcc), channel, merchant };
      backend.clock.advanceMinutes(scenario.elapsedHours * 60);
      await parent.run('sendToKid', { kidId, amountCents: 1000 });
      await parent.run('setCardLock', { kidId, locked: scenario.locked });
      await parent.run(scenario.merchantCommand, { kidId, merchant: 'Steam' });
      await family.setLimits(kid, scenario.limits);
      if (passCeilingCents) {
        await grantPassIfOffered({ parent, kid }, { ...input, amountCents: passCeilingCents });
      }

      const check = await kid.run('checkPurchase', input);
      const decision = await family.authorizePurchase(kid, amountCents, { mcc, channel, merchant });

      expect([check.approved, check.reason]).toEqual([decision.approved, decision.reason]);
      outcomes.add(check.pass ? 'approved_by_pass' : check.reason);
    }),
  );
  expect([...outcomes]).toEqual(expect.arrayContaining(['approved_by_pass', 'blocked_merchant']));
});

test('checkPurchase writes nothing', async () => {
  const { family, kid } = await setUpFamily();
  const { version } = await family.getFamilyDocument();

  await kid.run('checkPurchase', { kidId: kid.id, amountCents: 100, category: 'food' });

  expect(await family.getFamilyDocument()).toMatchObject({ version });
});
