import { expect, type Page } from '@playwright/test';
import type { Step, View } from './catalog/View';

const DOM_IDLE_MS = 150;

function substituteParameters(template: string, parameters: Record<string, string>) {
  return template.replace(/:(\w+)/g, (_match, name) => {
    if (!parameters[name]) throw new Error(`The scenario has no "${name}" for "${template}"`);
    return parameters[name];
  });
}

/** Reanimated writes inline styles on every frame, so this also waits for animations to end. */
export function waitForIdleDom(page: Page) {
  return page.evaluate(async (idleMs) => {
    let hasMutated = true;
    const observer = new MutationObserver(() => (hasMutated = true));
    observer.observe(document, { subtree: true, childList: true, attributes: true });
    while (hasMutated) {
      hasMutated = false;
      await new Promise((resolve) => setTimeout(resolve, idleMs));
      await new Promise(requestAnimationFrame);
    }
    observer.disconnect();
  }, DOM_IDLE_MS);
}

export async function waitUntilRendered(page: Page) {
  const busyElements = page.locator('[aria-label="Loading"]:visible, [aria-busy="true"]:visible');
  await expect(async () => {
    await waitForIdleDom(page);
    expect(await busyElements.count(), 'Visible loading indicators').toBe(0);
  }).toPass({ intervals: [0], timeout: 20_000 });
}

/**
 * Resets the navigation state without a page load, as the browser's history buttons do. The `view`
 * query parameter makes the URL unique, so a screen that is already open mounts again.
 */
function resetNavigation(page: Page, path: string, viewName: string) {
  const url = new URL(path, page.url());
  url.searchParams.set('view', viewName);
  return page.evaluate((href) => {
    history.replaceState(null, '', href);
    dispatchEvent(new PopStateEvent('popstate'));
  }, url.href);
}

function runStep(page: Page, step: Step, parameters: Record<string, string>) {
  if (step.action === 'fill') {
    const field = page.getByLabel(step.label).filter({ visible: true });
    return field.fill(substituteParameters(step.text, parameters));
  }
  return page.getByRole(step.role, { name: step.name, exact: true }).first().click();
}

export async function openView(page: Page, view: View, parameters: Record<string, string>) {
  // A confirmation dialog is outside the navigator, so a reset does not close it.
  await page.keyboard.press('Escape');
  await resetNavigation(page, substituteParameters(view.path, parameters), view.name);
  await waitUntilRendered(page);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  if (view.steps.length === 0) return;

  for (const step of view.steps) await runStep(page, step, parameters);
  await waitUntilRendered(page);
}
