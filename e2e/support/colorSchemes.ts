import type { Page } from '@playwright/test';

const TRANSITION_TIMEOUT_MS = 400;

/** Calls `inspect` with the current screen in the light scheme, then in the dark one. */
export async function inspectColorSchemes(page: Page, inspect: (scheme: string) => Promise<void>) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(TRANSITION_TIMEOUT_MS);
    await inspect(colorScheme);
  }
}
