import type { AppDriver } from './AppDriver';
import { openLogSegment } from './log';
import { expect } from './test';

export async function startTimer(app: AppDriver) {
  await openLogSegment(app, 'Calm');
  await app.tapButton('Start');
  await expect(app.getButton('Stop')).toBeVisible();
}

export async function stopTimer(app: AppDriver) {
  await app.tapButton('Stop');
}
