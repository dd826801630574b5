import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
// The last viewport and color scheme are the defaults, so the page ends as it started.
const SCREENSHOT_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const COLOR_SCHEMES = ['dark', 'light'] as const;
const RELAYOUT_DELAY_MS = 400;

export async function expectNoAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  const summaries = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
  );
  expect(summaries, 'Accessibility violations').toEqual([]);
}

/** Writes `<pathPrefix>-<width>-<scheme>.png` for both phone widths and both color schemes. */
export async function saveScreenshots(page: Page, pathPrefix: string) {
  for (const viewport of SCREENSHOT_VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(RELAYOUT_DELAY_MS);
      await page.screenshot({ path: `${pathPrefix}-${viewport.width}-${colorScheme}.png` });
    }
  }
}
