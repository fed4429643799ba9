import { expect, type Page } from '@playwright/test';

const TRANSITION_TIMEOUT_MS = 400;
const CLOSING_SHEET_SELECTOR = '[role="dialog"][aria-hidden="true"]';

/** A media query changes at the next frame, and the page is idle once React has rendered it. */
async function switchColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(async (timeout) => {
    await new Promise((resolve) => requestAnimationFrame(resolve));
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout }));
  }, TRANSITION_TIMEOUT_MS);
}

/** Calls `inspect` with the current screen in the light scheme, then in the dark one. */
export async function inspectColorSchemes(page: Page, inspect: (scheme: string) => Promise<void>) {
  await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
  await expect(page.locator(CLOSING_SHEET_SELECTOR)).toHaveCount(0);
  await inspect('light');
  await switchColorScheme(page, 'dark');
  await inspect('dark');
  await switchColorScheme(page, 'light');
}
