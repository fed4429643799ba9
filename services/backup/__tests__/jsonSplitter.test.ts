import fc from 'fast-check';

import { JsonSplitter, MAX_VALUE_LENGTH } from '../jsonSplitter';

const LONG_STRING = JSON.stringify('x'.repeat(200_000));
const LONG_OBJECT_LIST = `{"b":${LONG_STRING}},`.repeat(3);

function splitMembers(json, chunkLength = 50_000) {
  const splitter = new JsonSplitter();
  const members = [];
  for (let offset = 0; offset < json.length; offset += chunkLength) {
    members.push(...splitter.write(json.slice(offset, offset + chunkLength)));
  }
  return [...members, splitter.end()];
}

it('yields the members that JSON.parse finds, for any chunk length and indentation', () => {
  const text = fc.string({ unit: fc.constantFrom(...'a"\\,[]{}\n') });
  const root = fc.dictionary(text, fc.oneof(text, fc.jsonValue()), { minKeys: 1 });
  fc.assert(
    fc.property(root, fc.integer({ min: 1, max: 40 }), fc.nat(4), (value, chunkLength, indent) => {
      const json = JSON.stringify(value, null, indent);

      const entries = splitMembers(json, chunkLength).map(({ key, value }) => [key, value]);

      expect(entries).toEqual(Object.entries(JSON.parse(json)));
    }),
  );
});

it('yields a long array in slices that together hold every element', () => {
  const elements = Array.from({ length: 15_000 }, (_, index) => ({ index, list: [1, '],'] }));

  const members = splitMembers(JSON.stringify({ elements }));

  expect(members.map((member) => member.isContinuation)).toEqual([false, true, true, true]);
  expect(members.flatMap((member) => member.value)).toEqual(elements);
});

it.each([
  ['objects', { text: 'x' }],
  ['nested objects', { template: { text: 'x' }, rule: 'daily' }],
  ['strings that look like the end of an object', { text: '},{"text":"},' }],
])('keeps two long arrays of %s apart', (_, element) => {
  const root = { first: Array(30_000).fill(element), second: Array(29_000).fill(element) };
  const output = { first: [], second: [] };

  for (const { key, value } of splitMembers(JSON.stringify(root))) {
    output[key] = output[key].concat(value);
  }

  expect(JSON.stringify(output)).toBe(JSON.stringify(root));
});

it('does not slice a long object', () => {
  expect(splitMembers(`{"a":{"b":${LONG_STRING},"c":1}}`)).toHaveLength(1);
});

it.each([
  ['a root array', '[1,2]'],
  ['text that is not JSON', '<gpx>'],
  ['a comma after the last member', '{"a":1,}'],
  ['a missing comma', '{"a":1 "b":2}'],
  ['text after the root', '{"a":1} x'],
  ['a second root', '{"a":1}{"b":2,"c":3}'],
  ['mismatched brackets', '{"a":[1},"b":2}'],
  ['a comma after the last element of a sliced array', `{"a":[${LONG_STRING},]}`],
  ['a comma before the first element of a sliced array', `{"a":[${' '.repeat(200_000)},1]}`],
  ['a comma after the last object of a sliced array', `{"a":[${LONG_OBJECT_LIST}]}`],
  ['two commas in a sliced array', `{"a":[${LONG_OBJECT_LIST},${LONG_OBJECT_LIST}{}]}`],
])('rejects %s as malformed', (_, json) => {
  expect(() => splitMembers(json)).toThrow('JSON input is malformed');
});

it('rejects every proper prefix of a document as truncated', () => {
  const json = '{"a":[{"b":"}\\""},2],"c":null}';
  for (let length = 1; length < json.length; length += 1) {
    expect(() => splitMembers(json.slice(0, length))).toThrow('JSON input is truncated');
  }
});

it('rejects a value longer than MAX_VALUE_LENGTH', () => {
  const json = `{"a":"${'x'.repeat(MAX_VALUE_LENGTH)}"}`;

  expect(() => splitMembers(json, json.length)).toThrow('JSON input is oversized');
});
