import type { Cents } from '../../../domain/money/cents';
import { settleDueTransfers } from '../../sandbox/transferEvents';
import type { SignedInMember } from '../../SignedInMember';
import type { DemoDriver } from '../DemoDriver';
import { EVERY_DAY, HISTORY_DAY_COUNT, type HistoryStep, type StepContext } from '../HistoryStep';

/** Friday. */
export const ALLOWANCE_WEEKDAY = 5;

/** Returns the account's id. */
export async function linkBankAndLoad(driver: DemoDriver, parent: SignedInMember): Promise<string> {
  const account = { nickname: 'Everyday Checking', last4: '6789' };
  const publicToken = driver.sandbox.bankLink.createPublicToken(account);
  const { bankAccountId } = await parent.sendCommand('finishBankLink', { publicToken });
  await parent.sendCommand('createLoad', { bankAccountId, amountCents: 35_000 });
  return bankAccountId;
}

async function startAllowances({ parent, ava, leo, mia, day }: StepContext): Promise<void> {
  const plans = [
    { kidId: ava.memberId, openingCents: 4000, amountCents: 1500, vaultPercent: 20 },
    { kidId: leo.memberId, openingCents: 2500, amountCents: 1000, vaultPercent: 30 },
    { kidId: mia.memberId, openingCents: 500, amountCents: 400, vaultPercent: 25 },
  ];
  for (const { openingCents, ...allowance } of plans) {
    await parent.sendCommand('sendToKid', { kidId: allowance.kidId, amountCents: openingCents });
    await parent.sendCommand('setAllowance', {
      ...allowance,
      frequency: 'weekly',
      dayOfPeriod: ALLOWANCE_WEEKDAY,
      startDate: day,
      enabled: true,
    });
  }
}

function createLoadStep(daysAgo: HistoryStep['daysAgo'], amountCents: Cents): HistoryStep {
  return {
    daysAgo,
    hour: 10,
    run: ({ parent, bankAccountId }) =>
      parent.sendCommand('createLoad', { bankAccountId, amountCents }),
  };
}

export const fundingSteps: HistoryStep[] = [
  { daysAgo: EVERY_DAY, hour: 8, run: ({ driver }) => settleDueTransfers(driver.sandbox) },
  { daysAgo: HISTORY_DAY_COUNT, hour: 9, run: startAllowances },
  createLoadStep([68, 42, 16], 12_500),
  createLoadStep(1, 5000),
];
