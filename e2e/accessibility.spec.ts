import axe from 'axe-core';

import { SCENES } from './scenes';
import { inspectColorSchemes } from './support/colorSchemes';
import { expect, test } from './support/test';

const MIN_TARGET_SIZE = 44;
const DEV_MENU_BUTTON = '[data-testid="dev-menu-button"]';
const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'slider', 'switch', 'tab', 'textbox'];
const CONTROLS = ['button', 'input', 'textarea', ...CONTROL_ROLES.map((role) => `[role=${role}]`)];

// Inactive tabs lie behind the active one, and axe skips the contrast of text that overlaps others.
const HIDE_INACTIVE_TABS = '[aria-hidden="true"]:has([role="heading"]) { visibility: hidden; }';

const AXE_OPTIONS = {
  // A phone scrolls by touch and screen reader gesture; the rule is about desktop keyboards.
  light: { rules: { 'scrollable-region-focusable': { enabled: false } } },
  // The schemes differ only in their colours.
  dark: { runOnly: ['color-contrast', 'link-in-text-block'] },
};

async function findViolations(page, scheme) {
  // Evaluating axe is slow, so it happens once for each page load.
  if (!(await page.evaluate(() => 'axe' in globalThis))) {
    await page.evaluate(axe.source);
    await page.addStyleTag({ content: HIDE_INACTIVE_TABS });
  }
  return page.evaluate(
    async ([exclude, options]) => {
      const { violations } = await globalThis.axe.run({ exclude }, options);
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
        );
    },
    [DEV_MENU_BUTTON, { ...AXE_OPTIONS[scheme], resultTypes: ['violations'], selectors: false }],
  );
}

function findSmallTargets(page) {
  return page
    .locator(`:is(${CONTROLS.join()}):not(${DEV_MENU_BUTTON}, [aria-hidden="true"] *)`)
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter((element) => element.checkVisibility({ visibilityProperty: true }))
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
        expect.soft(await findViolations(page, scheme), `${stateName}, ${scheme}`).toEqual([]);
      });
      expect.soft(await findSmallTargets(page), `${stateName} targets`).toEqual([]);
    });
  });
}
