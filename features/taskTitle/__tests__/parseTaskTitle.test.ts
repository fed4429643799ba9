import { createTaskTime } from '@/shared/domain/planner/taskTime';
import { createIntervalWorkout } from '@/shared/domain/recording/workout';

import { applyTitleDetails } from '../applyTitleDetails';
import { parseTaskTitle } from '../parseTaskTitle';
import { CONTEXT, readTitle, TODAY } from './support';

const DAILY = { rule: 'daily' };
const WEEKDAYS = { rule: 'weekdays' };
const createWeekly = (...weekdays) => ({ rule: 'weekly', weekdays });
const createInterval = (intervalDays) => ({ rule: 'everyN', intervalDays });
const createMonthly = (dayOfMonth, intervalMonths = 1) => ({
  rule: 'monthly',
  intervalMonths,
  dayOfMonth,
});
const createNthWeekday = (weekOfMonth, weekday) => ({
  rule: 'monthlyWeekday',
  intervalMonths: 1,
  weekOfMonth,
  weekday,
});
const createRun = (distanceMeters, fields = {}) => ({ kind: 'run', distanceMeters, ...fields });
const createTime = (hour, minute = 0) => createTaskTime(hour * 60 + minute);

describe('a typed date', () => {
  it.each([
    ['Pay invoice 14 on Friday', 'Pay invoice 14', '2027-01-22'],
    ['Tomorrow 10 push ups', '10 push ups', '2027-01-22'],
    ['Dentist in a month', 'Dentist', '2027-02-21'],
    ['Learn Italian someday', 'Learn Italian', null],
    ['Pay rent today', 'Pay rent', '2027-01-21'],
    ['Bins out tonight', 'Bins out', '2027-01-21'],
    ['Dentist on 3 March', 'Dentist', '2027-03-03'],
    ['Dentist on the 3rd of March', 'Dentist', '2027-03-03'],
    ['Dentist Wed 3 March', 'Dentist', '2027-03-03'],
    ['Renew passport Jan 5', 'Renew passport', '2028-01-05'],
    ['File taxes by Friday', 'File taxes', '2027-01-22'],
    ['Market on Sun', 'Market', '2027-01-24'],
    ['Team lunch Thursday', 'Team lunch', '2027-01-21'],
    ['Review next Monday', 'Review', '2027-01-25'],
    ['Review Friday next week', 'Review', '2027-01-29'],
    ['Chase the invoice in 3 days', 'Chase the invoice', '2027-01-24'],
    ['Book the MOT next week', 'Book the MOT', '2027-01-28'],
    ['Submit 2027-02-01', 'Submit', '2027-02-01'],
    ['Send the form by the 5th', 'Send the form', '2027-02-05'],
    ['Pack the day after tomorrow', 'Pack', '2027-01-23'],
    ['Tomorrow: call May', 'call May', '2027-01-22'],
    ['Call May tomorrow about the flat', 'Call May about the flat', '2027-01-22'],
    ['Call the vet tomorrow at 3', 'Call the vet at 3', '2027-01-22'],
    ['Buy sun cream on Saturday', 'Buy sun cream', '2027-01-23'],
    ['Check in on Monday', 'Check in', '2027-01-25'],
    ['Call flat ٧ in ٣ days', 'Call flat ٧', '2027-01-24'],
    ['Movie night on Friday', 'Movie night', '2027-01-22'],
    ['Call Mum tmrw', 'Call Mum', '2027-01-22'],
    ['Call Mum this evening', 'Call Mum', '2027-01-21'],
    ['Clear the shed this weekend', 'Clear the shed', '2027-01-23'],
    ['Pay tax by the end of the month', 'Pay tax', '2027-01-31'],
    ['Haircut wed', 'Haircut', '2027-01-27'],
    ['Haircut Friday the 29th', 'Haircut', '2027-01-29'],
    ['Haircut March the 3rd', 'Haircut', '2027-03-03'],
    ['Haircut in eight weeks', 'Haircut', '2027-03-18'],
    ['Pay rent Feb 1 2500', 'Pay rent 2500', '2027-02-01'],
    ['Party 29 Feb', 'Party', '2028-02-29'],
    ['Party on Tue, February 29th', 'Party', '2028-02-29'],
    ['Print the Monday agenda tomorrow', 'Print the Monday agenda', '2027-01-22'],
  ])('reads "%s"', (typedTitle, title, dueDate) => {
    expect(readTitle(typedTitle)).toEqual({ title, dueDate });
  });
});

describe('a typed repeat', () => {
  it.each([
    ['Standup every Mon-Fri', 'Standup', WEEKDAYS, TODAY],
    ['Standup every Monday to Friday', 'Standup', WEEKDAYS, TODAY],
    ['Gym Mon/Wed/Fri', 'Gym', createWeekly(1, 3, 5), '2027-01-22'],
    ['Gym every day except Sunday', 'Gym', createWeekly(1, 2, 3, 4, 5, 6), TODAY],
    ['Pay rent on the 1st every month', 'Pay rent', createMonthly(1), '2027-02-01'],
    ['Book club every first Monday', 'Book club', createNthWeekday(1, 1), '2027-02-01'],
    ['Bins every other Friday', 'Bins', createInterval(14), '2027-01-22'],
    [
      'Birthday 3 March every year',
      'Birthday',
      { rule: 'yearly', month: 3, dayOfMonth: 3 },
      '2027-03-03',
    ],
    ['Gym every Mon and Thu', 'Gym', createWeekly(1, 4), TODAY],
    ['Gym Mon and Thu every week', 'Gym', createWeekly(1, 4), TODAY],
    ['Swim every fri, mon & wed', 'Swim', createWeekly(1, 3, 5), '2027-01-22'],
    ['Shift every Fri-Mon', 'Shift', createWeekly(1, 5, 6, 7), '2027-01-22'],
    ['Choir on Tuesdays', 'Choir', createWeekly(2), '2027-01-26'],
    ['Bake every weekend', 'Bake', createWeekly(6, 7), '2027-01-23'],
    ['Plan meals weekly', 'Plan meals', createWeekly(4), TODAY],
    ['Hoover every week from Sunday', 'Hoover', createWeekly(7), '2027-01-24'],
    ['Stretch every day', 'Stretch', DAILY, TODAY],
    ['Plan my day daily except weekends', 'Plan my day', WEEKDAYS, TODAY],
    ['Stand-up every weekday', 'Stand-up', WEEKDAYS, TODAY],
    ['Water plants every 3 days', 'Water plants', createInterval(3), TODAY],
    ['Change sheets every other week', 'Change sheets', createInterval(14), TODAY],
    ['Payroll every 4 weeks on Monday', 'Payroll', createInterval(28), '2027-01-25'],
    ['Budget monthly', 'Budget', createMonthly(21), TODAY],
    ['VAT every 3 months on the 7th', 'VAT', createMonthly(7, 3), '2027-02-07'],
    ['Invoice on the last day of every month', 'Invoice', createMonthly(31), '2027-01-31'],
    ['Rent on the first day of every month', 'Rent', createMonthly(1), '2027-02-01'],
    ['Rent by the 5th of the month', 'Rent', createMonthly(5), '2027-02-05'],
    ['Rent every 15th', 'Rent', createMonthly(15), '2027-02-15'],
    ['Invoice end of every month', 'Invoice', createMonthly(31), '2027-01-31'],
    ['VAT quarterly', 'VAT', createMonthly(21, 3), TODAY],
    ['Cake every 3 March', 'Cake', { rule: 'yearly', month: 3, dayOfMonth: 3 }, '2027-03-03'],
    ['Floss every night', 'Floss', DAILY, TODAY],
    ['Gym Mondays and Thursdays', 'Gym', createWeekly(1, 4), TODAY],
    ['Quiz every last Friday of the month', 'Quiz', createNthWeekday(5, 5), '2027-01-29'],
  ])('reads "%s"', (typedTitle, title, repeat, dueDate) => {
    expect(readTitle(typedTitle)).toEqual({ title, repeat, dueDate });
  });

  it.each(['Cake 29 Feb every year', 'Cake every 29 February', 'Cake yearly on Feb 29'])(
    'starts "%s" on the 28th in a year without a leap day',
    (typedTitle) => {
      const repeat = { rule: 'yearly', month: 2, dayOfMonth: 29 };

      expect(readTitle(typedTitle)).toEqual({ title: 'Cake', repeat, dueDate: '2027-02-28' });
    },
  );

  it('repeats "weekly" on the weekday of the default date', () => {
    expect(readTitle('Bake weekly', '2027-01-23').repeat).toEqual(createWeekly(6));
  });
});

describe('a typed time', () => {
  it.each([
    ['Dentist 14:30', 'Dentist', { time: createTime(14, 30) }],
    ['Call Mum at 6pm', 'Call Mum', { time: createTime(18) }],
    ['Call Mum at 6:15 p.m.', 'Call Mum', { time: createTime(18, 15) }],
    ['Pills 12am', 'Pills', { time: createTime(0) }],
    ['Lunch at noon', 'Lunch', { time: createTime(12) }],
    ['Flight 05:40', 'Flight', { time: createTime(5, 40) }],
    ['Vet tomorrow 9am', 'Vet', { time: createTime(9), dueDate: '2027-01-22' }],
    ['9am tomorrow vet', 'vet', { time: createTime(9), dueDate: '2027-01-22' }],
    ['Vet tomorrow morning at 9:15', 'Vet', { time: createTime(9, 15), dueDate: '2027-01-22' }],
    ['Dinner tonight at 7:30', 'Dinner', { time: createTime(19, 30), dueDate: TODAY }],
    ['Dinner Sat 7pm', 'Dinner', { time: createTime(19), dueDate: '2027-01-23' }],
    ['Nap this afternoon at 2:30', 'Nap', { time: createTime(14, 30), dueDate: TODAY }],
    ['Morning swim 6:30', 'Morning swim', { time: createTime(6, 30) }],
    ['Dentist Thursday 14:30', 'Dentist', { time: createTime(14, 30), dueDate: TODAY }],
    [
      'Pay rent on the 1st every month 9am',
      'Pay rent',
      { time: createTime(9), repeat: createMonthly(1), dueDate: '2027-02-01' },
    ],
  ])('reads "%s"', (typedTitle, title, fields) => {
    expect(readTitle(typedTitle)).toEqual({ title, ...fields });
  });
});

describe('a typed part of a day', () => {
  it.each([
    ['Call Sam tomorrow morning', 9, { dueDate: '2027-01-22' }],
    ['Call Sam on Monday afternoon', 14, { dueDate: '2027-01-25' }],
    ['Call Sam Sat night !high', 20, { dueDate: '2027-01-23', priority: 'high' }],
    ['Call Sam every Sunday evening', 18, { dueDate: '2027-01-24', repeat: createWeekly(7) }],
  ])('reads "%s" as %i:00 without a reminder', (typedTitle, hour, fields) => {
    const time = { minuteOfDay: hour * 60, reminderLeadMinutes: null };

    expect(readTitle(typedTitle)).toEqual({ title: 'Call Sam', time, ...fields });
  });
});

describe('a typed activity', () => {
  it.each([
    ['Easy 7,5k run', 'Easy run', createRun(7500)],
    ['Jog 3 miles', 'Jog', createRun(4828)],
    ['Run 5K', 'Run', createRun(5000)],
    ['Run 3.1 mi', 'Run', createRun(5000)],
    ['Run 13.1 miles', 'Run', createRun(21_098)],
    ['Run a half marathon', 'Run a half marathon', createRun(21_098)],
    ['Marathon', 'Marathon', createRun(42_195)],
    ['Morning run', 'Morning run', createRun(null)],
    ['Easy run 40 min', 'Easy run', createRun(null, { durationSeconds: 2400 })],
    ['Long run for 1.5 hours', 'Long run', createRun(null, { durationSeconds: 5400 })],
    [
      'Intervals 6x800m',
      'Intervals',
      createRun(null, { workout: createIntervalWorkout(6, { kind: 'distance', meters: 800 }) }),
    ],
    [
      'Hill repeats 8 × 90 s',
      'Hill repeats',
      createRun(null, { workout: createIntervalWorkout(8, { kind: 'time', seconds: 90 }) }),
    ],
    ['Meditate', 'Meditate', { kind: 'meditation' }],
    ['Meditate 10 min', 'Meditate', { kind: 'meditation', minutes: 10 }],
    ['Meditate for 10 minutes', 'Meditate', { kind: 'meditation', minutes: 10 }],
    ['Meditate 10m', 'Meditate', { kind: 'meditation', minutes: 10 }],
    ['Yoga class', 'Yoga class', { kind: 'training', categoryId: 'yoga' }],
    ['Yoga 30 min', 'Yoga 30 min', { kind: 'training', categoryId: 'yoga' }],
  ])('reads "%s"', (typedTitle, title, activity) => {
    expect(readTitle(typedTitle)).toEqual({ title, activity });
  });
});

describe('a typed tag', () => {
  it.each([
    ['!MED Reply to the landlord', 'Reply to the landlord', { priority: 'medium' }],
    ['Floss daily !low', 'Floss', { repeat: DAILY, dueDate: TODAY, priority: 'low' }],
    ['Ship it #side-projects', 'Ship it', { lifeAreaId: 'projects' }],
    ['Позвонить маме #семья', 'Позвонить маме', { lifeAreaId: 'family' }],
    [
      'Run 5 km on Saturday #health',
      'Run',
      { dueDate: '2027-01-23', lifeAreaId: 'health', activity: createRun(5000) },
    ],
    ['Weed tomorrow #garden', 'Weed #garden', { dueDate: '2027-01-22' }],
  ])('reads "%s"', (typedTitle, title, fields) => {
    expect(readTitle(typedTitle)).toEqual({ title, ...fields });
  });

  it.each([
    ['Weed #back-garden', 'Back garden'],
    ['Stretch #health', undefined],
    ['Fix bug #42', undefined],
  ])('offers for "%s" the new life area %s', (typedTitle, expectedName) => {
    expect(parseTaskTitle(typedTitle, CONTEXT).newLifeAreaName).toBe(expectedName);
  });
});

it.each([
  'Gym 3 times a week',
  'Watch Saturday Night Live',
  'Prepare slides for Monday meeting',
  'Prepare slides for Monday meeting at 9am',
  'Call May',
  'Buy sun cream',
  'Email April about the march',
  'Study for the SAT',
  'Run errands',
  'School run',
  'Drive 5 km to the depot',
  'Run 500 km',
  'Meditate 900 min',
  'Buy 6x800m cable',
  'Marathon training',
  'Buy a yoga mat',
  'Order a meditation cushion',
  'Daily report template',
  'Prepare Friday’s meeting',
  'Black Friday shopping list',
  'Buy a gift for Cyber Monday',
  'Email Sam re Friday',
  'Get some sun',
  'Notes from last Monday',
  'Add 1/2 cup of flour',
  'Read for 30 minutes',
  'Rent a van for 2 days',
  'Do it now',
  'Fix bug #42',
  'Aim high!',
  'Read John 3:16',
  'Aim for 5k in 22:30',
  'Book the 9am flight',
  'Meet on the 3rd floor',
  'tomorrow',
  '',
])('leaves "%s" unchanged', (typedTitle) => {
  expect(readTitle(typedTitle)).toEqual({ title: typedTitle });
});

it.each([
  'Service the car every 400 days',
  'Gym every day except holidays',
  'Gym every day until Friday',
  'Antibiotics every day for 7 days',
  'Pills twice daily',
  'Pills every day at 8am and 8pm',
  'Swim every other Mon and Thu',
  'Pay on the 1st and 15th every month',
  'Pay on the 32nd every month',
  'Club every fifth Monday',
  'Swim every week from March',
  'Call Sam Monday or Tuesday',
  'Trip 3-5 March',
  'Trip Friday to Sunday',
  'Move the dentist from Monday to Friday',
  'Party 2 weeks from Friday',
  'Party on Monday 22 January',
  'Party on 30 February',
  'Party 30 February every year',
  'Party on 5 January 2020',
  'Party 5/2 at 7pm',
  'Workshop 9am to 5pm',
  'Workshop 14:00-15:00',
  'Call Sam tomorrow morning at 8',
  'Call Sam by 8 tomorrow morning',
  'Call Sam tomorrow morning or afternoon',
  'Ask about Friday evening',
  'Swap the Friday night shift',
  'Party on 29 February 2027',
  'Party on Monday 29 February',
  'Gym every day next week',
  'Gym every day ending Friday',
  'Water every 2nd day',
  'Invoice in the middle of every month',
  'Pay myself first every month',
  'Dentist Friday the 23rd',
  'Night feed 3:30',
  'Call around 5pm',
  'Call at 5pm EST',
  'Learn Italian someday at 6pm',
])('sets nothing for the partly understood "%s"', (typedTitle) => {
  expect(readTitle(typedTitle)).toEqual({ title: typedTitle });
});

it('keeps the words of a detail that is not applied, and reads them as nothing else', () => {
  const parsedTitle = parseTaskTitle('Gym every Monday !high', CONTEXT);

  expect(applyTitleDetails(parsedTitle, ['priority'], TODAY)).toEqual({
    title: 'Gym every Monday',
    priority: 'high',
  });
});
