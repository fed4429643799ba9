import { openLogSegment } from './support/log';
import { expect, test } from './support/test';

test('a double tap on Save does not open the form that is under it', async ({ app }) => {
  await openLogSegment(app, 'Calm');
  await app.tapButton('Add session');
  await app.tapButton('15 minutes');

  await app.doubleTap(app.getButton('Save'));

  await expect(app.getButton(/^Today, 15 minutes/)).toBeVisible();
});

test('a double tap on a row leaves its sheet open, and a later tap outside closes it', async ({
  app,
  page,
}) => {
  await app.tapButton('Settings');

  await app.doubleTap(app.getButton(/^Units, /));
  await app.getControl('radio', 'Miles').tap({ trial: true });
  await page.touchscreen.tap(195, 150);

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(app.getButton('Units, Kilometres')).toBeVisible();
});

test('both taps of a double tap count on a stepper', async ({ app }) => {
  await app.loadDemoData();
  await openLogSegment(app, 'Training');

  await app.doubleTap(app.getButton('Previous week'));

  await expect(app.getText('4 Jan – 10 Jan')).toBeVisible();
});

test('the last row scrolls clear of a toast', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openLogSegment(app, 'Calm');
  for (const minutes of [5, 10]) {
    await app.tapButton('Add session');
    await app.tapButton(`${minutes} minutes`);
    await app.tapButton('Save');
  }
  await app.tapButton(/^Today, 5 minutes/);
  await app.tapButton('Delete session');
  const row = app.getButton(/^Today, 10 minutes/);
  const toast = page.getByRole('status');

  await expect(async () => {
    await row.evaluate((element) => element.scrollIntoView({ block: 'start' }));
    const [rowBox, toastBox] = [await row.boundingBox(), await toast.boundingBox()];
    expect(rowBox.y + rowBox.height).toBeLessThanOrEqual(toastBox.y);
  }).toPass({ timeout: 5000 });
});
