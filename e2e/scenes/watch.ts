import { createWatchPayload } from '../../dev/samples/watchPayloads';
import { sendWatchFile } from '../support/watch';

export const WATCH_SCENES = {
  async visitWatchRuns(app, capture) {
    await app.openTab('Run');
    await sendWatchFile(app, {});
    await capture('watchInvalidFile');
    await app.tapDialogButton('OK');

    await sendWatchFile(app, createWatchPayload({ id: crypto.randomUUID(), segmentMeters: [40] }));
    await capture('watchShortRun');
    await app.tapDialogButton('Discard');

    await sendWatchFile(app, createWatchPayload({ segmentMeters: [8200] }));
    await capture('watchNewRun');
  },
};
