import { createFit, createGpx, createTcx } from '../../dev/samples/activityFiles';
import { createStravaArchive } from '../../dev/samples/archives';
import {
  createTracks,
  openFromOtherApp,
  openImportScreen,
  pickFiles,
  suspendFileRead,
} from '../support/activityFiles';
import { expect } from '../support/test';

const LONG_NAME = `${'Richmond Park and back along the river with the Sunday club '.repeat(3)}.gpx`;

export const ACTIVITY_FILE_SCENES = {
  async visitRunImport(app, capture) {
    await openImportScreen(app);
    await expect(app.getButton('Choose files')).toBeVisible();
    await capture('runImportEmpty');

    const resumeRead = await suspendFileRead(app, 2);
    await pickFiles(app, {
      'Morning_Run.fit': createFit(createTracks(16, { segmentMeters: [12_040] })),
      'Lunch_Ride.tcx': createTcx(createTracks(17), { sport: 'Biking' }),
      'activity_18204417.gpx': createGpx(createTracks(18, { segmentMeters: [5210] })),
      'Morning_Run.gpx': createGpx(createTracks(16, { segmentMeters: [12_040] })),
    });
    await expect(app.getText('Importing 3 of 4')).toBeVisible();
    await capture('runImportProgress');
    await app.tapButton('Stop');
    await resumeRead();
    await expect(app.getText('Stopped at 75%')).toBeVisible();
    await capture('runImportStopped');
    await app.tapButton('Continue');
    await expect(app.getText('2 runs imported')).toBeVisible();
    await capture('runImportFinished');

    const untimedGpx = createGpx(createTracks(18)).replaceAll('time>', 'name>');
    await pickFiles(app, { [LONG_NAME]: untimedGpx, 'export.zip': 'PK\x03\x04' }, 'Import more');
    await expect(app.getText('No new runs')).toBeVisible();
    await capture('runImportRejected');

    await openFromOtherApp(app, 'export_18204417.zip', createStravaArchive());
    await expect(app.getText('Import runs?')).toBeVisible();
    await capture('runImportPrompt');
    await app.tapDialogButton('Import');
    await expect(app.getText('2 runs and 1 walk imported')).toBeVisible();
    await capture('runImportArchive');
  },
};
