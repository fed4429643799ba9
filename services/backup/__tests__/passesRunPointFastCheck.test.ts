import fc from 'fast-check';
import * as v from 'valibot';

import { ENTITIES } from '@/repositories/backup/entities';

import { passesRunPointFastCheck } from '../passesRunPointFastCheck';

const RUN_ID = '00000000-0000-4000-8000-000000000010';
const POINT = { runId: RUN_ID, t: 1799571600000, lat: 51.4, lon: -0.2, accuracyM: 6, segment: 0 };
const EDGE_VALUES = [undefined, null, '1', -181, -91, -1, 0.5, 30.1, 91, 181, 1e15, 1e16, Infinity];

it.each([6, null])('passes a point with accuracyM %s', (accuracyM) => {
  expect(passesRunPointFastCheck({ ...POINT, accuracyM }, RUN_ID)).toBe(true);
});

it.each(Object.keys(ENTITIES.RunPoint.schema.entries))(
  'passes no value of %s that the schema rejects or changes',
  (fieldName) => {
    const property = fc.property(fc.jsonValue(), (value) => {
      const point = { ...POINT, [fieldName]: value };
      if (passesRunPointFastCheck(point, RUN_ID)) {
        expect(v.parse(ENTITIES.RunPoint.schema, point)).toEqual(point);
      }
    });

    fc.assert(property, { examples: EDGE_VALUES.map((value) => [value]) });
  },
);
