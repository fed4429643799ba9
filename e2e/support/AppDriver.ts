import { expect, type Locator, type Page } from '@playwright/test';

import { DISK_FULL_MESSAGE } from '../../dev/standIns/faultInjector';

/** Every test starts on Thursday 21 January 2027 at 09:00 in London. */
const START_TIME = '2027-01-21T09:00:00Z';

const DRAG_STEP_COUNT = 12;
const FRAME_MS = 20;
const DOUBLE_TAP_INTERVAL_MS = 120;

/**
 * Runs in the page. A test taps faster than a person, and the app would take two taps at one
 * position for a double tap. Each tap therefore reports a time `tapIntervalMs` after the last one.
 */
function installTapClock() {
  let timeStamp = 0;
  globalThis.addEventListener(
    'click',
    (event) => {
      timeStamp += globalThis.tapIntervalMs ?? 1000;
      Object.defineProperty(event, 'timeStamp', { value: timeStamp });
    },
    { capture: true },
  );
}

/** Operates the preview as a user does, and its stand-ins through the `devTools` global. */
export class AppDriver {
  private areFaultsInjected = false;

  constructor(readonly page: Page) {}

  async open() {
    await this.page.addInitScript((anchorTime) => {
      const clockState = { anchorTime, anchorSystemTime: Date.now() };
      localStorage['daystride.clock'] ??= JSON.stringify(clockState);
    }, Date.parse(START_TIME));
    await this.page.addInitScript(installTapClock);
    await this.page.goto('/');
    await this.waitUntilReady();
  }

  /** Kills and relaunches the app. The database and the stand-ins' state persist. */
  async restart() {
    await this.page.reload();
    await this.waitUntilReady();
  }

  private async waitUntilReady() {
    await expect(this.page.locator('[role=tablist]')).toBeAttached({ timeout: 45_000 });
  }

  /** Finds a control by its exact accessible name, or by a pattern. */
  getControl(role, name: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name: string | RegExp) {
    return this.getControl('button', name);
  }

  getField(name: string) {
    return this.getControl('textbox', name);
  }

  /** Finds text on the visible screen, ignoring covered screens and hidden tabs. */
  getText(text: string | RegExp) {
    const shownElements = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(shownElements).filter({ visible: true });
  }

  async tapButton(name: string | RegExp) {
    await this.getButton(name).tap();
  }

  /** Touches the position of `target` twice, whatever is there the second time. */
  async doubleTap(target: Locator) {
    await target.tap({ trial: true });
    const { x, y, width, height } = await target.boundingBox();
    const tapPosition = async () => {
      await this.page.touchscreen.tap(x + width / 2, y + height / 2);
      await this.page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
    };
    await tapPosition();
    await this.page.evaluate((value) => (globalThis.tapIntervalMs = value), DOUBLE_TAP_INTERVAL_MS);
    await tapPosition();
    await this.page.evaluate(() => delete globalThis.tapIntervalMs);
  }

  /** Taps a button in the open dialog or sheet. */
  async tapDialogButton(name: string | RegExp) {
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).tap();
  }

  /** Taps a segment, an option or a calendar day, and waits until any sheet has closed. */
  async selectOption(name: string | RegExp) {
    await this.getControl('radio', name).tap();
    await this.waitUntilSheetCloses();
  }

  /** A closing sheet is already hidden from screen readers, so this includes hidden elements. */
  async waitUntilSheetCloses() {
    await expect(this.page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  }

  async openTab(name: string) {
    await this.getControl('tab', name).tap();
  }

  /** Presses `target` with a real touch, holds it, moves it by an offset, and releases it. */
  async performGesture(target: Locator, { holdMs = 0, deltaX = 0, deltaY = 0 }) {
    await target.tap({ trial: true });
    const box = await target.boundingBox();
    const session = await this.page.context().newCDPSession(this.page);
    const sendTouch = (type, fraction) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [
          {
            x: box.x + box.width / 2 + deltaX * fraction,
            y: box.y + box.height / 2 + deltaY * fraction,
          },
        ],
      });

    await sendTouch('touchStart', 0);
    await this.page.waitForTimeout(holdMs);
    for (let step = 1; step <= DRAG_STEP_COUNT && (deltaX || deltaY); step += 1) {
      await sendTouch('touchMove', step / DRAG_STEP_COUNT);
      await this.page.waitForTimeout(FRAME_MS);
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
  }

  async setTime(isoTime: string) {
    await this.page.evaluate((time) => globalThis.devTools.adapters.clock.setTime(time), isoTime);
  }

  async setTimeZone(timeZone: string) {
    await this.page.evaluate(
      (zone) => globalThis.devTools.adapters.clock.setTimeZone(zone),
      timeZone,
    );
  }

  async advanceSeconds(seconds: number) {
    await this.page.evaluate(
      (value) => globalThis.devTools.adapters.clock.advanceSeconds(value),
      seconds,
    );
  }

  async setForeground(isForeground: boolean) {
    await this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      isForeground ? 'visible' : 'hidden',
    );
  }

  async loadDemoData() {
    await this.page.evaluate(() => globalThis.devTools.loadDemoData());
  }

  async updateSettings(changes) {
    await this.page.evaluate((value) => globalThis.devTools.updateSettings(value), changes);
  }

  /** Returns stored rows, after every queued write has finished. */
  selectRows(sql: string) {
    return this.page.evaluate(async (query) => {
      const { database } = await globalThis.devTools.loadServices();
      return database.read((reader) => reader.getAll(query));
    }, sql);
  }

  /** Runs `statements` in one transaction, which the screens of runs then show. */
  async runSql(...statements: string[]) {
    await this.page.evaluate(async (sqlTexts) => {
      const { database } = await globalThis.devTools.loadServices();
      await database.write(['runs'], async (transaction) => {
        for (const sql of sqlTexts) {
          await transaction.run(sql);
        }
      });
    }, statements);
  }

  /** Fails each SQL statement that contains `sqlFragment`. The default acts as a full disk. */
  async injectFault(sqlFragment = 'COMMIT') {
    this.areFaultsInjected = true;
    await this.page.evaluate(
      (fragment) => globalThis.devTools.adapters.faults.failWhen((sql) => sql.includes(fragment)),
      sqlFragment,
    );
  }

  /** Makes each screen with a time picker throw while it renders. */
  async injectRenderFault() {
    this.areFaultsInjected = true;
    await this.page.evaluate((message) => {
      globalThis.devTools.adapters.TimePicker = () => {
        throw new Error(message);
      };
    }, DISK_FULL_MESSAGE);
  }

  async clearFaults() {
    await this.page.evaluate(() => globalThis.devTools.adapters.faults.clearFaults());
  }

  isExpectedError(message: string) {
    return this.areFaultsInjected && message.includes(DISK_FULL_MESSAGE);
  }
}
