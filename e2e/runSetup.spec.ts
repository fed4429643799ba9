import { openRunSetup, setLocationState } from './support/recording';
import { expect, test } from './support/test';

test('acceptance 4: denied location disables Start and links to settings', async ({
  app,
  page,
}) => {
  await setLocationState(app, { access: 'denied' });
  await openRunSetup(app);

  await app.tapButton('Open settings');

  await expect(app.getButton('Start')).toBeDisabled();
  expect(
    await page.evaluate(() => globalThis.devTools.adapters.location.state.getState()),
  ).toMatchObject({ settingsOpenCount: 1 });
});

test('enables Start once location is allowed, and warns about while-in-use', async ({ app }) => {
  await openRunSetup(app);

  await app.tapButton('Allow location');

  await expect(app.getButton('Start')).toBeEnabled();
  await expect(app.getText('Tracking may stop when the screen is locked.')).toBeVisible();
});

test('discloses background location use before it asks', async ({ app }) => {
  await setLocationState(app, { access: 'whileInUse' });
  await openRunSetup(app);

  await app.tapButton(/Allow location all the time$/);
  await expect(app.getText(/even when the app is closed or not in use/)).toBeVisible();
  await app.tapDialogButton('Continue');

  await expect(app.getText('Tracking may stop when the screen is locked.')).toBeHidden();
});

test('the 5K preset is exactly 5,000 m in miles', async ({ app }) => {
  await app.updateSettings({ units: 'mi' });
  await setLocationState(app, { access: 'always' });
  await openRunSetup(app);
  await app.selectOption('Distance');

  await app.tapButton('5K');
  await app.tapButton('Start');

  await expect(app.getButton('Pause')).toBeVisible();
  expect(await app.selectRows('SELECT targetMeters FROM Run')).toEqual([{ targetMeters: 5000 }]);
});

test('rejects a target below 0.5 km with the reason', async ({ app }) => {
  await setLocationState(app, { access: 'always' });
  await openRunSetup(app);
  await app.selectOption('Distance');
  await app.getField('Target in kilometres').fill('0,4');

  await app.tapButton('Start');

  await expect(app.getText('Choose between 0.5 and 100 km.')).toBeVisible();
  expect(await app.selectRows('SELECT id FROM Run')).toEqual([]);
});
