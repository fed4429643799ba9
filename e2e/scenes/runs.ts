import {
  addWeeklyRuns,
  choosePhoto,
  createPhoto,
  denyPhotos,
  FIVE_KILOMETER_ROW,
  openRunTab,
  openSampleRun,
  selectMenuAction,
} from '../support/runs';

/** A bright sky over a pale field, which is the hardest backdrop for white text. */
function getBrightPhotoColor(x, y) {
  const isField = y > 0.55 + 0.06 * Math.sin(9 * x);
  return isField ? [225 - 60 * y, 225, 150] : [170 + 130 * y, 210 + 60 * y, 250];
}

export const RUN_SCENES = {
  async visitRunList(app, capture) {
    await app.openTab('Run');
    await capture('empty');
    await app.loadDemoData();
    await addWeeklyRuns(app);
    await app.getButton(/^8\.20 km/).waitFor();
    await capture('filled');
    await app.tapButton('Add runs');
    await capture('menu');
    await app.restart();
    await app.runSql(`UPDATE Run SET state = 'finished' WHERE movingSeconds = 1594`);
    await app.openTab('Run');
    await capture('unsaved');
    await app.tapButton(FIVE_KILOMETER_ROW);
    await capture('newBests');
    await app.restart();
    await app.injectFault('overlappingRunId');
    await app.openTab('Run');
    await app.getButton('Try again').waitFor();
    await capture('error');
  },

  async visitRunDetail(app, capture) {
    await openRunTab(app);
    await app.tapButton(FIVE_KILOMETER_ROW);
    await app.getButton('Run options').waitFor();
    await capture('saved');
    await app.tapButton('Run options');
    await capture('menu');
    await app.tapDialogButton('Delete run');
    await capture('delete');
    await app.tapDialogButton('Cancel');
    await app.tapButton('Back');
    await app.tapButton(/^12\.04 km/);
    await app.performGesture(app.getControl('slider', /^Pace over/), { deltaX: 50 });
    await capture('chart');
    await app.selectOption('Elevation');
    await app.getText('Fastest stretches').scrollIntoViewIfNeeded();
    await capture('splits');
    await app.tapButton('Back');
    await app.updateSettings({ units: 'mi' });
    await app.tapButton('Personal bests');
    await app.tapButton(/^Best Half marathon/);
    await capture('longRunInMiles');
    await app.getText('Fastest stretches').scrollIntoViewIfNeeded();
    await capture('fastestStretches');
  },

  async visitRunEditor(app, capture) {
    await openSampleRun(app);
    await app.runSql(
      `UPDATE Run SET source = 'file', feeling = 'good'`,
      `INSERT INTO Run (id, source, mode, startedAt, endedAt, utcOffsetMinutes, state, movingSeconds, distanceMeters)
       SELECT 'other', 'watch', mode, startedAt, endedAt, 0, state, 1601, 5180 FROM Run`,
    );
    await app.getButton('Keep both').waitFor();
    await capture('overlap');
    await selectMenuAction(app, 'Run options', 'Edit run');
    await app.page.getByRole('dialog').waitFor({ state: 'hidden' });
    await capture('form');
    await app.restart();
    await app.runSql(`UPDATE Run SET state = 'finished', distanceMeters = 0 WHERE id = 'other'`);
    await app.openTab('Run');
    await app.tapButton(/Review$/);
    await capture('watchWithoutGps');
    await app.tapButton('Type the distance');
    await capture('typedDistance');
  },

  async visitRunProgress(app, capture) {
    await openRunTab(app);
    await addWeeklyRuns(app);
    await app.tapButton(/^Progress/);
    await app.selectOption('Month');
    await capture('month');
    await app.selectOption('All time');
    await app.getControl('img', /^Distance: 2024/).tap();
    await capture('allTime');
    await app.tapButton('Weekly goal, None');
    await app.getField('Distance a week (km)').fill('30');
    await capture('goalForm');
    await app.tapButton('Save');
    await app.tapButton('Back');
    await capture('goal');
    await app.tapButton('Personal bests');
    await capture('bests');
    await app.selectOption('Year');
    await app.tapButton('Previous year');
    await app.tapButton('Previous year');
    await capture('noBests');
  },

  async visitRunTrim(app, capture) {
    await openSampleRun(app);
    await selectMenuAction(app, 'Run options', 'Trim the end');
    await app.page.getByRole('dialog').waitFor({ state: 'hidden' });
    await capture('whole');
    await app.performGesture(app.getControl('slider', 'End of the run'), { deltaX: 60 });
    await capture('trimmed');
    await app.tapButton('Save');
    await app.getButton('Undo').waitFor();
    await capture('saved');
  },

  async visitTreadmillRun(app, capture) {
    await app.openTab('Run');
    await selectMenuAction(app, 'Add runs', 'Add a treadmill run');
    await app.tapButton('Save');
    await capture('invalid');
    await app.getField('Distance (km)').fill('7.5');
    await app.getField('Minutes').fill('41');
    await app.getField('Seconds').fill('15');
    await capture('filled');
    await app.tapButton('Save');
    await app.tapButton(/^7\.50 km/);
    await capture('detail');
    await app.runSql('DELETE FROM Run');
    await app.getText('This run is gone').waitFor();
    await capture('deleted');
  },

  async visitShareComposer(app, capture) {
    await openSampleRun(app);
    await app.runSql(`UPDATE Run SET name = 'Park and back', elevationGainMeters = 148`);
    await app.tapButton('Share image');
    await capture('plain');
    await choosePhoto(app, createPhoto(getBrightPhotoColor));
    await app.getControl('switch', 'Show the route').tap();
    await app.getControl('switch', 'Show the name').tap();
    await app.getControl('switch', 'Show the climb').tap();
    await app.selectOption('Middle');
    await app.getControl('img', /^Share image/).scrollIntoViewIfNeeded();
    await capture('photo');
    await denyPhotos(app);
    await app.selectOption('Top');
    await app.tapButton('Change photo');
    await app.getControl('img', /^Share image/).scrollIntoViewIfNeeded();
    await capture('denied');
  },
};
