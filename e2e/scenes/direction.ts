import { addLifeArea } from '../support/direction';
import { expect } from '../support/test';

const LONG_NAME = 'Friends, neighbours and my community too';
const LONG_DESCRIPTION =
  'Say yes to the allotment days, call someone every week, and have people round for dinner even when the house is a mess.';
const LONG_MISSION = 'Do careful work, and be there for the people I love. '.repeat(38).trim();

export const DIRECTION_SCENES = {
  async visitRoadmap(app, capture) {
    await app.openTab('Direction');
    await expect(app.getText('No life areas yet')).toBeVisible();
    await capture('empty');

    await app.loadDemoData();
    await expect(app.getButton(/^Health/)).toBeVisible();
    await capture('filled');

    await app.tapButton(/^Health/);
    await expect(app.getButton('Add task')).toBeVisible();
    await capture('lifeArea');

    await app.tapButton('Edit life area');
    await app.tapButton('Delete life area');
    await capture('confirmDelete');
  },

  async visitLifeAreaForm(app, capture) {
    await app.openTab('Direction');
    await app.tapButton('Add life area');
    await app.tapButton('Save');
    await expect(app.getText('Give this life area a name.')).toBeVisible();
    await capture('invalid');

    await app.tapButton('Close');
    await addLifeArea(app, LONG_NAME, LONG_DESCRIPTION);
    await app.tapButton(/^Friends/);
    await expect(app.getText('No tasks here yet')).toBeVisible();
    await capture('emptyArea');
  },

  async visitMission(app, capture) {
    await app.openTab('Direction');
    await addLifeArea(app, LONG_NAME, LONG_DESCRIPTION);
    await app.tapButton('Write your mission');
    await expect(app.getField('Mission')).toBeVisible();
    await capture('empty');

    await app.getField('Mission').fill(LONG_MISSION);
    await capture('tooLong');

    await app.getField('Mission').fill(LONG_MISSION.slice(0, 2000));
    await app.tapButton('Done');
    await expect(app.getButton(/^Mission, /)).toBeVisible();
    await capture('longText');
  },
};
