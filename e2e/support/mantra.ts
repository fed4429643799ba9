import type { AppDriver } from './AppDriver';
import { openLogSegment, saveForm } from './log';
import { expect } from './test';

/** Writes the first mantra, and stays on the Mantra segment. */
export async function writeMantra(app: AppDriver, text = 'Slow is smooth.') {
  await openLogSegment(app, 'Mantra');
  await app.tapButton('Write your mantra');
  await app.getField('Mantra').fill(text);
  await saveForm(app, 'New mantra');
}

export async function markMantraRead(app: AppDriver) {
  await app.tapButton('Mark read');
  await expect(app.getText(/^Read( today)?$/)).toBeVisible();
}
