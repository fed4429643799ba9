import AxeBuilder from '@axe-core/playwright';

import { SCENES } from './scenes';
import { inspectColorSchemes } from './support/colorSchemes';
import { expect, test } from './support/test';

const MIN_TARGET_SIZE = 44;
const DEV_MENU_BUTTON = '[data-testid="dev-menu-button"]';
const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'slider', 'switch', 'tab', 'textbox'];

async function findViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .exclude(DEV_MENU_BUTTON)
    // A phone scrolls by touch and screen reader gesture; the rule is about desktop keyboards.
    .disableRules(['scrollable-region-focusable'])

    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`));
}

function findSmallTargets(page) {
  const controls = CONTROL_ROLES.map((role) => page.getByRole(role)).reduce((a, b) => a.or(b));
  return controls
    .and(page.locator(`:not(${DEV_MENU_BUTTON})`))
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map((element) => `${element.ariaLabel}: ${element.offsetWidth}x${element.offsetHeight}`),
      MIN_TARGET_SIZE,
    );
}

for (const [sceneName, runScene] of SCENES) {
  test(`${sceneName} is accessible in every state`, async ({ app, page }) => {
    test.slow();
    await runScene(app, async (stateName) => {
      await inspectColorSchemes(page, async (scheme) => {
        expect.soft(await findViolations(page), `${stateName}, ${scheme}`).toEqual([]);
      });
      expect.soft(await findSmallTargets(page), `${stateName} targets`).toEqual([]);
    });
  });
}
