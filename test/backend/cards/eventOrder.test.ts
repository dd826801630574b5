import fc from 'fast-check';
import { createDeliveryOrderArbitrary } from '../support/deliveryOrder';
import { assertProperty } from '../support/properties';
import { setUpFamily } from '../support/setup';

const amountArbitrary = fc.integer({ min: 1, max: 3000 });

/** The name of an `IssuerPurchases` method, and its argument. */
const stepArbitrary = fc.oneof(
  fc.tuple(
    fc.constant('clearPurchase'),
    fc.record({ amountCents: amountArbitrary, isFinal: fc.boolean() }),
  ),
  fc.tuple(fc.constantFrom('reversePurchase', 'refundPurchase'), amountArbitrary),
  fc.tuple(fc.constantFrom('expirePurchase', 'declinePurchase')),
);

const scenarioArbitrary = fc.array(stepArbitrary, { minLength: 2, maxLength: 5 }).chain((steps) =>
  fc.record({
    holdCents: amountArbitrary,
    steps: fc.constant(steps),
    deliveryOrder: createDeliveryOrderArbitrary(steps.length),
  }),
);

test("any order and repetition of a purchase's events gives the issuer's total", async () => {
  const loadedCents = 200_000;
  const { backend, family, parent, kid, purchases } = await setUpFamily({
    familyCents: loadedCents,
  });

  await assertProperty(
    25,
    fc.asyncProperty(scenarioArbitrary, async ({ holdCents, steps, deliveryOrder }) => {
      // Spend equals the hold, so any higher clearing needs the family's cover.
      await parent.run('returnKidFunds', { kidId: kid.id });
      await parent.run('sendToKid', { kidId: kid.id, amountCents: holdCents });
      const { purchaseId } = await family.authorizePurchase(kid, holdCents);
      const events = steps.map(([method, argument]) => purchases[method](purchaseId, argument));

      await backend.deliverIssuerEvents(...deliveryOrder.map((index) => events[index]));

      const { heldCents, clearedCents, refundedCents } = purchases.getFamilyTotals(family.id);
      const { familyCents, spendCents } = await family.getBalances(kid);
      expect(familyCents + spendCents).toBe(loadedCents - heldCents - clearedCents + refundedCents);
    }),
  );
});
