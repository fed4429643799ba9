import {
  choosePhoto,
  countBrightPixels,
  createPhoto,
  denyPhotos,
  exportImage,
  getPixel,
  openSampleRun,
} from './support/runs';
import { expect, test } from './support/test';

/** The route's rectangle in the exported image, with the overlay at the bottom. */
const ROUTE_AREA = [732, 894, 1008, 1170];

async function openComposer(app) {
  await openSampleRun(app);
  await app.tapButton('Share image');
}

test('acceptance 8: the share sheet receives a PNG of the photo with distance, time and pace', async ({
  app,
}) => {
  const photoColor = [200, 60, 40];
  await openComposer(app);
  await choosePhoto(
    app,
    createPhoto(() => photoColor),
  );
  await expect(app.getControl('img', 'Share image: 5.21 km in 26:34 at 5:06 /km')).toBeVisible();

  const png = await exportImage(app);

  expect([png.width, png.height]).toEqual([1080, 1350]);
  expect([getPixel(png, 0, 0), getPixel(png, 1079, 400)]).toEqual([photoColor, photoColor]);
  const textAreas = {
    distance: [72, 960, 500, 1130],
    time: [72, 1155, 250, 1230],
    pace: [300, 1155, 600, 1230],
  };
  for (const [name, area] of Object.entries(textAreas)) {
    expect(countBrightPixels(png, area), name).toBeGreaterThan(1000);
  }
});

test('exports the route only after it is turned on', async ({ app }) => {
  await openComposer(app);
  expect(countBrightPixels(await exportImage(app), ROUTE_AREA)).toBe(0);

  await app.getControl('switch', 'Show the route').tap();

  expect(countBrightPixels(await exportImage(app), ROUTE_AREA)).toBeGreaterThan(1000);
});

test('snaps a dragged overlay to the nearest position', async ({ app, page }) => {
  await openComposer(app);

  await app.performGesture(page.getByTestId('shareOverlayHandle'), { deltaY: -250 });

  await expect(app.getControl('radio', 'Top')).toBeChecked();
});

test('exports the overlay at its new position straight after a move', async ({ app }) => {
  await openComposer(app);
  await app.selectOption('Top');

  const firstImage = await exportImage(app);

  expect(firstImage.data.equals((await exportImage(app)).data)).toBe(true);
});

test('falls back to the plain background for a corrupt photo', async ({ app }) => {
  await openComposer(app);
  const plainImage = await exportImage(app);

  await choosePhoto(app, Buffer.from('not an image'));

  await expect(app.getText(/^That photo couldn’t be opened/)).toBeVisible();
  expect(getPixel(await exportImage(app), 540, 100)).toEqual(getPixel(plainImage, 540, 100));
});

test('keeps Export available when photos are denied', async ({ app }) => {
  await openComposer(app);
  await denyPhotos(app);

  await app.tapButton('Choose photo');

  await expect(app.getText(/isn’t allowed to open your photos/)).toBeVisible();
  await expect(app.getButton('Export')).toBeEnabled();
});
