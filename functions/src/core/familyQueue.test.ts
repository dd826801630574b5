import { setTimeout as sleep } from 'node:timers/promises';
import { runInFamilyQueue } from './familyQueue';

async function listCompletionOrder(slowFamilyId, fastFamilyId) {
  const runtime = {};
  const completionOrder = [];
  await Promise.all([
    runInFamilyQueue(runtime, slowFamilyId, async () =>
      completionOrder.push(await sleep(20, 'slow')),
    ),
    runInFamilyQueue(runtime, fastFamilyId, async () => completionOrder.push('fast')),
  ]);
  return completionOrder;
}

test("one family's actions run in order", async () => {
  expect(await listCompletionOrder('rivera', 'rivera')).toEqual(['slow', 'fast']);
});

test('different families do not wait for each other', async () => {
  expect(await listCompletionOrder('rivera', 'lee')).toEqual(['fast', 'slow']);
});

test('a failed action does not fail the next one', async () => {
  const runtime = {};

  const results = await Promise.allSettled([
    runInFamilyQueue(runtime, 'rivera', () => Promise.reject(new Error('Commit failed'))),
    runInFamilyQueue(runtime, 'rivera', async () => 'done'),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

test('a stalled action does not block the next one', async () => {
  const runtime = {};
  void runInFamilyQueue(runtime, 'rivera', () => new Promise(() => {}));

  expect(await runInFamilyQueue(runtime, 'rivera', async () => 'done')).toBe('done');
});
