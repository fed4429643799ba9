import fc from 'fast-check';

import { parseTaskTitle } from '../parseTaskTitle';

const CONTEXT = {
  // A Thursday.
  today: '2027-01-21',
  lifeAreas: [
    { id: 'health', name: 'Health' },
    { id: 'projects', name: 'Side projects' },
    { id: 'family', name: 'Семья' },
  ],
  categories: [{ id: 'yoga', name: 'Yoga' }],
  hasActivity: false,
};

const createWeekly = (...weekdays) => ({ rule: 'weekly', weekdays });
const createInterval = (intervalDays) => ({ rule: 'everyN', intervalDays });
const createRun = (distanceMeters) => ({ kind: 'run', distanceMeters });

describe('parseTaskTitle', () => {
  it.each([
    ['Call the bank tomorrow !high', 'Call the bank', { dueDate: '2027-01-22', priority: 'high' }],
    ['Pay rent today', 'Pay rent', { dueDate: '2027-01-21' }],
    ['Bins out tonight', 'Bins out', { dueDate: '2027-01-21' }],
    ['Dentist on 3 March', 'Dentist', { dueDate: '2027-03-03' }],
    ['Renew passport Jan 5', 'Renew passport', { dueDate: '2028-01-05' }],
    ['File taxes by Friday', 'File taxes', { dueDate: '2027-01-22' }],
    ['Market on Sun', 'Market', { dueDate: '2027-01-24' }],
    ['Team lunch Thursday', 'Team lunch', { dueDate: '2027-01-21' }],
    ['Review next Monday', 'Review', { dueDate: '2027-01-25' }],
    ['Chase the invoice in 3 days', 'Chase the invoice', { dueDate: '2027-01-24' }],
    ['Book the MOT next week', 'Book the MOT', { dueDate: '2027-01-28' }],
    ['Submit 2027-02-01', 'Submit', { dueDate: '2027-02-01' }],
    ['Tomorrow: call May', 'call May', { dueDate: '2027-01-22' }],
    ['Call the vet tomorrow at 3pm', 'Call the vet at 3pm', { dueDate: '2027-01-22' }],
    ['Buy sun cream on Saturday', 'Buy sun cream', { dueDate: '2027-01-23' }],
    ['Gym every Mon and Thu', 'Gym', { repeat: createWeekly(1, 4) }],
    ['Swim every fri, mon & wed', 'Swim', { repeat: createWeekly(1, 3, 5) }],
    ['Choir on Tuesdays', 'Choir', { repeat: createWeekly(2) }],
    ['Bake every weekend', 'Bake', { repeat: createWeekly(6, 7) }],
    ['Plan meals weekly', 'Plan meals', { repeat: createWeekly(4) }],
    ['Hoover every week from Sunday', 'Hoover', { repeat: createWeekly(7), dueDate: '2027-01-24' }],
    ['Stretch every day', 'Stretch', { repeat: { rule: 'daily' } }],
    ['Floss daily !low', 'Floss', { repeat: { rule: 'daily' }, priority: 'low' }],
    ['Stand-up every weekday', 'Stand-up', { repeat: { rule: 'weekdays' } }],
    ['Water plants every 3 days', 'Water plants', { repeat: createInterval(3) }],
    ['Change sheets every other week', 'Change sheets', { repeat: createInterval(14) }],
    ['!MED Reply to the landlord', 'Reply to the landlord', { priority: 'medium' }],
    ['Ship it #side-projects', 'Ship it', { lifeAreaId: 'projects' }],
    ['Позвонить маме #семья', 'Позвонить маме', { lifeAreaId: 'family' }],
    [
      'Run 5 km on Saturday #health',
      'Run',
      { dueDate: '2027-01-23', lifeAreaId: 'health', activity: createRun(5000) },
    ],
    ['Easy 7,5k run', 'Easy run', { activity: createRun(7500) }],
    ['Jog 3 miles', 'Jog', { activity: createRun(4828) }],
    ['Morning run tomorrow', 'Morning run', { dueDate: '2027-01-22', activity: createRun(null) }],
    ['Meditate for 10 minutes', 'Meditate for 10 minutes', { activity: { kind: 'meditation' } }],
    ['Yoga class', 'Yoga class', { activity: { kind: 'training', categoryId: 'yoga' } }],
  ])('reads "%s"', (typedTitle, title, fields) => {
    expect(parseTaskTitle(typedTitle, CONTEXT)).toEqual({ title, ...fields });
  });

  it.each([
    'Call May',
    'Buy sun cream',
    'Email April about the march',
    'Study for the SAT',
    'Run errands',
    'School run',
    'Drive 5 km to the depot',
    'Run 500 km',
    'Buy a yoga mat',
    'Order a meditation cushion',
    'Daily report template',
    'Prepare Friday’s meeting',
    'Black Friday shopping list',
    'Notes from last Monday',
    'Add 1/2 cup of flour',
    'Read for 30 minutes',
    'Rent a van for 2 days',
    'Call at 5pm',
    'Do it now',
    'Fix bug #42',
    'Aim high!',
    'Service the car every 400 days',
    'Book club every other Monday',
    'tomorrow',
    '',
  ])('suggests nothing for "%s"', (typedTitle) => {
    expect(parseTaskTitle(typedTitle, CONTEXT)).toBeNull();
  });

  it('suggests no activity for a task that has one', () => {
    expect(parseTaskTitle('Run', { ...CONTEXT, hasActivity: true })).toBeNull();
  });

  it('suggests a distance for a task that has an activity', () => {
    expect(parseTaskTitle('Run 5 km', { ...CONTEXT, hasActivity: true })).toEqual({
      title: 'Run',
      activity: createRun(5000),
    });
  });

  it('repeats "weekly" on the weekday of the date in the form', () => {
    expect(parseTaskTitle('Bake weekly', { ...CONTEXT, dueDate: '2027-01-23' }).repeat).toEqual(
      createWeekly(6),
    );
  });

  it('never suggests an empty title', () => {
    const wordArbitrary = fc.oneof(
      fc.constantFrom('every', 'Mon', 'tomorrow', '!high', '#health', 'run', '5 km', 'on', ','),
      fc.string({ maxLength: 4 }),
    );
    fc.assert(
      fc.property(fc.array(wordArbitrary), (words) => {
        expect(parseTaskTitle(words.join(' '), CONTEXT)?.title).not.toBe('');
      }),
    );
  });
});
