import { SELECT_POINT_COUNT } from '../repositories/runs/runPoints';
import {
  getFigure,
  getPlayedCues,
  holdToEnd,
  setGpsSignal,
  setLocationState,
  startRun,
} from './support/recording';
import { expect, test } from './support/test';

test.describe('Live Run', () => {
  test('acceptance 5: cues a 1 km target once, and sums up 1.20 km at 5:00', async ({ app }) => {
    await startRun(app, { target: '1' });

    await app.advanceSeconds(290);
    await expect(app.getText(/^0\.0\d km to go$/)).toBeVisible();
    expect(await getPlayedCues(app)).toEqual({ vibrationCount: 0, spokenTexts: [] });
    await app.advanceSeconds(20);
    await expect(app.getText('1.0 km target reached')).toBeVisible();
    await app.advanceSeconds(50);
    await holdToEnd(app);

    await expect(app.getButton('Save')).toBeVisible();
    await expect(getFigure(app, '1.20 km')).toBeVisible();
    await expect(getFigure(app, 'Average pace, 5:00 /km')).toBeVisible();
    expect(await getPlayedCues(app)).toEqual({
      vibrationCount: 1,
      spokenTexts: [expect.stringMatching(/^Target reached\. 1 kilometre in/)],
    });
  });

  test('acceptance 6: a 2 minute pause is excluded and splits the route', async ({ app }) => {
    await startRun(app, { routeName: '5 km' });
    await app.advanceSeconds(180);

    await app.tapButton('Pause');
    await expect(app.getText('Paused')).toBeVisible();
    await app.advanceSeconds(120);
    await app.tapButton('Resume');
    await expect(app.getText('Recording')).toBeVisible();
    await app.advanceSeconds(180);
    await holdToEnd(app);

    await expect(getFigure(app, 'Moving time, 6:00')).toBeVisible();
    await expect(app.getControl('img', /2 segments/)).toBeVisible();
  });

  test('acceptance 7: a 40 m run offers only Discard', async ({ app }) => {
    await startRun(app, { routeName: '40 m' });
    await app.advanceSeconds(70);

    await holdToEnd(app);

    await expect(getFigure(app, 'Distance, 40 m')).toBeVisible();
    await expect(app.getButton(/Save|Share/)).toHaveCount(0);
    await app.tapButton('Discard');
    await app.tapDialogButton('Discard');
    await expect(app.getButton('Start a run')).toBeVisible();
    expect(await app.selectRows('SELECT id FROM Run')).toEqual([]);
  });

  test('Back from a short run’s summary returns to the paused run', async ({ app }) => {
    await startRun(app);
    await holdToEnd(app);

    await app.tapButton('Back');

    await expect(app.getButton('Resume')).toBeVisible();
  });

  test('a tap on the End button does not end the run', async ({ app }) => {
    await startRun(app);

    await app.performGesture(app.getButton('Hold to end'), { holdMs: 100 });

    expect(await app.selectRows('SELECT state FROM Run')).toEqual([{ state: 'recording' }]);
  });

  test('sliding off a filled End button cancels it', async ({ app }) => {
    await startRun(app);

    await holdToEnd(app, { deltaY: -60 });

    await expect(app.getText('Hold to end')).toBeVisible();
    expect(await app.selectRows('SELECT state FROM Run')).toEqual([{ state: 'recording' }]);
  });

  test('the minimised bar reports a withdrawn location', async ({ app }) => {
    await startRun(app);
    await app.tapButton('Minimise run');

    await setLocationState(app, { access: 'denied' });

    await expect(app.getButton('No location. Return to run')).toBeVisible();
  });

  test('a signal gap is reported and keeps the clock running', async ({ app }) => {
    await startRun(app);

    await setGpsSignal(app, 'searching');
    await app.advanceSeconds(15);

    await expect(app.getText('Signal lost')).toBeVisible();
    await expect(getFigure(app, 'Time, 0:15')).toBeVisible();
  });

  test('another tab shows a bar that leads back to the run', async ({ app }) => {
    await startRun(app);
    await app.tapButton('Minimise run');
    await app.openTab('Notes');
    await app.advanceSeconds(360);

    await expect(app.getText('1.20 km in 6:00')).toBeVisible();
    await app.tapButton('Recording. Return to run');

    await expect(app.getButton('Pause')).toBeVisible();
  });

  test('the screen stays awake on Live Run only', async ({ app, page }) => {
    const isAwake = () => page.evaluate(() => globalThis.devTools.adapters.keepAwake.isAwake());
    await startRun(app);
    await expect.poll(isAwake).toBe(true);

    await holdToEnd(app);

    await expect.poll(isAwake).toBe(false);
  });

  test('a storage failure is shown, and Try again stores the kept fixes', async ({ app }) => {
    await startRun(app);
    await app.injectFault();
    await app.advanceSeconds(60);
    await expect(app.getText('Your run isn’t being saved')).toBeVisible();
    await app.clearFaults();

    await app.tapButton('Try again');

    await expect(app.getText('Your run isn’t being saved')).toBeHidden();
    expect(await app.selectRows(SELECT_POINT_COUNT)).toEqual([{ pointCount: 61 }]);
  });
});

test.describe('recovery', () => {
  async function recordAndKill(app) {
    await startRun(app, { target: '1' });
    await app.advanceSeconds(330);
    await expect.poll(async () => (await getPlayedCues(app)).vibrationCount).toBe(1);
    await app.restart();
  }

  test('Resume continues in a new segment without a second cue', async ({ app }) => {
    await recordAndKill(app);
    await app.advanceSeconds(600);

    await app.tapDialogButton('Resume');
    await expect(app.getText('Recording')).toBeVisible();
    await app.advanceSeconds(30);

    await expect(getFigure(app, 'kilometres, 1.20')).toBeVisible();
    await expect(getFigure(app, 'Time, 6:00')).toBeVisible();
    expect(await app.selectRows('SELECT segment FROM RunSegment')).toHaveLength(2);
    expect(await getPlayedCues(app)).toEqual({ vibrationCount: 0, spokenTexts: [] });
  });

  test('Finish ends the run at its last stored point', async ({ app }) => {
    await recordAndKill(app);
    await app.advanceSeconds(600);

    await app.tapDialogButton('Finish');

    await expect(getFigure(app, 'Moving time, 5:30')).toBeVisible();
  });

  test('a run that continued in the background reattaches without a question', async ({ app }) => {
    await setLocationState(app, { updateStateAfterKill: 'deliveringInBackground' });

    await recordAndKill(app);

    await expect(app.getButton('Recording. Return to run')).toBeVisible();
    await expect(app.page.getByRole('dialog')).toHaveCount(0);
  });
});

test.describe('Run Summary', () => {
  test.beforeEach(async ({ app }) => {
    await startRun(app);
    await app.advanceSeconds(360);
    await holdToEnd(app);
  });

  test('a saved run is listed after a restart', async ({ app }) => {
    await app.tapButton('Save');
    await expect(app.getText('Run saved')).toBeVisible();

    await app.restart();
    await app.openTab('Run');

    await expect(app.getButton(/1\.20 km/)).toBeVisible();
    expect(await app.selectRows('SELECT state FROM Run')).toEqual([{ state: 'saved' }]);
  });

  test('an unsaved run is still offered after Back and a restart', async ({ app }) => {
    await app.tapButton('Back');
    await app.restart();
    await app.openTab('Run');

    await app.tapButton(/1\.20 km/);

    await expect(app.getButton('Save')).toBeVisible();
  });

  test('a trim before Save changes the figures', async ({ app }) => {
    await app.tapButton('Forgot to stop? Trim the end');
    await app.tapButton('End 10 seconds earlier');

    await app.tapButton('Save');

    await expect(app.getText(/Phone · Trimmed$/)).toBeVisible();
    await expect(getFigure(app, 'Moving time, 5:50')).toBeVisible();
  });

  test('Discard deletes the run only after confirmation', async ({ app }) => {
    await app.tapButton('Discard');
    expect(await app.selectRows('SELECT state FROM Run')).toEqual([{ state: 'finished' }]);

    await app.tapDialogButton('Discard');

    await expect(app.getButton('Start a run')).toBeVisible();
    expect(await app.selectRows('SELECT id FROM Run')).toEqual([]);
  });
});
