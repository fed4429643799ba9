import { openPlanAhead } from '../support/planAhead';
import { quickAddTask } from '../support/planner';
import { createHalfMarathonPlan, openPlanForm, setWeeklyKilometers } from '../support/racePlan';
import { openWeeklyReview } from '../support/review';
import { expect } from '../support/test';

export const RACE_PLAN_SCENES = {
  async visitRacePlan(app, capture) {
    await app.loadDemoData();
    for (const name of ['Shop', 'Cook', 'Bake', 'Iron', 'Pack', 'Vote']) {
      await quickAddTask(app, `${name} on 31 January`);
    }
    await expect
      .poll(() => app.selectRows(`SELECT id FROM Task WHERE title = 'Vote'`))
      .toHaveLength(1);
    await app.restart();
    await openPlanForm(app, 'Marathon');
    await expect(app.getText('That date is too near')).toBeVisible();
    await capture('tooNear');

    await app.selectOption('Half');
    await setWeeklyKilometers(app, '28');
    await capture('form');

    await app.tapButton('Preview plan');
    await expect(app.getText('12 weeks')).toBeVisible();
    await capture('preview');

    await app.tapButton('Create plan');
    await app.setTime('2027-01-28T09:00:00Z');
    await expect(app.getButton('Move long run')).toBeVisible();
    await app.getButton('Move long run').scrollIntoViewIfNeeded();
    await capture('busyDay');

    await app.setTime('2027-02-04T09:00:00Z');
    await expect(app.getButton('Rebuild the plan')).toBeVisible();
    await app.getButton('Rebuild the plan').scrollIntoViewIfNeeded();
    await capture('missedWeek');

    await app.tapButton('Back');
    await expect(app.getButton('Start Intervals')).toBeVisible();
    await app.getButton(/^Race plan/).scrollIntoViewIfNeeded();
    await capture('runTab');

    await app.openTab('Today');
    await openPlanAhead(app, 'Upcoming');
    await expect(app.getButton(/^Long run/).first()).toBeVisible();
    await capture('upcoming');

    await app.restart();
    await openWeeklyReview(app);
    await app.getControl('progressbar', /^Race plan, week/).scrollIntoViewIfNeeded();
    await capture('review');
  },

  async visitRacePlanProgress(app, capture) {
    await createHalfMarathonPlan(app);
    await expect(app.getButton('Plan options')).toBeVisible();
    await app.setTime('2027-02-10T09:00:00Z');
    await app.runSql(
      `INSERT INTO Run (id, source, mode, startedAt, endedAt, utcOffsetMinutes, state, movingSeconds, distanceMeters)
       SELECT id, 'manual', 'open', unixepoch(dueDate) * 1000, unixepoch(dueDate) * 1000, 0, 'saved',
         ifnull(activityMeters, 7000) / 3, ifnull(activityMeters, 7000) + 210 FROM Task WHERE dueDate < '2027-02-10'`,
      `UPDATE Task SET completedAt = unixepoch(dueDate) * 1000 WHERE dueDate < '2027-02-10'`,
    );
    await expect(app.getText('8.2 of 33 km')).toBeVisible();
    await capture('thirdWeek');

    await app.tapButton('Plan options');
    await capture('menu');

    await app.restart();
    await app.openTab('Run');
    await app.getButton(/^Race plan/).scrollIntoViewIfNeeded();
    await capture('restDay');
  },

  async visitBeginnerPlan(app, capture) {
    await openPlanForm(app, '5K');
    await app.getControl('checkbox', 'Saturday').tap();
    await app.tapButton('Preview plan');
    await app.getText('15 Feb – 21 Feb').scrollIntoViewIfNeeded();
    await capture('preview');
  },
};
