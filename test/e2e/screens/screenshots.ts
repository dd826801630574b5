import type { Page } from '@playwright/test';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../../dev/stack/paths';
import { test } from '../support';
import { CATALOG, SCENARIO_NAMES } from './catalog';
import { openView, waitForIdleDom } from './openView';
import { startScenario } from './scenarios';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
/** Matched against file names such as "demo-kid/vault.390.dark.png". */
const FILE_NAME_FILTER = new RegExp(process.env.SCREENSHOT_FILTER ?? '');
const VIEWPORTS = {
  '320': { width: 320, height: 568 },
  '390': { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};
const COLOR_SCHEMES = ['light', 'dark'] as const;
/** Bounds the lists that load another page whenever their end is visible. */
const MAX_IMAGE_HEIGHT = 2400;

function listVariants(scenarioName: string, viewName: string) {
  return Object.entries(VIEWPORTS)
    .flatMap(([sizeName, viewport]) =>
      COLOR_SCHEMES.map((colorScheme) => ({
        viewport,
        colorScheme,
        fileName: `${scenarioName}/${viewName}.${sizeName}.${colorScheme}.png`,
      })),
    )
    .filter(({ fileName }) => FILE_NAME_FILTER.test(fileName));
}

/** Returns the height that is scrolled out of view in the open sheet, or else in the screen. */
function measureOverflowHeight(page: Page) {
  return page.evaluate(() => {
    const overflowHeights = [...document.querySelectorAll('div')]
      .filter((element) => !element.closest('[aria-hidden="true"]'))
      .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...overflowHeights);
  });
}

/** The app scrolls inside the page, where Playwright's `fullPage` option has no effect. */
async function fitViewportToContent(
  page: Page,
  { width, height }: { width: number; height: number },
) {
  await page.setViewportSize({ width, height });
  await waitForIdleDom(page);
  const overflowHeight = await measureOverflowHeight(page);
  if (overflowHeight === 0) return;

  await page.setViewportSize({
    width,
    height: Math.min(height + overflowHeight, MAX_IMAGE_HEIGHT),
  });
  await waitForIdleDom(page);
}

for (const scenarioName of SCENARIO_NAMES) {
  const views = CATALOG[scenarioName].views.filter(
    (view) => listVariants(scenarioName, view.name).length > 0,
  );
  if (views.length === 0) continue;

  test(scenarioName, async ({ openApp, consoleErrors }) => {
    const { page, parameters } = await startScenario(scenarioName, { openApp, consoleErrors });
    for (const view of views) {
      await test.step(view.name, () => openView(page, view, parameters));
      for (const { viewport, colorScheme, fileName } of listVariants(scenarioName, view.name)) {
        await page.emulateMedia({ colorScheme });
        await fitViewportToContent(page, viewport);
        await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
      }
    }
  });
}
