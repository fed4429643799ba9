import { PNG } from 'pngjs';

import { createSyntheticRoute } from '../../dev/routes/createSyntheticRoute';
import { encodePoints } from '../../repositories/runs/pointBytes';

/** The row of the sample run, and of its twin in the demo data. */
export const FIVE_KILOMETER_ROW = /^5\.21 km/;

export async function openRunTab(app) {
  await app.loadDemoData();
  await app.openTab('Run');
}

/** Stores 5.21 km in 26:34 and opens its detail. This is much quicker than the demo data. */
export async function openSampleRun(app) {
  const startedAt = Date.parse('2027-01-18T07:02Z');
  const endedAt = startedAt + 1_594_000;
  const points = createSyntheticRoute({
    distanceMeters: 5210,
    paceSecondsPerKm: 1594 / 5.21,
    startedAt,
    intervalSeconds: 4,
    seed: 3,
  });
  await app.runSql(
    `INSERT INTO Run (key, id, source, mode, startedAt, endedAt, utcOffsetMinutes, state, movingSeconds, distanceMeters)
     VALUES (1, 'sample', 'phone', 'open', ${startedAt}, ${endedAt}, 0, 'saved', 1594, 5210)`,
    `INSERT INTO RunSegment (runKey, segment, startedAt, endedAt) VALUES (1, 0, ${startedAt}, ${endedAt})`,
    `INSERT INTO RunPointBlock (runKey, segment, windowStart, pointBytes)
     VALUES (1, 0, ${startedAt}, X'${Buffer.from(encodePoints(points)).toString('hex')}')`,
  );
  await app.openTab('Run');
  await app.tapButton(FIVE_KILOMETER_ROW);
}

export async function selectMenuAction(app, menuName, actionName) {
  await app.tapButton(menuName);
  await app.tapDialogButton(new RegExp(`^${actionName}`));
}

export async function addTreadmillRun(app, distance, minutes) {
  await selectMenuAction(app, 'Add runs', 'Add a treadmill run');
  await app.getControl('textbox', /^Distance/).fill(distance);
  await app.getField('Minutes').fill(minutes);
  await app.tapButton('Save');
}

/** Stores two runs a week, without routes, for about three years before the demo data. */
export function addWeeklyRuns(app) {
  const lastStart = Date.parse('2026-12-19T07:00Z');
  return app.runSql(`WITH RECURSIVE counter (n) AS (SELECT 0 UNION ALL SELECT n + 1 FROM counter WHERE n < 300)
     INSERT INTO Run (id, source, mode, startedAt, endedAt, utcOffsetMinutes, state, movingSeconds, distanceMeters)
     SELECT n, 'manual', 'open', ${lastStart} - n * 302400000, ${lastStart} - n * 302400000, 0, 'saved',
       2000 + n * n % 7 * 500, 6000 + n * n % 7 * 1500 FROM counter`);
}

/** Returns a landscape PNG whose pixel at each position is `getColor(x, y)`, both from 0 to 1. */
export function createPhoto(getColor) {
  const png = new PNG({ width: 400, height: 300 });
  for (let index = 0; index < png.width * png.height; index += 1) {
    const color = getColor((index % png.width) / png.width, index / png.width / png.height);
    png.data.set([...color, 255], 4 * index);
  }
  return PNG.sync.write(png);
}

export async function choosePhoto(app, buffer) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tapButton(/^(Choose|Change) photo$/);
  await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

export function denyPhotos(app) {
  return app.page.evaluate(() => {
    globalThis.devTools.adapters.photoPicker.isDenied = true;
  });
}

/** Taps Export, and decodes the PNG that the share stand-in received. */
export async function exportImage(app) {
  const download = app.page.waitForEvent('download');
  await app.tapButton('Export');
  const stream = await (await download).createReadStream();
  return PNG.sync.read(Buffer.concat(await stream.toArray()));
}

export function getPixel(png, x, y) {
  const offset = 4 * (y * png.width + x);
  return [...png.data.subarray(offset, offset + 3)];
}

/** Counts the pixels of the overlay's text and route within a rectangle. */
export function countBrightPixels(png, [left, top, right, bottom]) {
  let count = 0;
  for (let y = top; y < bottom; y += 1) {
    for (let x = left; x < right; x += 1) {
      count += Number(getPixel(png, x, y)[1] > 185);
    }
  }
  return count;
}
