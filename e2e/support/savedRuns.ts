import { PNG } from 'pngjs';

/** A row of the demo data. */
export const FIVE_KILOMETRE_ROW = /^5\.21 km/;

export async function openRunTab(app) {
  await app.loadDemoData();
  await app.openTab('Run');
}

export async function openDemoRun(app) {
  await openRunTab(app);
  await app.tapButton(FIVE_KILOMETRE_ROW);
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

export function runSql(app, sql) {
  return app.page.evaluate(async (statement) => {
    const { database } = await globalThis.devTools.loadServices();
    await database.write(['runs'], (transaction) => transaction.run(statement));
  }, sql);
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

/** Counts the pixels of the overlay's white text and route within a rectangle. */
export function countWhitePixels(png, [left, top, right, bottom]) {
  let count = 0;
  for (let y = top; y < bottom; y += 1) {
    for (let x = left; x < right; x += 1) {
      count += Number(getPixel(png, x, y).every((channel) => channel > 240));
    }
  }
  return count;
}
