import type { Locator, Page } from '@playwright/test';

const SCROLL_FRAME_COUNT = 120;
/** 1,800 points a second at 60 frames a second. */
const SCROLL_POINTS_PER_FRAME = 30;
/** Lets the animations and background work of one sample end before the next. */
const SETTLE_MS = 1000;
/** The time for which a finger touches the screen in a quick tap. */
const TAP_DURATION_MS = 80;

/** Runs in the page. Resolves to the time after the first frame that shows `selector`. */
function installPaintTimer() {
  globalThis.waitForPaint = (selector: string) =>
    new Promise((resolve) => {
      function checkFrame() {
        if (document.querySelector(`${selector}:not([aria-hidden="true"] *)`)) {
          // This runs after the frame's layout and paint, and before tasks that are already queued.
          globalThis.scheduler.postTask(() => resolve(performance.now()), {
            priority: 'user-blocking',
          });
        } else {
          requestAnimationFrame(checkFrame);
        }
      }
      requestAnimationFrame(checkFrame);
    });
}

/** Prepares later launches for measurement, and returns a function that slows the main thread. */
export async function enableTiming(page: Page) {
  await page.addInitScript(installPaintTimer);
  const session = await page.context().newCDPSession(page);
  return (rate: number) => session.send('Emulation.setCPUThrottlingRate', { rate });
}

export async function measureLaunchMs(page: Page, resultSelector: string): Promise<number> {
  await page.reload({ waitUntil: 'commit' });
  return page.evaluate((selector) => globalThis.waitForPaint(selector), resultSelector);
}

/** Measures from the `eventType` event that `sendInput` causes to the paint of each selector. */
async function measureInputMs(
  page: Page,
  eventType: string,
  sendInput: () => Promise<void>,
  resultSelectors: string[],
): Promise<number[]> {
  await page.evaluate(
    ({ type, selectors }) => {
      globalThis.durationsMs = new Promise((resolve) => {
        async function handleEvent({ timeStamp }) {
          const paintTimes = await Promise.all(selectors.map(globalThis.waitForPaint));
          resolve(paintTimes.map((paintTime: number) => paintTime - timeStamp));
        }
        addEventListener(type, handleEvent, { capture: true, once: true });
      });
    },
    { type: eventType, selectors: resultSelectors },
  );
  await sendInput();
  return page.evaluate(() => globalThis.durationsMs);
}

export async function measureTapMs(target: Locator, ...resultSelectors: string[]) {
  const page = target.page();
  await page.waitForTimeout(SETTLE_MS);
  await target.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await target.boundingBox();
  const session = await page.context().newCDPSession(page);
  // Unlike `target.tap`, this runs no checks in the page during the measurement.
  async function sendTap() {
    const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
    await Promise.all([
      session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints }),
      page.waitForTimeout(TAP_DURATION_MS),
    ]);
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  return measureInputMs(page, 'pointerup', sendTap, resultSelectors);
}

export function measureKeystrokeMs(page: Page, key: string, resultSelector = ':focus') {
  return measureInputMs(page, 'keydown', () => page.keyboard.press(key), [resultSelector]);
}

/** Scrolls the list at the centre of the screen, and returns the duration of each frame. */
export async function measureScrollFramesMs(page: Page): Promise<number[]> {
  await page.waitForTimeout(SETTLE_MS);
  const listHandle = await page.waitForFunction(() =>
    document
      .elementsFromPoint(innerWidth / 2, innerHeight / 2)
      .find((element) => getComputedStyle(element).overflowY === 'auto'),
  );
  return listHandle.evaluate(
    async (list, [frameCount, pointsPerFrame]) => {
      const durationsMs = [];
      let frameTime = await new Promise(requestAnimationFrame);
      while (durationsMs.length < frameCount) {
        list.scrollTop += pointsPerFrame;
        const previousTime = frameTime;
        frameTime = await new Promise(requestAnimationFrame);
        durationsMs.push(frameTime - previousTime);
      }
      return durationsMs;
    },
    [SCROLL_FRAME_COUNT, SCROLL_POINTS_PER_FRAME],
  );
}
