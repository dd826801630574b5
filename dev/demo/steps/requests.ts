import type { HistoryStep, StepContext } from '../HistoryStep';

async function createApprovedRequest({ coParent, ava }: StepContext): Promise<void> {
  const request = { kidId: ava.memberId, amountCents: 1000, note: 'Movie with Priya tomorrow' };
  await coParent.sendCommand('approveRequest', await ava.sendCommand('requestMoney', request));
}

async function createDeniedRequest({ parent, leo }: StepContext): Promise<void> {
  const request = { kidId: leo.memberId, amountCents: 1500, note: 'Trading cards' };
  const { requestId } = await leo.sendCommand('requestMoney', request);
  await parent.sendCommand('denyRequest', { requestId, reply: "Let's wait for payday." });
}

export const requestSteps: HistoryStep[] = [
  { daysAgo: 4, hour: 19, run: createDeniedRequest },
  { daysAgo: 1, hour: 19, run: createApprovedRequest },
];
