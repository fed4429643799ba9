import {
  addChecksum,
  createSnapshotName,
  matchesChecksum,
  parseSnapshotName,
} from '../snapshotName';

const TIME = Date.UTC(2027, 0, 21, 7, 12, 4);

it('names a snapshot after its kind and UTC time', () => {
  expect(createSnapshotName('backup', TIME + 999, '00000000-0000-4000-8000-00009f86d081')).toBe(
    'daystride-backup-2027-01-21T071204Z-9f86d081.sqlite',
  );
});

it.each(['backup', 'restore', 'migration'])('parses the name of a %s snapshot', (kind) => {
  const name = createSnapshotName(kind, TIME, '9f86d081');

  expect(parseSnapshotName(name)).toEqual({ name, kind, createdAt: TIME });
});

it('parses the name of a second download', () => {
  const name = 'daystride-backup-2027-01-21T071204Z-9f86d081 (1).sqlite';

  expect(parseSnapshotName(name).createdAt).toBe(TIME);
});

it.each([
  'daystride-backup-2027-01-21.json',
  'daystride-backup-2027-13-21T071204Z-9f86d081.sqlite',
  'daystride-backup-2027-01-21T071204Z-9f86d081.sqlite-wal',
  'daystride-other-2027-01-21T071204Z-9f86d081.sqlite',
  'taxes.sqlite',
])('takes %s for another file', (name) => {
  expect(parseSnapshotName(name)).toBeNull();
});

it('adds the start of a digest to a name', () => {
  expect(addChecksum('daystride-backup-2027-01-21T071204Z-9f86d081.sqlite', '0123abcd99')).toBe(
    'daystride-backup-2027-01-21T071204Z-9f86d081.0123abcd.sqlite',
  );
});

it.each([
  ['daystride-backup-2027-01-21T071204Z-9f86d081.0123abcd.sqlite', true],
  ['daystride-backup-2027-01-21T071204Z-9f86d081.ffffffff (1).sqlite', false],
  ['daystride-backup-2027-01-21T071204Z-9f86d081.sqlite', true],
  ['renamed.20270121.sqlite', true],
])('finds that %s matches the digest 0123abcd99: %s', (name, isMatch) => {
  expect(matchesChecksum(name, '0123abcd99')).toBe(isMatch);
});
