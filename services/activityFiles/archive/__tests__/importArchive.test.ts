import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js/index-native.js';
import { gzipSync } from 'fflate';

import { createFit, createGpx } from '@/dev/samples/activityFiles';
import { createZip } from '@/dev/samples/archives';
import { createSampleTrack } from '@/dev/samples/sampleTrack';
import { createInputFile } from '@/dev/standIns/memoryFiles';
import { createTestServices } from '@/dev/testing/createTestServices';
import { importAllFiles, importContent, importFileContent } from '@/dev/testing/importContent';

import { IMPORT_ERROR_MESSAGES } from '../../importError';

const FIT = createFit([createSampleTrack()]);
const RUN = expect.objectContaining({ meters: 1200, seconds: 360 });

let services;
beforeEach(async () => {
  services = await createTestServices();
});

async function listRejections(archive) {
  return (await importFileContent(services, archive)).flatMap(({ reason }) => reason ?? []);
}

/** Returns a ZIP of one member, with `options` that fflate cannot write. */
async function writeZip(name, content, options) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false, ...options });
  await writer.add(name, new Uint8ArrayReader(content));
  return writer.close();
}

describe('any ZIP', () => {
  it('is read as ZIP64 with data descriptors, also when nested and stored', async () => {
    const options = { zip64: true, dataDescriptor: true };
    const inner = await writeZip('run.fit', FIT, options);

    expect(
      await importContent(services, await writeZip('part.zip', inner, { ...options, level: 0 })),
    ).toEqual([RUN]);
  });

  it('continues after a corrupt member', async () => {
    const archive = createZip({
      'a.fit': FIT,
      'b.fit': FIT.slice(0, 99),
      'c.zip': 'PK',
      'd.fit': FIT,
    });
    archive[30 + 'a.fit'.length] = 0xff; // The first byte of a.fit's compressed data.

    expect(await importContent(services, archive)).toEqual([
      ...Array(3).fill(IMPORT_ERROR_MESSAGES.corrupt),
      RUN,
    ]);
  });

  it('only displays a name that leaves the archive', async () => {
    const results = await importFileContent(services, createZip({ '../../run.fit': FIT }));

    expect(results).toMatchObject([{ status: 'imported', fileName: 'run.fit' }]);
  });

  it('does not read a photo', async () => {
    const file = createInputFile(
      'a.zip',
      createZip({ 'a.jpg': new Uint8Array(5e6), 'run.fit': FIT }, 0),
    );
    const readBytes = jest.spyOn(file, 'readBytes');

    await importAllFiles(services, [file]);

    expect(readBytes.mock.calls.reduce((sum, [, byteCount]) => sum + byteCount, 0)).toBeLessThan(
      500_000,
    );
  });

  function createExpandingZip() {
    const archive = createZip({ 'run.gpx': createGpx([createSampleTrack()]) });
    const directoryOffset = Buffer.from(archive).lastIndexOf('PK\x01\x02');
    new DataView(archive.buffer).setUint32(directoryOffset + 24, 2 ** 30, true);
    return archive;
  }

  function createGzipBombs() {
    const bomb = gzipSync(new Uint8Array(45 * 2 ** 20));
    return createZip(
      Object.fromEntries([1, 2, 3, 4, 5, 6].map((index) => [`${index}.fit.gz`, bomb])),
    );
  }

  async function createCrowdedZip() {
    const archive = Buffer.from(await writeZip('run.fit', FIT, { zip64: true }));
    const endOffset = archive.lastIndexOf('PK\x06\x06');
    [24, 32].forEach((offset) => archive.writeUInt32LE(200_001, endOffset + offset));
    return archive;
  }

  it.each([
    ['noArchivedActivity', () => createZip({ 'a.jpg': 'photo' })],
    ['encrypted', () => writeZip('run.fit', FIT, { password: 'secret' })],
    [
      'nestedTooDeep',
      () =>
        [1, 2, 3].reduce((inner) => createZip({ 'a.zip': inner }), createZip({ 'run.fit': FIT })),
    ],
    ['expandsTooMuch', createExpandingZip],
    ['expandsTooMuch', createGzipBombs],
    ['tooManyMembers', createCrowdedZip],
  ])('is rejected as %s', async (code, createArchive) => {
    expect((await listRejections(await createArchive())).at(-1)).toBe(IMPORT_ERROR_MESSAGES[code]);
  });
});
