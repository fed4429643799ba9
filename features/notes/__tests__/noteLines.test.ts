import { listTaskLines, toTaskParams } from '../noteLines';

it.each(['- Buy oats', '  • Buy oats', '2. Buy oats', '- [ ] Buy oats', '[x] Buy oats'])(
  'removes the list marker of %j',
  (line) => {
    expect(listTaskLines(line, 0)).toEqual(['Buy oats']);
  },
);

it('keeps a number that starts the text', () => {
  expect(listTaskLines('2.5 km easy', 0)).toEqual(['2.5 km easy']);
});

it('offers the lines around the cursor in a long note', () => {
  const body = Array.from({ length: 200 }, (_, index) => `Line ${index}`).join('\n');

  const lines = listTaskLines(body, body.indexOf('ne 100'));

  expect([lines[0], lines.at(-1)]).toEqual(['Line 80', 'Line 119']);
});

it('keeps a line that is too long for a title in the notes', () => {
  expect(toTaskParams('a'.repeat(150))).toEqual({ title: 'a'.repeat(140), notes: 'a'.repeat(150) });
});
