import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { recordRoute } from '@/dev/routes/recordRoute';
import { createWatchPayload, SAMPLE_RUN_ID } from '@/dev/samples/watchPayloads';
import {
  createByteMutations,
  createNumberMutations,
  FUZZ_OPTIONS,
} from '@/dev/testing/mutationArbitraries';
import { loadRunDetail } from '@/repositories/runs/runDetail';
import { loadRunTrack } from '@/repositories/runs/runRows';

import { launchPhone, PAYLOAD, PAYLOAD_JSON, SAVED_RUN } from './watchHarness';

const [FIRST_POINT, SECOND_POINT] = PAYLOAD.points;

let phone;
beforeEach(async () => {
  phone = await launchPhone();
  jest.spyOn(console, 'warn').mockImplementation();
});
afterEach(() => jest.restoreAllMocks());

describe('a valid payload', () => {
  it.each(['watchos', 'wearos'])('is what the %s encoder writes', async (platform) => {
    const path = require.resolve(`@/watch/fixtures/${platform}-run.json`);

    await phone.receiveFile(readFileSync(path, 'utf8'));

    expect(await phone.selectWatchRuns()).toEqual([{ state: 'saved', meters: 360, seconds: 120 }]);
  });

  it('gives the splits and efforts of a phone run on the same route', async () => {
    const phoneRun = await recordRoute(phone.services, PAYLOAD.points);
    const phoneDetail = await loadRunDetail(phone.services, phoneRun.id);

    await phone.receiveFile(PAYLOAD);

    const watchDetail = await loadRunDetail(phone.services, SAMPLE_RUN_ID);
    expect(watchDetail.splits).toEqual(phoneDetail.splits);
    expect(watchDetail.efforts[0].seconds).toBe(phoneDetail.efforts[0].seconds);
  });

  const detour = { ...SECOND_POINT, t: SECOND_POINT.t + 2500, lat: SECOND_POINT.lat + 0.00015 };

  it.each([
    ['points in reverse order', [...PAYLOAD.points].reverse()],
    ['repeated points', [...PAYLOAD.points, ...PAYLOAD.points]],
    ['an invalid fix', [{ ...detour, accuracyM: -1 }, ...PAYLOAD.points]],
    ['a cached fix', [{ ...detour, t: FIRST_POINT.t - 60_000 }, ...PAYLOAD.points]],
  ])('gives the same run with %s', async (_, points) => {
    await phone.receiveFile({ ...PAYLOAD, points });

    expect(await phone.selectWatchRuns()).toEqual([SAVED_RUN]);
  });

  it('keeps the altitudes of its points', async () => {
    const points = PAYLOAD.points.with(1, { ...SECOND_POINT, altitudeMeters: 12.5 });

    await phone.receiveFile({ ...PAYLOAD, points });

    expect((await loadRunTrack(phone.services, SAMPLE_RUN_ID)).samples).toMatchObject([
      { t: SECOND_POINT.t, altitudeMeters: 12.5 },
    ]);
  });

  it('has a wrong first fix replaced', async () => {
    const wrongFix = { ...FIRST_POINT, t: FIRST_POINT.t - 1000, lon: FIRST_POINT.lon + 0.007 };
    const [firstSegment, secondSegment] = PAYLOAD.segments;

    await phone.receiveFile({
      ...PAYLOAD,
      run: { ...PAYLOAD.run, startedAt: wrongFix.t },
      segments: [{ ...firstSegment, startedAt: wrongFix.t }, secondSegment],
      points: [wrongFix, ...PAYLOAD.points],
    });

    expect(await phone.selectWatchRuns()).toMatchObject([{ meters: 1200 }]);
  });

  it.each([
    ['under 100 m', createWatchPayload({ segmentMeters: [40] })],
    ['under 60 s', createWatchPayload({ segmentMeters: [150] })],
    ['without points', { ...PAYLOAD, points: [] }],
  ])('%s stays unsaved, for the user to discard', async (_, payload) => {
    await phone.receiveFile(payload);

    expect(await phone.selectWatchRuns()).toMatchObject([{ state: 'finished' }]);
  });
});

describe('an invalid payload', () => {
  const replaceRun = (changes) => ({ ...PAYLOAD, run: { ...PAYLOAD.run, ...changes } });
  const replacePoint = (changes) => ({ ...PAYLOAD, points: [{ ...FIRST_POINT, ...changes }] });

  it.each([
    ['truncated JSON', PAYLOAD_JSON.slice(0, -10)],
    ['no version', { ...PAYLOAD, version: undefined }],
    ['an id that is no UUID', replaceRun({ id: '7' })],
    ['an end before the start', replaceRun({ endedAt: PAYLOAD.run.startedAt - 1 })],
    ['a duration of over 7 days', replaceRun({ endedAt: Date.UTC(2027, 1, 1) })],
    ['no segments', { ...PAYLOAD, segments: [], points: [] }],
    ['unordered segments', { ...PAYLOAD, segments: [...PAYLOAD.segments].reverse() }],
    ['a latitude of 91', replacePoint({ lat: 91 })],
    ['a point in an unlisted segment', replacePoint({ segment: 2 })],
    ['over 20 MB', PAYLOAD_JSON.padEnd(20 * 2 ** 20 + 1)],
  ])('with %s is moved to the invalid directory and reported', async (_, content) => {
    await phone.receiveFile(content);

    expect([...phone.inbox.invalidFiles.keys()]).toEqual(['run.json']);
    expect(phone.takeAnnouncements().errorCodes).toEqual(['invalid']);
  });

  it('blocks no other file', async () => {
    phone.inbox.files.set('invalid.json', '{');

    await phone.receiveFile(PAYLOAD);

    expect(await phone.selectWatchRuns()).toEqual([SAVED_RUN]);
  });
});

it('keeps a payload of a newer version in the inbox', async () => {
  await phone.receiveFile({ version: 2 });

  expect([...phone.inbox.files.keys()]).toEqual(['run.json']);
  expect(phone.takeAnnouncements().errorCodes).toEqual(['newerVersion']);
});

describe('a mutated payload', () => {
  const json = JSON.stringify(
    createWatchPayload({ segmentMeters: [150, 150], intervalSeconds: 15 }),
  );
  const decodeBytes = (bytes) => Buffer.from(bytes).toString();

  async function clearPhone() {
    await phone.services.adapters.connection.execAsync('DELETE FROM Run');
    await phone.inbox.deleteAllFiles();
  }

  it.each([
    ['bytes', createByteMutations(Buffer.from(json)).map(decodeBytes)],
    ['numbers', createNumberMutations(json)],
  ])('with other %s is either stored or rejected', async (_, mutations) => {
    const property = fc.asyncProperty(mutations, async (text) => {
      await phone.receiveFile(text, `${phone.services.generateId()}.json`);

      const { receivedRuns, errorCodes } = phone.takeAnnouncements();
      expect(errorCodes).not.toContain('notSaved');
      expect(receivedRuns.length + errorCodes.length).toBe(1);
      expect(await phone.selectWatchRuns()).toHaveLength(receivedRuns.length);
    });
    await fc.assert(property.beforeEach(clearPhone), FUZZ_OPTIONS);
  });
});
