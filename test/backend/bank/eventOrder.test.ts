import fc from 'fast-check';
import { createDeliveryOrderArbitrary } from '../support/deliveryOrder';
import { assertProperty } from '../support/properties';
import { setUpFamily } from '../support/setup';

const scenarioArbitrary = fc
  .constantFrom(
    ['settleTransfer', 'settleTransfer'],
    ['failTransfer', 'failTransfer'],
    ['settleTransfer', 'returnTransfer'],
    ['settleTransfer', 'settleTransfer', 'returnTransfer', 'returnTransfer'],
  )
  .chain((outcomes) =>
    fc.record({
      outcomes: fc.constant(outcomes),
      deliveryOrder: createDeliveryOrderArbitrary(outcomes.length),
      command: fc.constantFrom('createLoad', 'createWithdrawal'),
      amountCents: fc.integer({ min: 500, max: 5000 }),
    }),
  );

test("any order and repetition of a transfer's events gives the bank's total", async () => {
  const { backend, family } = await setUpFamily({ familyCents: 200_000 });

  await assertProperty(
    30,
    fc.asyncProperty(
      scenarioArbitrary,
      async ({ outcomes, deliveryOrder, command, amountCents }) => {
        const transferId = await family[command](amountCents);
        const events = outcomes.map((outcome) => backend.bank[outcome](transferId));

        await backend.deliverBankEvents(...deliveryOrder.map((index) => events[index]));

        const { settledInCents, settledOutCents } = backend.bank.getFamilyTotals(family.id);
        expect(await family.getFamilyBalance()).toBe(settledInCents - settledOutCents);
      },
    ),
  );
});
