import fc from 'fast-check';

import { UserError } from '@/shared/utils/errors';
import { readFixture } from '@/dev/testing/readFixture';

import {
  createSampleServices,
  dumpTables,
  editFixture,
  restoreContent,
  selectRows,
} from './support';

const FIXTURE_BYTES = readFixture('backup-v1.json');
const FIXTURE_JSON = FIXTURE_BYTES.toString();
const UNKNOWN_ID = '99999999-9999-4999-8999-999999999999';

describe.each([
  ['an empty file', '', 'This file is empty'],
  ['half a backup', FIXTURE_JSON.slice(0, FIXTURE_JSON.length / 2), 'This file is incomplete'],
  [
    'a backup without its last brace',
    FIXTURE_JSON.trimEnd().slice(0, -1),
    'This file is incomplete',
  ],
  ['XML', '<?xml version="1.0"?><gpx></gpx>', 'isn’t a Daystride backup'],
  ['a PNG', Uint8Array.of(0x89, 0x50, 0x4e, 0x47), 'isn’t a Daystride backup'],
  ['an empty object', '{}', 'isn’t a Daystride backup'],
  ['JSON of another app', '{"version":7,"Task":[{"name":"x"}]}', 'isn’t a Daystride backup'],
  ['a newer version', editFixture((backup) => (backup.version = 3)), 'a newer version'],
  [
    'a newer version that is declared after its records',
    '{"Task":[{"shape":"new"}],"format":"daystride-backup","version":3}',
    'a newer version',
  ],
  ['no version', editFixture((backup) => delete backup.version), 'it has no valid “version”'],
  ['no export time', editFixture((backup) => delete backup.exportedAt), 'no valid “exportedAt”'],
  ['a syntax error', FIXTURE_JSON.replace('"priority":', '"priority"'), 'isn’t valid JSON'],
  ['a missing list', editFixture((backup) => delete backup.Note), 'its “Note” list is missing'],
  [
    'a repeated list',
    FIXTURE_JSON.replace('"Note":', '"Note":[],"Note":'),
    '“Note” list appears twice',
  ],
  ['a list that is an object', editFixture((backup) => (backup.Note = {})), '“Note” isn’t a list'],
  ['a null record', editFixture((backup) => backup.Note.push(null)), 'Note 2 isn’t a record'],
  [
    'a missing field',
    editFixture((backup) => delete backup.Task[1].title),
    'Task 2 has no “title”',
  ],
  [
    'a value out of range',
    editFixture((backup) => (backup.RunPoint[4].lat = 91)),
    'RunPoint 5 has an invalid “lat”',
  ],
  [
    'an effort over a distance that has no personal best',
    editFixture((backup) => (backup.RunEffort[0].distanceMeters = 1234)),
    'RunEffort 1 has an invalid “distanceMeters”',
  ],
  [
    'a run that has not ended',
    editFixture((backup) => Object.assign(backup.Run[0], { state: 'recording', endedAt: null })),
    'Run 1 has an invalid “endedAt”',
  ],
  [
    'a repeated id',
    editFixture((backup) => backup.Note.push(backup.Note[0])),
    'the same Note twice',
  ],
  [
    'names that differ only in case',
    editFixture(({ LifeArea }) =>
      LifeArea.push({ ...LifeArea[0], id: UNKNOWN_ID, name: 'HEALTH' }),
    ),
    'the same LifeArea twice',
  ],
  [
    'a weekly series without weekdays',
    editFixture((backup) => (backup.RepeatSeries[0].weekdays = [])),
    'one RepeatSeries has values that contradict each other',
  ],
  [
    'a task of an unknown life area',
    editFixture((backup) => (backup.Task[0].lifeAreaId = UNKNOWN_ID)),
    'one Task refers to a missing LifeArea.',
  ],
  [
    'an entry of an unknown category',
    editFixture((backup) => (backup.ExerciseEntry[0].categoryId = UNKNOWN_ID)),
    'one ExerciseEntry refers to a missing ExerciseCategory.',
  ],
  [
    'a repeated point',
    editFixture((backup) => backup.RunPoint.push(backup.RunPoint[0])),
    'the same RunPoint twice',
  ],
  [
    'a point of an unknown run',
    editFixture((backup) => (backup.RunPoint[0].runId = UNKNOWN_ID)),
    'one RunPoint refers to a missing Run',
  ],
])('%s', (_, content, expectedMessage) => {
  it('is rejected with its cause, and changes nothing', async () => {
    const services = await createSampleServices();
    const expectedTables = await dumpTables(services);

    await expect(restoreContent(services, content)).rejects.toThrow(expectedMessage);

    expect(await dumpTables(services)).toEqual(expectedTables);
  });
});

describe('fuzzing', () => {
  const RUN_COUNT = 300;

  const byteMutation = fc
    .tuple(
      fc.noBias(fc.nat(FIXTURE_BYTES.length - 1)),
      fc.oneof(fc.nat(3), fc.nat(FIXTURE_BYTES.length)),
      fc.oneof(
        fc.uint8Array({ maxLength: 3 }),
        fc.string({ unit: fc.constantFrom(...'{}[]",:\\-.e09'), maxLength: 3 }),
      ),
    )
    .map(([offset, deletedCount, insertion]) =>
      Buffer.concat([
        FIXTURE_BYTES.subarray(0, offset),
        Buffer.from(insertion),
        FIXTURE_BYTES.subarray(offset + deletedCount),
      ]),
    );

  const fieldPaths = Object.entries(JSON.parse(FIXTURE_JSON))
    .filter(([, value]) => Array.isArray(value))
    .flatMap(([name, [record]]) => Object.keys(record).map((field) => [name, field]));
  const edgeValue = fc.constantFrom(
    undefined,
    null,
    0,
    -1,
    0.5,
    1e308,
    '',
    '\0',
    UNKNOWN_ID,
    '2027-02-30',
  );
  const fieldMutation = fc
    .tuple(fc.constantFrom(...fieldPaths), fc.oneof(edgeValue, fc.jsonValue()))
    .map(([[name, field], value]) => editFixture((backup) => (backup[name][0][field] = value)));

  it.each([
    ['bytes', byteMutation],
    ['fields', fieldMutation],
  ])(
    'either restores consistently or rejects with no change, for mutated %s',
    async (_, mutation) => {
      const services = await createSampleServices();
      await fc.assert(
        fc.asyncProperty(mutation, async (content) => {
          const previousTables = await dumpTables(services);

          const error = await restoreContent(services, content).catch((reason) => reason);

          if (error) {
            expect(error).toBeInstanceOf(UserError);
            expect(await dumpTables(services)).toEqual(previousTables);
          } else {
            expect(() => JSON.parse(content.toString())).not.toThrow();
            expect(await selectRows(services, 'PRAGMA foreign_key_check')).toEqual([]);
          }
        }),
        { numRuns: RUN_COUNT },
      );
    },
  );
});
