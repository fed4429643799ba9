import type { AppDriver } from './AppDriver';

/** Opens one list of Plan ahead from Today. */
export async function openPlanAhead(app: AppDriver, list: 'Upcoming' | 'Someday' | 'Repeating') {
  await app.tapButton('History');
  await app.tapButton('Repeating tasks');
  await app.selectOption(list);
}
