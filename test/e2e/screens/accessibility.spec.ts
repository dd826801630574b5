import { expect, findAxeViolations, test } from '../support';
import { CATALOG, SCENARIO_NAMES } from './catalog';
import { openView, waitForIdleDom } from './openView';
import { startScenario } from './scenarios';

// The `consoleErrors` fixture fails a test whose page logs an error.
for (const scenarioName of SCENARIO_NAMES) {
  test(`${scenarioName}: no view has an axe violation or a console error`, async ({
    openApp,
    consoleErrors,
  }) => {
    const { page, parameters } = await startScenario(scenarioName, { openApp, consoleErrors });

    for (const view of CATALOG[scenarioName].views) {
      await test.step(view.name, async () => {
        await page.emulateMedia({ colorScheme: 'light' });
        await openView(page, view, parameters);
        expect.soft(await findAxeViolations(page), `${view.name}, light`).toEqual([]);

        // Only the colors differ between the themes.
        await page.emulateMedia({ colorScheme: 'dark' });
        await waitForIdleDom(page);
        expect
          .soft(await findAxeViolations(page, ['color-contrast']), `${view.name}, dark`)
          .toEqual([]);
      });
    }
  });
}
