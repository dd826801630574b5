import { addDays, type Day } from '../../domain/calendar/days';
import type { Cents } from '../../domain/money/cents';
import { authorizePurchase, raisePurchaseEvent } from '../sandbox/cardEvents';
import { raiseTransferEvent } from '../sandbox/transferEvents';
import type { SignedInMember } from '../SignedInMember';
import type { DemoDriver } from './DemoDriver';
import type { DemoMembers } from './members';

export const HISTORY_DAY_COUNT = 10;

type StepContext = DemoMembers & { driver: DemoDriver; day: Day };

interface HistoryStep {
  /** From `HISTORY_DAY_COUNT` down to 0, which is today. */
  daysAgo: number;
  run(context: StepContext): Promise<void>;
}

const FRIDAY = 5;

async function fundFamily({
  driver: { sandbox },
  parent,
  ava,
  leo,
  mia,
}: StepContext): Promise<void> {
  const publicToken = sandbox.bankLink.createPublicToken({
    nickname: 'Everyday Checking',
    last4: '6789',
  });
  const { bankAccountId } = await parent.sendCommand('finishBankLink', { publicToken });
  const { transferId } = await parent.sendCommand('createLoad', {
    bankAccountId,
    amountCents: 30_000,
  });
  await raiseTransferEvent(sandbox, { familyId: parent.familyId, transferId, event: 'settle' });
  for (const { memberId: kidId } of [ava, leo, mia]) {
    await parent.sendCommand('sendToKid', { kidId, amountCents: 3000 });
  }
}

async function startAllowances({ parent, ava, leo, mia, day }: StepContext): Promise<void> {
  for (const [kid, amountCents] of [
    [ava, 1200],
    [leo, 800],
    [mia, 500],
  ] as const) {
    await parent.sendCommand('setAllowance', {
      kidId: kid.memberId,
      amountCents,
      frequency: 'weekly',
      dayOfPeriod: FRIDAY,
      startDate: day,
      vaultPercent: 20,
      enabled: true,
    });
  }
}

async function startGoal({ leo }: StepContext): Promise<void> {
  const kidId = leo.memberId;
  const { goalId } = await leo.sendCommand('saveGoal', {
    kidId,
    name: 'Skateboard',
    targetCents: 6000,
  });
  await leo.sendCommand('moveVault', { kidId, goalId, direction: 'in', amountCents: 1500 });
}

async function assignChores({ parent, ava, leo, mia, day }: StepContext): Promise<void> {
  const createChore = (
    kid: SignedInMember,
    title: string,
    rewardCents: Cents,
  ): Promise<{ choreId: string }> =>
    parent.sendCommand('createChore', {
      kidId: kid.memberId,
      title,
      rewardCents,
      dueDate: addDays(day, 1),
      repeat: 'none',
    });
  await createChore(ava, 'Wash the car', 500);
  await createChore(mia, 'Water the plants', 100);
  await leo.sendCommand('submitChore', await createChore(leo, 'Take out the recycling', 200));
}

function createPurchaseStep(
  daysAgo: number,
  kidName: 'ava' | 'leo' | 'mia',
  purchase: { merchant: string; mcc: string; amountCents: Cents },
): HistoryStep {
  return {
    daysAgo,
    async run(context) {
      const { sandbox } = context.driver;
      const { familyId, memberId: kidId } = context[kidName];
      const { approved, purchaseId } = await authorizePurchase(sandbox, {
        familyId,
        kidId,
        ...purchase,
      });
      if (approved) await raisePurchaseEvent(sandbox, { purchaseId, event: 'clear' });
    },
  };
}

/** The steps of one day run in this order, after that day's jobs. */
export const historySteps: HistoryStep[] = [
  { daysAgo: HISTORY_DAY_COUNT, run: fundFamily },
  { daysAgo: HISTORY_DAY_COUNT, run: startAllowances },
  { daysAgo: 8, run: startGoal },
  createPurchaseStep(6, 'ava', { merchant: 'Chapter One Books', mcc: '5942', amountCents: 1299 }),
  createPurchaseStep(4, 'leo', { merchant: 'Corner Market', mcc: '5411', amountCents: 325 }),
  createPurchaseStep(2, 'mia', { merchant: 'Tumble Toys', mcc: '5945', amountCents: 650 }),
  createPurchaseStep(1, 'ava', { merchant: 'Sunny Scoops', mcc: '5812', amountCents: 475 }),
  { daysAgo: 0, run: assignChores },
];
