import { openPlanAhead } from '../support/planAhead';
import { quickAddTask } from '../support/planner';
import { openPlanForm, setWeeklyKilometers } from '../support/racePlan';
import { openWeeklyReview } from '../support/review';
import { expect } from '../support/test';

export const RACE_PLAN_SCENES = {
  async visitRacePlan(app, capture) {
    await app.loadDemoData();
    for (const name of ['Shop', 'Cook', 'Bake', 'Iron', 'Pack', 'Vote']) {
      await quickAddTask(app, `${name} on 31 January`);
    }
    await app.getText('Added to Sun 31 Jan').tap();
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
    await capture('busyDay');

    await app.setTime('2027-02-04T09:00:00Z');
    await expect(app.getButton('Rebuild the plan')).toBeVisible();
    await capture('missedWeek');

    await app.tapButton('Back');
    await expect(app.getButton('Start Intervals')).toBeVisible();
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
};
