import { expect } from '@playwright/test';

import type { AppDriver } from './AppDriver';

const HOLD_TO_END_MS = 1800;

/** Changes the state of the location stand-in, as the system settings would. */
export async function setLocationState(app: AppDriver, changes) {
  await app.page.evaluate(
    (value) => globalThis.devTools.adapters.location.state.setState(value),
    changes,
  );
}

export async function setGpsSignal(app: AppDriver, signal: 'ready' | 'weak' | 'searching') {
  await app.page.evaluate(
    (value) => globalThis.devTools.adapters.routeReplay.playback.setState({ signal: value }),
    signal,
  );
}

export function getPlayedCues(app: AppDriver) {
  return app.page.evaluate(() => globalThis.devTools.adapters.cues.state.getState());
}

export async function openRunSetup(app: AppDriver) {
  await app.openTab('Run');
  await app.tapButton('Start a run');
}

/** Selects a route on a stopped clock, so that `app.advanceSeconds` alone plays it. */
export async function prepareRoute(app: AppDriver, routeName: string) {
  await setLocationState(app, { access: 'always' });
  await app.page.evaluate((name) => {
    const { clock, routeReplay } = globalThis.devTools.adapters;
    clock.setRate(0);
    routeReplay.selectSampleRoute(name);
  }, routeName);
}

export async function startRun(app: AppDriver, { routeName = '1.2 km in 6:00', target = '' } = {}) {
  await prepareRoute(app, routeName);
  await openRunSetup(app);
  if (target) {
    await app.selectOption('Distance');
    await app.getField('Target in kilometres').fill(target);
  }
  await app.tapButton('Start');
  await expect(app.getButton('Pause')).toBeVisible();
}

/** `deltaY` slides the finger before it lets go. */
export async function holdToEnd(app: AppDriver, { deltaY = 0 } = {}) {
  await app.performGesture(app.getButton('Hold to end'), { holdMs: HOLD_TO_END_MS, deltaY });
}

/** Finds a figure by its accessible name, such as "Time, 6:00". */
export function getFigure(app: AppDriver, name: string | RegExp) {
  return app.getControl('group', name);
}

/** Resolves after the recorder has committed every fix that was delivered so far. */
export async function waitUntilStored(app: AppDriver) {
  await app.page.evaluate(async () => {
    const { recorder } = await globalThis.devTools.loadServices();
    await recorder.retryStorage();
  });
}
