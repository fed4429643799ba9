import { openNewTask, pickOption } from '../support/planner';
import { holdToEnd, openRunSetup, prepareRoute, startRun } from '../support/recording';
import { expect } from '../support/test';

export const WORKOUT_SCENES = {
  async showWorkout(app, capture) {
    await prepareRoute(app, '5 km');
    await openRunSetup(app);
    await app.selectOption('Time');
    await capture('timeSetup');

    await app.selectOption('Intervals');
    await capture('intervalSetup');

    await app.tapButton(/^Warm up/);
    await capture('stepSheet');

    await app.tapDialogButton('Done');
    await app.tapButton('Start');
    await expect(app.getButton('Pause')).toBeVisible();
    await app.advanceSeconds(1050);
    await capture('fastStep');

    await app.tapButton(/^Next step/);
    await app.advanceSeconds(20);
    await capture('recoveryStep');

    await holdToEnd(app);
    await app.getControl('group', /^Fast 3/).scrollIntoViewIfNeeded();
    await capture('steps');
  },

  async showWorkoutTask(app, capture) {
    await openNewTask(app, 'Track session');
    await pickOption(app, 'Activity', 'Run');
    await app.selectOption('Intervals');
    await app.getButton(/^Cool down/).scrollIntoViewIfNeeded();
    await capture('editor');
  },

  async showAutoPause(app, capture) {
    await app.updateSettings({ autoPause: true });
    await startRun(app, { routeName: '3 km with a stop' });
    await app.advanceSeconds(500);
    await capture('autoPaused');
  },
};
