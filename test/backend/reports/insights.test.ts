import fc from 'fast-check';
import { countDaysBetween } from '../../../domain/calendar/days';
import { getDayInTimeZone } from '../../../domain/calendar/timeZones';
import { buildInsightRollupsQuery } from '../../../domain/insights/periods';
import { buildInsightReport } from '../../../domain/insights/report';
import { readFamily } from '../../../functions/src/core/commit';
import { getNow } from '../../../functions/src/core/runtime';
import { IDENTITY_INPUT } from '../support/inputs';
import { assertProperty } from '../support/properties';
import { setUpFamily } from '../support/setup';

const RUN_COUNT = 5;
const TIMEOUT_MS = 180_000;
const MINUTES_PER_DAY = 24 * 60;

function getToday({ runtime }) {
  return getDayInTimeZone(getNow(runtime), IDENTITY_INPUT.timeZone);
}

/** Delivers `createEvents(purchaseId)` for the oldest open hold, if there is one. */
async function closeOldestHold({ backend, openPurchaseIds }, createEvents) {
  const purchaseId = openPurchaseIds.shift();
  if (purchaseId) await backend.deliverIssuerEvents(...createEvents(purchaseId));
}

const OPERATIONS = {
  async authorizePurchase({ family, kid, openPurchaseIds }, { amountCents, mcc }) {
    openPurchaseIds.push((await family.authorizePurchase(kid, amountCents, { mcc })).purchaseId);
  },
  declinePurchase: ({ family, kid }, { amountCents }) =>
    family.authorizePurchase(kid, amountCents, { mcc: '7995' }),
  clearPurchase: (context, { amountCents }) =>
    closeOldestHold(context, (id) => [context.purchases.clearPurchase(id, { amountCents })]),
  reversePurchase: (context) =>
    closeOldestHold(context, (id) => [context.purchases.reversePurchase(id)]),
  refundPurchase: (context, { amountCents }) =>
    closeOldestHold(context, (id) => [
      context.purchases.clearPurchase(id),
      context.purchases.refundPurchase(id, amountCents),
    ]),
  sendMoney: ({ parent, kid }, { amountCents }) =>
    parent.run('sendToKid', { kidId: kid.id, amountCents }),
  moveIntoVault: ({ kid }, { amountCents }) =>
    kid.run('moveVault', { kidId: kid.id, direction: 'in', amountCents }),
  moveOutOfVault: ({ kid }, { amountCents }) =>
    kid.run('moveVault', { kidId: kid.id, direction: 'out', amountCents }),
  async completeChore({ backend, family, parent, kid }, { amountCents }) {
    const { choreId } = await family.createChore(kid, {
      rewardCents: amountCents,
      dueDate: getToday(backend),
    });
    await parent.run('completeChore', { choreId });
  },
  runJobs: ({ backend }) => backend.runJobs(),
};

const stepsArbitrary = fc.array(
  fc.record({
    // Repeated to balance the three operations that close a hold.
    operationName: fc.constantFrom(
      'authorizePurchase',
      'authorizePurchase',
      ...Object.keys(OPERATIONS),
    ),
    elapsedDayCount: fc.nat(10),
    amountCents: fc.integer({ min: 25, max: 1000 }),
    mcc: fc.constantFrom('5812', '5942', '5816', '1234'),
  }),
  { minLength: 25, maxLength: 35 },
);

async function createHistory(steps) {
  const context = {
    ...(await setUpFamily({ familyCents: 100_000, spendCents: 100_000 })),
    openPurchaseIds: [],
  };
  await context.family.setAllowance(context.kid, { vaultPercent: 30 });
  await OPERATIONS.moveIntoVault(context, { amountCents: 50_000 });
  for (const step of steps) {
    context.backend.clock.advanceMinutes(step.elapsedDayCount * MINUTES_PER_DAY);
    await OPERATIONS[step.operationName](context, step);
  }
  return context;
}

/** The reference: plain sums over ledger entries, sharing no code with the rollups. */
function recountLedger(ledger, today, dayCount) {
  const entries = ledger.filter(
    (entry) => countDaysBetween(entry.purchaseDay ?? entry.day, today) < dayCount,
  );
  const selectEntries = (fields) =>
    entries.filter((entry) =>
      Object.entries(fields).every(([name, value]) => entry[name] === value),
    );
  const sumEntries = (fields) =>
    selectEntries(fields).reduce((total, entry) => total + Math.abs(entry.amountCents), 0);
  const sumSpending = (fields) =>
    sumEntries({ ...fields, to: 'merchant' }) - sumEntries({ ...fields, from: 'merchant' });
  const categories = [...new Set(entries.map((entry) => entry.category))]
    .map((category) => ({ category, spentCents: sumSpending({ category }) }))
    .filter(({ spentCents }) => spentCents !== 0);

  return {
    categories: new Set(categories),
    spentCents: sumSpending({}),
    savedCents: sumEntries({ to: 'vault' }) - sumEntries({ from: 'vault' }),
    allowanceCents: sumEntries({ kind: 'allowance' }),
    choreRewardCents: sumEntries({ kind: 'chore' }),
    incomeCents: sumEntries({ from: 'family' }),
    purchaseCount: selectEntries({ kind: 'purchase' }).length,
    declineCount: selectEntries({ kind: 'decline' }).length,
    approvedChoreCount: selectEntries({ kind: 'chore' }).length,
    finishedChoreCount: selectEntries({ kind: 'chore' }).length,
  };
}

test(
  'the insight figures equal a recount of the ledger',
  async () => {
    await assertProperty(
      RUN_COUNT,
      fc.asyncProperty(fc.noBias(stepsArbitrary), async (steps) => {
        const { backend, family, kid } = await createHistory(steps);
        const today = getToday(backend);
        const kidDocument = await family.getDocument('kids', kid.id);
        const ledger = await family.listLedger({ kidId: kid.id });
        const reader = await readFamily(backend.runtime, family.id);
        const rollups = await reader.query(buildInsightRollupsQuery(kid.id, today));

        for (const dayCount of [30, 90]) {
          const { totals } = buildInsightReport(rollups, { kid: kidDocument, today, dayCount });

          expect({ ...totals, categories: new Set(totals.categories) }).toEqual(
            recountLedger(ledger, today, dayCount),
          );
        }
      }),
    );
  },
  TIMEOUT_MS,
);
