import { openSettings } from './support/settings';
import { expect, test } from './support/test';

test('preferences survive a restart', async ({ app }) => {
  await openSettings(app, /^Units/);
  await app.selectOption('Miles');
  await app.getControl('switch', 'Spoken splits').tap();
  await app.tapButton(/^Appearance/);
  await app.selectOption('Dark');
  await expect(app.getButton('Appearance, Dark')).toBeVisible();

  await app.restart();

  await openSettings(app);
  await expect(app.getButton('Units, Miles')).toBeVisible();
  await expect(app.getControl('switch', 'Spoken splits')).toBeChecked();
  await expect(app.getText('Units')).toHaveCSS('color', 'rgb(228, 228, 231)');
});
