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
});

test('checkPurchase and the real decision never disagree', async () => {
  const { backend, family, parent, kid } = await setUpFamily({ familyCents: 100_000 });
  const kidId = kid.id;

  await assertProperty(
    60,
    fc.asyncProperty(
      scenarioArbitrary,
      async ({ limits, locked, elapsedHours, amountCents, mcc, channel }) => {
        backend.clock.advanceMinutes(elapsedHours * 60);
        await parent.run('sendToKid', { kidId, amountCents: 500 });
        await parent.run('setCardLock', { kidId, locked });
        await family.setLimits(kid, limits);

        const category = getCategoryForMcc(mcc);
        const check = await kid.run('checkPurchase', { kidId, amountCents, category, channel });
        const decision = await family.authorizePurchase(kid, amountCents, { mcc, channel });

        expect([check.approved, check.reason]).toEqual([decision.approved, decision.reason]);
      },
    ),
  );
});

test('checkPurchase writes nothing', async () => {
  const { family, kid } = await setUpFamily();
  const { version } = await family.getFamilyDocument();

  await kid.run('checkPurchase', { kidId: kid.id, amountCents: 100, category: 'food' });

  expect(await family.getFamilyDocument()).toMatchObject({ version });
});
