import { shipCard } from '../../sandbox/cardEvents';
import { HISTORY_DAY_COUNT, type HistoryStep, type StepContext } from '../HistoryStep';

async function activatePhysicalCards({ driver, ava, leo, mia }: StepContext): Promise<void> {
  for (const kid of [ava, leo, mia]) {
    const { familyId, memberId: kidId } = kid;
    const { last4 } = await shipCard(driver.sandbox, { familyId, kidId });
    const { cardId } = driver.sandbox.cardIssuer.getLatestCard(kidId, 'physical');
    await kid.sendCommand('activateCard', { cardId, last4 });
  }
}

async function setLimits({ parent, ava, leo, mia }: StepContext): Promise<void> {
  await parent.sendCommand('setLimits', {
    kidId: ava.memberId,
    perTxnCents: 6000,
    blockedCategories: [],
    atmAllowed: true,
  });
  await parent.sendCommand('setLimits', {
    kidId: leo.memberId,
    perTxnCents: 1500,
    dailyCents: 2000,
    weeklyCents: 5000,
    blockedCategories: ['gaming'],
    atmAllowed: false,
  });
  await parent.sendCommand('setLimits', {
    kidId: mia.memberId,
    dailyCents: 1000,
    blockedCategories: ['online', 'gaming', 'fast_food'],
    atmAllowed: false,
  });
}

function lockCard({ parent, mia }: StepContext): Promise<void> {
  return parent.sendCommand('setCardLock', { kidId: mia.memberId, locked: true });
}

export const cardSteps: HistoryStep[] = [
  { daysAgo: HISTORY_DAY_COUNT, hour: 9, run: activatePhysicalCards },
  { daysAgo: HISTORY_DAY_COUNT, hour: 9, run: setLimits },
  { daysAgo: 1, hour: 20, run: lockCard },
];
