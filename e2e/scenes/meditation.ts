import { openLogSegment, saveForm } from '../support/log';
import { startTimer, stopTimer } from '../support/meditation';

export const MEDITATION_SCENES = {
  async visitMeditation(app, capture) {
    await openLogSegment(app, 'Calm');
    await capture('empty');
    await app.tapButton('Add session');
    await app.tapButton('15 minutes');
    await capture('newSession');
    await saveForm(app, 'New session');

    await app.openTab('Notes');
    await app.loadDemoData();
    await startTimer(app);
    await stopTimer(app);
    await capture('tooShort');
    await app.tapDialogButton('Keep going');
    await app.advanceSeconds(395);
    await capture('running');

    await app.advanceSeconds(6 * 3600);
    await stopTimer(app);
    await capture('tooLong');
  },
};
