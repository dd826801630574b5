import fc from 'fast-check';
import { indexArbitrary, pickItem } from '../harness/choices';
import { listDifferences, sumBy } from '../harness/invariants';
import { isAccountUsable } from './bankAccounts';
import { addTransfer } from './transfers';

const lowBalanceRuleArbitrary = fc.record({
  thresholdCents: fc.integer({ min: 1, max: 50_000 }),
  amountCents: fc.integer({ min: 500, max: 5000 }),
});

function isTopUpAllowed({ autoTopUp, transfers, today }, { bankAccountId, amountCents }) {
  const topUps = transfers.filter((transfer) => transfer.topUpMonth);
  const loadedTopUps = topUps.filter(
    ({ topUpMonth, status }) => today.startsWith(topUpMonth) && status === 'settled',
  );
  return (
    autoTopUp?.account.id === bankAccountId &&
    isAccountUsable(autoTopUp.account) &&
    topUps.every(({ status }) => status !== 'pending') &&
    sumBy(loadedTopUps, (topUp) => topUp.amountCents) + amountCents <= autoTopUp.monthlyCapCents
  );
}

/**
 * The product decides when to top up and by how much; the model only decides what is allowed.
 * A top-up that it does not allow stays out of the model, and fails "transfers match the model".
 */
async function addAllowedTopUps({ family, model }) {
  const topUps = await family.listDocuments('transfers', { isAutomatic: true });
  for (const topUp of topUps) {
    const isKnown = model.transfers.some(({ id }) => id === topUp.id);
    if (isKnown || !isTopUpAllowed(model, topUp)) continue;
    addTransfer(model, {
      id: topUp.id,
      account: model.autoTopUp.account,
      direction: 'in',
      amountCents: topUp.amountCents,
      topUpMonth: model.today.slice(0, 7),
    });
  }
}

function stopTopUps(model) {
  model.autoTopUp = null;
}

async function listStoredForecastInputs(family) {
  const chores = await family.listDocuments('chores', { status: 'submitted' });
  const kids = await family.listDocuments('kids');
  return {
    allowances: await family.listDocuments('allowances', { enabled: true }),
    waitingPaydays: await family.listDocuments('paydays', { status: 'waiting' }),
    pendingLoads: await family.listDocuments('transfers', { direction: 'in', status: 'pending' }),
    submittedChores: chores.map(({ id, rewardCents }) => ({ id, amountCents: rewardCents })),
    vaults: kids
      .filter(({ savings }) => savings.nextPayday)
      .map(({ id, vaultCents }) => ({ id, balanceCents: vaultCents })),
  };
}

function serializeForecastInputs(inputs) {
  const fieldNames = ['id', 'amountCents', 'balanceCents', 'nextPayday', 'expectedAt'];
  return Object.entries(inputs).flatMap(([listName, items]) =>
    items.map((item) => `${listName} ${JSON.stringify(item, fieldNames)}`),
  );
}

export const fundingArea = {
  createState: () => ({ autoTopUp: null }),
  onLoadFailed: stopTopUps,
  onFamilyClosed: stopTopUps,
  jobs: { reviewFunding: { listDue: () => [], afterRun: addAllowedTopUps } },
  operations: {
    setAutoTopUp: {
      weight: 4,
      choices: {
        index: indexArbitrary,
        monthlyCapCents: fc.integer({ min: 500, max: 10_000 }),
        lowBalanceRule: fc.option(lowBalanceRuleArbitrary),
      },
      plan(world, { index, monthlyCapCents, lowBalanceRule }) {
        const account = pickItem(world.model.bankAccounts, index, isAccountUsable);
        if (!account) return null;
        return world.createCommandAction(
          'setAutoTopUp',
          { bankAccountId: account.id, monthlyCapCents, lowBalanceRule },
          {
            isAllowed: () => isAccountUsable(account),
            apply: () => Object.assign(world.model, { autoTopUp: { account, monthlyCapCents } }),
          },
        );
      },
    },
    disableAutoTopUp: {
      weight: 1,
      plan: (world) =>
        world.createCommandAction('disableAutoTopUp', {}, { apply: () => stopTopUps(world.model) }),
    },
  },
  invariants: {
    'the forecast inputs equal the stored records': async ({ family }) => {
      const { forecastInputs } = await family.getFamilyDocument();
      return listDifferences(
        serializeForecastInputs(forecastInputs),
        serializeForecastInputs(await listStoredForecastInputs(family)),
      );
    },
  },
};
