import { SCENES } from './scenes';
import { inspectColorSchemes } from './support/colorSchemes';
import { test } from './support/test';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

const HIDE_DEV_MENU = '[data-testid="dev-menu-button"] { display: none; }';

for (const viewport of VIEWPORTS) {
  const size = `${viewport.width}x${viewport.height}`;
  test.describe(size, () => {
    test.use({ viewport, deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1) });
    for (const [sceneName, runScene] of SCENES) {
      test(sceneName, async ({ app, page }) => {
        test.slow();
        await runScene(app, (stateName) =>
          inspectColorSchemes(page, async (scheme) => {
            const path = `screenshots/${size}/${scheme}/${sceneName}-${stateName}.png`;
            await page.screenshot({ path, style: HIDE_DEV_MENU });
          }),
        );
      });
    }
  });
}
