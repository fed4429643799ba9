import { readQuickAddText } from '../readQuickAddText';

const SELECTED_DATE = '2027-01-25';
const CONTEXT = { today: '2027-01-21', lifeAreas: [], categories: [] };

function readText(text, removedDetails = {}) {
  return readQuickAddText(text, { date: SELECTED_DATE, context: CONTEXT, removedDetails });
}

const listTasks = (...args) => readText(...args).lines.map(({ task }) => task);

it('adds to the selected day', () => {
  expect(listTasks('Shop')).toEqual([{ title: 'Shop', dueDate: SELECTED_DATE }]);
});

it('applies typed details by default', () => {
  expect(listTasks('Shop tomorrow !high')).toEqual([
    { title: 'Shop', dueDate: '2027-01-22', priority: 'high' },
  ]);
});

it('returns the words of a removed detail to the title', () => {
  expect(listTasks('Shop tomorrow !high', { dueDate: 'tomorrow' })).toEqual([
    { title: 'Shop tomorrow', dueDate: SELECTED_DATE, priority: 'high' },
  ]);
});

it('applies a removed detail again after its words change', () => {
  expect(listTasks('Shop today', { dueDate: 'tomorrow' })).toEqual([
    { title: 'Shop', dueDate: '2027-01-21' },
  ]);
});

it.each([
  ['dashes', '- Oats\n- Milk'],
  ['bullets and Windows line breaks', '• Oats\r\n\r\n\t◦ Milk\r\n'],
  ['numbers', '1. Oats\n2) Milk'],
  ['Markdown checkboxes', '- [ ] Oats\n* [x] Milk\n- [ ]'],
  ['checkbox symbols', '☐ Oats\n✔️ Milk'],
])('reads a list with %s', (_, text) => {
  expect(listTasks(text).map(({ title }) => title)).toEqual(['Oats', 'Milk']);
});

it.each(['-5 degrees wash', '1.5 litres of milk', '[draft] Report'])(
  'keeps the start of "%s"',
  (title) => {
    expect(listTasks(title)[0].title).toBe(title);
  },
);

it('names the line that is too long', () => {
  expect(readText(`Oats\n${'a'.repeat(141)}`).validationError).toBe(
    'Task 2: Use 140 characters or fewer.',
  );
});

it('rejects more than 100 lines', () => {
  expect(readText('Oats\n'.repeat(101)).validationError).toBe('Add up to 100 tasks at a time.');
});
