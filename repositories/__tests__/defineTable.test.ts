import * as v from 'valibot';

import { defineTable } from '../defineTable';

const TABLE = defineTable({
  name: 'Item',
  schema: v.object({
    name: v.string(),
    isPinned: v.optional(v.boolean(), false),
    tags: v.nullable(v.pipe(v.array(v.string()), v.minLength(1))),
  }),
  deriveColumns: ({ name }) => ({ nameKey: name.toLowerCase() }),
});

it('lists the fields as columns', () => {
  expect(TABLE.columns).toBe('name, isPinned, tags');
});

it('encodes a record with its derived columns', () => {
  expect(TABLE.toRow({ name: 'Oats', isPinned: true, tags: ['food'] })).toEqual({
    name: 'Oats',
    isPinned: 1,
    tags: '["food"]',
    nameKey: 'oats',
  });
});

it('decodes the fields of a row', () => {
  expect(TABLE.toRecord({ name: 'Oats', isPinned: 0, tags: '["food"]', nameKey: 'oats' })).toEqual({
    name: 'Oats',
    isPinned: false,
    tags: ['food'],
  });
});

it('stores null as NULL in a JSON column', () => {
  expect(TABLE.toColumns({ tags: null })).toEqual({ tags: null });
});

it('ignores a property that is not a field', () => {
  expect(TABLE.toColumns({ name: 'Oats', date: '2027-01-11' })).toEqual({ name: 'Oats' });
});
