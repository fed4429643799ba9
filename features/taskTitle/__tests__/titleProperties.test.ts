import fc from 'fast-check';

import { applyTitleDetails } from '../applyTitleDetails';
import { parseTaskTitle } from '../parseTaskTitle';
import { CONTEXT, readTitle, TODAY } from './support';

describe('for any title', () => {
  const PHRASES = (
    'every|every other|Mon|Friday|Mon/Wed|Mon-Fri|tomorrow|someday|on|by|in|at|for|the|a|except|' +
    'daily|every day|every month|weekly|1st|3 March|10|14|9am|14:30|!high|#health|#new|run|' +
    'Meditate|5 km|10 min|6x800m|days|morning|,|:|-'
  ).split('|');
  const FILLERS = ['invoice', 'Sam', '42b', 'café', 'маме', '🎉'];
  const titleArbitrary = fc
    .array(fc.oneof(fc.constantFrom(...PHRASES), fc.constantFrom(...FILLERS)), { maxLength: 7 })
    .map((phrases) => phrases.join(' '));
  const kindsArbitrary = fc.subarray([
    'dueDate',
    'repeat',
    'time',
    'priority',
    'lifeAreaId',
    'activity',
  ]);
  const listWords = (text) => (text.match(/[^\s,:-]+/g) ?? []).sort();

  it('each word is in the title or in exactly one applied detail', () => {
    fc.assert(
      fc.property(titleArbitrary, kindsArbitrary, (typedTitle, kinds) => {
        const parsedTitle = parseTaskTitle(typedTitle, CONTEXT);
        const { title } = applyTitleDetails(parsedTitle, kinds, TODAY);
        const detailTexts = kinds.map((kind) => parsedTitle.details[kind]?.text ?? '');

        expect(listWords([title, ...detailTexts].join(' '))).toEqual(listWords(typedTitle));
      }),
      { numRuns: 2000 },
    );
  });

  it('no detail takes an ordinary word', () => {
    fc.assert(
      fc.property(titleArbitrary, (typedTitle) => {
        const listFillers = (text) => listWords(text).filter((word) => FILLERS.includes(word));

        expect(listFillers(readTitle(typedTitle).title)).toEqual(listFillers(typedTitle));
      }),
      { numRuns: 1000 },
    );
  });

  it('a number beside a relative date stays in the title', () => {
    const dateArbitrary = fc.constantFrom('tomorrow', 'on Friday', 'next Monday', 'in 3 days');
    fc.assert(
      fc.property(dateArbitrary, fc.nat(2400), fc.boolean(), (date, number, isDateFirst) => {
        const typedTitle = isDateFirst ? `Pay ${date} ${number}` : `Pay ${number} ${date}`;

        expect(readTitle(typedTitle).title).toBe(`Pay ${number}`);
      }),
    );
  });

  it('the title is empty only if nothing was typed', () => {
    fc.assert(
      fc.property(fc.oneof(titleArbitrary, fc.string()), (typedTitle) => {
        expect(readTitle(typedTitle).title === '').toBe(typedTitle.trim() === '');
      }),
      { numRuns: 1000 },
    );
  });
});
