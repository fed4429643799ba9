import { openLogSegment } from '../support/log';
import { markMantraRead, writeMantra } from '../support/mantra';

const LONGEST_MANTRA =
  'I can do hard things slowly. I can rest without quitting, begin again without shame, and give the next hour my whole attention. '
    .repeat(3)
    .slice(0, 300);

export const MANTRA_SCENES = {
  async visitMantra(app, capture) {
    await openLogSegment(app, 'Mantra');
    await capture('empty');
    await writeMantra(app, LONGEST_MANTRA);
    await capture('longestText');
    await app.openTab('Today');
    await capture('longestCard');

    await app.loadDemoData();
    await openLogSegment(app, 'Mantra');
    await markMantraRead(app);
    await capture('read');
    await app.openTab('Today');
    await capture('readCard');

    await app.openTab('Log');
    await app.tapButton('Edit mantra');
    await app.getField('Mantra').fill(`${LONGEST_MANTRA} again`);
    await app.tapButton('Save');
    await capture('tooLong');
  },
};
