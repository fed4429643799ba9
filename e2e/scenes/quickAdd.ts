import { getTaskButton, quickAddTask, selectDay, swipeTask } from '../support/planner';
import { expect } from '../support/test';

export const QUICK_ADD_SCENES = {
  async visitQuickAdd(app, capture) {
    await app.loadDemoData();
    const field = app.getField('Add a task');
    await field.fill('Pay rent on the 1st every month 9am #money');
    await expect(app.getButton('Remove Monthly on the 1st')).toBeVisible();
    await capture('chips');
    await field.fill(`- Oats\n- Milk\n- ${'Limes, '.repeat(21)}`);
    await expect(app.getText('Task 3: Use 140 characters or fewer.')).toBeVisible();
    await capture('invalidList');
    await quickAddTask(app, 'Dentist 14:30 !high');
    await swipeTask(app, 'Evening run');
    await expect(app.getButton('Pick a day')).toBeInViewport({ ratio: 1 });
    await capture('swipedRow');
    await getTaskButton(app, 'Write the proposal').tap();
    await expect(app.getField('Item 1')).toBeVisible();
    await capture('checklist');
    await app.tapButton('Close');
    await selectDay(app, '20 January');
    await expect(app.getButton('Back to today')).toBeVisible();
    await capture('otherDay');
  },
};
