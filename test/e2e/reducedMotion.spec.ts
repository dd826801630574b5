import type { Page } from '@playwright/test';
import { createFamily, expect, test } from './support';
import { getButton } from './support/accountSteps';

const SAMPLE_FRAME_COUNT = 40;

/** Presses `buttonName`, and returns whether the dialog that opens slides or fades into view. */
async function isDialogAnimated(page: Page, buttonName: string | RegExp) {
  await getButton(page, buttonName).waitFor();
  const samplesPromise = page.evaluate(async (frameCount) => {
    const samples: { top: number; animationCount: number }[] = [];
    while (samples.length < frameCount) {
      await new Promise(requestAnimationFrame);
      const top = document.querySelector('[aria-modal="true"]')?.getBoundingClientRect().top;
      if (top !== undefined && top < innerHeight) {
        samples.push({ top, animationCount: document.getAnimations().length });
      }
    }
    return samples;
  }, SAMPLE_FRAME_COUNT);
  await getButton(page, buttonName).click();

  const samples = await samplesPromise;
  return samples.some(({ top, animationCount }) => top !== samples[0].top || animationCount > 0);
}

for (const [dialogKind, buttonName] of [
  ['sheet', /^Change PIN/],
  ['confirmation', 'Sign out'],
] as const) {
  test(`with reduced motion, a ${dialogKind} opens without animation`, async ({ openApp }) => {
    const { parent } = await createFamily();
    const page = await openApp(parent, { path: '/settings', reducedMotion: 'reduce' });

    expect(await isDialogAnimated(page, buttonName)).toBe(false);
  });
}

test('without reduced motion, a confirmation fades in', async ({ openApp }) => {
  const { parent } = await createFamily();
  const page = await openApp(parent, { path: '/settings', reducedMotion: 'no-preference' });

  expect(await isDialogAnimated(page, 'Sign out')).toBe(true);
});
