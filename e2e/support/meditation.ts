import type { AppDriver } from './AppDriver';
import { openLogSegment } from './log';
import { expect } from './test';

/** Starts a session from Calm, after choosing a `duration` such as "10 minutes". */
export async function startTimer(app: AppDriver, duration = '') {
  await openLogSegment(app, 'Calm');
  if (duration) {
    await app.selectOption(duration);
    await expect(app.getControl('radio', duration)).toBeChecked();
  }
  await app.tapButton('Start');
  await expect(app.getButton('Stop')).toBeVisible();
}

/** Stops the session on screen, and closes its result. */
export async function stopTimer(app: AppDriver) {
  await app.tapButton('Stop');
  await app.tapButton('Done');
}
