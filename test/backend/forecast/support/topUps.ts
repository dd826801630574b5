import { setUpFamily } from '../../support/setup';

/** By default it loads $50 below $20, up to $200 a month. */
export function setAutoTopUp(family, fields = {}) {
  return family.parent.run('setAutoTopUp', {
    bankAccountId: family.bankAccountId,
    monthlyCapCents: 20_000,
    lowBalanceRule: { thresholdCents: 2000, amountCents: 5000 },
    ...fields,
  });
}

export function listPendingTopUps(family) {
  return family.listDocuments('transfers', { isAutomatic: true, status: 'pending' });
}

/** Creates a family with no money, whose first top-up has started. */
export async function setUpPendingTopUp(fields) {
  const context = await setUpFamily();
  await setAutoTopUp(context.family, fields);
  await context.backend.runJobs();
  const [topUp] = await listPendingTopUps(context.family);
  return { ...context, topUp };
}
