import { createWatchPayload } from '../dev/samples/watchPayloads';
import { expect, test } from './support/test';
import { sendWatchFile } from './support/watch';

const TOAST = 'New 1.20 km run from your watch';

async function tapDevMenuButton(app, name) {
  await app.tapButton('Dev menu');
  await app.tapDialogButton(name);
}

test('shows a run that was sent twice once', async ({ app }) => {
  await app.openTab('Run');

  await tapDevMenuButton(app, 'Send a run twice');

  await expect(app.getText('New 5.20 km run from your watch')).toBeVisible();
  await expect(app.getButton(/^5\.20 km.*Watch$/)).toHaveCount(1);
  expect(await app.selectRows('SELECT source FROM Run')).toEqual([{ source: 'watch' }]);
});

test('leads from the toast to the run, whose source is Watch', async ({ app }) => {
  await sendWatchFile(app, createWatchPayload());

  await app.tapButton('View');

  await expect(app.getText(/· Watch$/)).toBeVisible();
});

test('announces several runs together, and leads to the Run tab', async ({ app }) => {
  await app.setForeground(false);
  await sendWatchFile(app, createWatchPayload());
  await sendWatchFile(app, createWatchPayload({ id: crypto.randomUUID() }));
  await app.setForeground(true);

  await expect(app.getText('2 new runs from your watch')).toBeVisible();
  await app.tapButton('View');

  await expect(app.getButton(/^1\.20 km.*Recorded twice\?$/)).toHaveCount(2);
});

test('announces a run only after the live run has ended', async ({ app, page }) => {
  await page.evaluate(async () => {
    const { adapters, loadServices } = globalThis.devTools;
    await adapters.location.requestBackgroundPermission();
    await (await loadServices()).recorder.startRun({ mode: 'open' });
  });
  await sendWatchFile(app, createWatchPayload());
  await app.openTab('Notes');
  await expect(app.getText(TOAST)).toBeHidden();

  await page.evaluate(async () => (await globalThis.devTools.loadServices()).recorder.abortRun());

  await expect(app.getText(TOAST)).toBeVisible();
});

test('discards a short run when the user agrees', async ({ app }) => {
  await tapDevMenuButton(app, 'Send a short run');
  await expect(app.getText('Discard?')).toBeVisible();

  await app.tapDialogButton('Discard');

  await expect.poll(() => app.selectRows('SELECT id FROM Run')).toEqual([]);
});

test('keeps a short run for review when the user declines', async ({ app }) => {
  await tapDevMenuButton(app, 'Send a short run');

  await app.tapDialogButton('Not now');

  await app.openTab('Run');
  await expect(app.getButton(/^0\.04 km.*Review$/)).toBeVisible();
});

test('reports an invalid file', async ({ app }) => {
  await tapDevMenuButton(app, 'Send an invalid file');

  await expect(app.getText('A watch run couldn’t be read')).toBeVisible();
});
