import type { AppDriver } from './AppDriver';

/** Takes five taps from any tab. */
export async function openPlanForm(app: AppDriver, raceName: string) {
  await app.openTab('Run');
  await app.tapButton('Add runs');
  await app.tapDialogButton(/^Train for a race/);
  await app.tapButton('Make a plan');
  await app.selectOption(raceName);
}

export async function setWeeklyKilometers(app: AppDriver, text: string) {
  await app.getField('Your kilometres a week now').fill(text);
}

/** Takes eight taps, with the one on the field. The race is twelve weeks ahead. */
export async function createHalfMarathonPlan(app: AppDriver) {
  await openPlanForm(app, 'Half');
  await setWeeklyKilometers(app, '28');
  await app.tapButton('Preview plan');
  await app.tapButton('Create plan');
}
