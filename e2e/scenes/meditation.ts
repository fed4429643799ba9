import { openLogSegment, saveForm } from '../support/log';
import { startTimer } from '../support/meditation';
import { expect } from '../support/test';

export const MEDITATION_SCENES = {
  async visitMeditation(app, capture) {
    await openLogSegment(app, 'Calm');
    await capture('empty');
    await app.tapButton('Add session');
    await app.tapButton('15 minutes');
    await capture('newSession');
    await saveForm(app, 'New session');

    await startTimer(app);
    await app.advanceSeconds(2 * 3600);
    await app.tapButton('Stop');
    await capture('tooLong');
    await app.tapButton('Discard session');
    await app.tapDialogButton('Discard');

    await app.openTab('Notes');
    await app.loadDemoData();
    await openLogSegment(app, 'Calm');
    await app.selectOption('10 minutes');
    await capture('timed');
    await app.tapButton('Length and sounds');
    await capture('options');
    await app.tapDialogButton('Close');

    await app.tapButton('Start');
    await expect(app.getButton('Stop')).toBeVisible();
    await app.advanceSeconds(203);
    await capture('running');
    await app.tapButton('Minimise');
    await capture('minimised');
    await app.tapButton('Return');
    await app.advanceSeconds(400);
    await expect(app.getButton('Done')).toBeVisible();
    await capture('saved');
  },
};
