import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Runs the rules in `ruleIds`, or by default every WCAG A and AA rule. */
export async function findAxeViolations(page: Page, ruleIds?: string[]) {
  // The default mode opens a second page on every run, to support cross-origin frames.
  const builder = new AxeBuilder({ page }).setLegacyMode();
  const { violations } = await (
    ruleIds ? builder.withRules(ruleIds) : builder.withTags(WCAG_TAGS)
  ).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
  );
}

export async function expectNoAxeViolations(page: Page) {
  expect(await findAxeViolations(page), 'Accessibility violations').toEqual([]);
}
