import type { AppDriver } from './AppDriver';
import { openLogSegment } from './log';
import { expect } from './test';

export async function startTimer(app: AppDriver) {
  await openLogSegment(app, 'Calm');
  await app.tapButton('Start');
  await expect(app.getButton('Stop')).toBeVisible();
}

/** Taps Stop once the button's double tap guard has ended. */
export async function stopTimer(app: AppDriver) {
  await expect(app.getButton('Stop')).toHaveCSS('pointer-events', 'auto');
  await app.tapButton('Stop');
}
