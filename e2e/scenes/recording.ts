import {
  holdToEnd,
  openRunSetup,
  setGpsSignal,
  setLocationState,
  startRun,
  waitUntilStored,
} from '../support/recording';
import { expect } from '../support/test';

export const RECORDING_SCENES = {
  async visitRunSetup(app, capture) {
    await openRunSetup(app);
    await capture('permissionRequest');
    for (const access of ['denied', 'approximate', 'servicesOff']) {
      await setLocationState(app, { access });
      await capture(access);
    }

    await setGpsSignal(app, 'searching');
    await setLocationState(app, { access: 'whileInUse' });
    await app.selectOption('Distance');
    await capture('whileInUseSearching');
    await app.tapButton(/Allow location all the time$/);
    await capture('disclosure');
    await app.tapDialogButton('Not now');

    await setLocationState(app, { access: 'always' });
    await setGpsSignal(app, 'ready');
    await capture('ready');

    await setGpsSignal(app, 'weak');
    await app.getField('Target in kilometres').fill('17,55');
    await app.tapButton('Start');
    await capture('invalidTargetWeak');
  },

  async visitLiveRun(app, capture) {
    await startRun(app, { routeName: '5 km', target: '5' });
    await app.advanceSeconds(1047);
    await capture('recording');

    await waitUntilStored(app);
    await app.tapButton('Minimise run');
    await capture('activeRunBar');
    await app.tapButton(/Return to run$/);

    await app.advanceSeconds(547);
    await expect(app.getText('5.0 km target reached')).toBeVisible();
    await capture('targetReached');

    await waitUntilStored(app);
    await app.restart();
    await capture('recoveryPrompt');

    await app.tapDialogButton('Finish');
    await expect(app.getButton('Save')).toBeVisible();
    await capture('summary');

    await app.tapButton('Discard');
    await capture('discardConfirmation');
  },

  async visitLiveRunErrors(app, capture) {
    await startRun(app, { routeName: 'Half marathon' });
    await setLocationState(app, { access: 'whileInUse' });
    await capture('whileInUse');

    await setLocationState(app, { access: 'always' });
    await app.advanceSeconds(14);
    await holdToEnd(app);
    await capture('tooShort');

    await app.tapButton('Back');
    await app.tapButton('Resume');
    await expect(app.getText('Recording')).toBeVisible();
    await app.advanceSeconds(3700);
    await app.tapButton('Pause');
    await expect(app.getText('Paused')).toBeVisible();
    await capture('pausedLongRun');

    await waitUntilStored(app);
    await app.injectFault();
    await app.tapButton('Resume');
    await setGpsSignal(app, 'searching');
    await app.advanceSeconds(15);
    await capture('storageFailureSignalLost');
  },
};
