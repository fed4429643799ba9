import fc from 'fast-check';

import { exportBlob } from '@/dev/testing/backupFiles';
import { selectRows } from '@/dev/testing/selectRows';
import { UserError } from '@/shared/utils/errors';
import { readFixture } from '@/dev/testing/readFixture';

import { createSampleServices, dumpTables, editFixture, restoreContent } from './support';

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
  ['UTF-16 with a byte-order mark', Buffer.from(`\uFEFF${FIXTURE_JSON}`, 'utf16le'), 'UTF-16'],
  ['big-endian UTF-16 without a mark', Buffer.from(FIXTURE_JSON, 'utf16le').swap16(), 'UTF-16'],
  ['an empty object', '{}', 'isn’t a Daystride backup'],
  ['JSON of another app', '{"version":7,"Task":[{"name":"x"}]}', 'isn’t a Daystride backup'],
  ['a newer version', editFixture((backup) => (backup.version = 3)), 'a newer version'],
  [
    'a newer version that is declared after its records',
    '{"Task":[{"shape":"new"}],"format":"daystride-backup","version":3}',
    'a newer version',
  ],
  ['no version', editFixture((backup) => delete backup.version), 'which version made it'],
  ['no export time', editFixture((backup) => delete backup.exportedAt), 'when it was made'],
  ['a syntax error', FIXTURE_JSON.replace('"priority":', '"priority"'), 'part of it can’t be read'],
  ['a missing list', editFixture((backup) => delete backup.Note), 'its note list is missing'],
  [
    'a repeated list',
    FIXTURE_JSON.replace('"Note":', '"Note":[],"Note":'),
    'its note list appears twice',
  ],
  [
    'a list that is an object',
    editFixture((backup) => (backup.Note = {})),
    'its note list can’t be read',
  ],
  [
    'a null record',
    editFixture((backup) => backup.Note.push(null)),
    'note 2 has an impossible value',
  ],
  ['a missing field', editFixture((backup) => delete backup.Task[1].title), 'task 2 is incomplete'],
  [
    'a value out of range',
    editFixture((backup) => (backup.RunPoint[4].lat = 91)),
    'This backup is damaged: GPS point 5 has an impossible value. Copy or download it again, or choose an earlier backup.',
  ],
  [
    'an effort over a distance that has no personal best',
    editFixture((backup) => (backup.RunEffort[0].distanceMeters = 1234)),
    'fastest stretch of a run 1 has an impossible value',
  ],
  [
    'a run that has not ended',
    editFixture((backup) => Object.assign(backup.Run[0], { state: 'recording', endedAt: null })),
    'run 1 has an impossible value',
  ],
  [
    'a repeated id',
    editFixture((backup) => backup.Note.push(backup.Note[0])),
    'a note is in it twice',
  ],
  [
    'names that differ only in case',
    editFixture(({ LifeArea }) =>
      LifeArea.push({ ...LifeArea[0], id: UNKNOWN_ID, name: 'HEALTH' }),
    ),
    'a life area is in it twice',
  ],
  [
    'a weekly series without weekdays',
    editFixture((backup) => (backup.RepeatSeries[0].weekdays = [])),
    'a repeating task is in it twice, or contradicts itself',
  ],
  [
    'a task of an unknown life area',
    editFixture((backup) => (backup.Task[0].lifeAreaId = UNKNOWN_ID)),
    'a task belongs to a life area that is missing',
  ],
  [
    'an entry of an unknown category',
    editFixture((backup) => (backup.ExerciseEntry[0].categoryId = UNKNOWN_ID)),
    'a training entry belongs to a training category that is missing',
  ],
  [
    'a repeated point',
    editFixture((backup) => backup.RunPoint.push(backup.RunPoint[0])),
    'a GPS point is in it twice',
  ],
  [
    'a point of an unknown run',
    editFixture((backup) => (backup.RunPoint[0].runId = UNKNOWN_ID)),
    'a GPS point belongs to a run that is missing',
  ],
])('%s', (_, content, expectedMessage) => {
  it('is rejected with its cause, and changes nothing', async () => {
    const services = await createSampleServices();
    const expectedTables = await dumpTables(services);

    await expect(restoreContent(services, content)).rejects.toThrow(expectedMessage);

    expect(await dumpTables(services)).toEqual(expectedTables);
  });
});

describe('a current export', () => {
  it.each([
    ['without one task', (backup) => backup.Task.pop(), /its task list has only \d+ of \d+ items/],
    ['without some points', (backup) => backup.RunPoint.splice(3, 5), 'GPS point list has only'],
    ['without its counts', (backup) => delete backup.recordCounts, 'how many records it holds'],
  ])('is rejected %s', async (_, edit, expectedMessage) => {
    const services = await createSampleServices();
    const backup = JSON.parse(await (await exportBlob(services)).text());
    edit(backup);

    await expect(restoreContent(services, JSON.stringify(backup))).rejects.toThrow(expectedMessage);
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
