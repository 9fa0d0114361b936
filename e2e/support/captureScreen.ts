import type { Page } from '@playwright/test';
import { listAccessibilityFaults } from './accessibilityAudit';
import { expect } from './fixtures';
import { enlargeText } from './fontScale';
import type { Phone } from './phone';

const PHONE_SIZES = {
  large: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};
const ANIMATION_DURATION_MS = 500;
const THUMBNAIL_TIMEOUT_MS = 8000;

/** A thumbnail without a connection never gets its basemap, so a timeout is not a failure. */
async function waitForThumbnails(page: Page) {
  const hasBasemaps = () =>
    [...document.querySelectorAll('[data-testid=track-outline]')].every(
      outline => !outline.checkVisibility() || outline.querySelector('img'),
    );
  await page.waitForFunction(hasBasemaps, null, { timeout: THUMBNAIL_TIMEOUT_MS }).catch(() => {});
}

async function saveScreenshot(page: Page, fileName: string) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[data-map-state]:not([data-map-state=idle])')].every(
      map => !map.checkVisibility(),
    ),
  );
  await waitForThumbnails(page);
  await page.screenshot({ path: `screenshots/${fileName}.png` });
}

/**
 * Writes screenshots/NAME.SIZE.SCHEME.png for both sizes and colour schemes, and
 * NAME.large.enlarged.png at 200% font scale. Also audits the screen's accessibility.
 */
export async function captureScreen({ page }: Phone, name: string) {
  const devTools = await page.context().newCDPSession(page);
  // Ends on the large light variant, which the test then continues in.
  for (const sizeName of ['small', 'large'] as const) {
    const { viewport, insets } = PHONE_SIZES[sizeName];
    await page.setViewportSize(viewport);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, `${name}.${sizeName}.${colorScheme}`);
    }
  }
  expect.soft(await listAccessibilityFaults(page), `accessibility of ${name}`).toEqual([]);

  const restoreText = await enlargeText(page);
  await saveScreenshot(page, `${name}.large.enlarged`);
  await restoreText();
}
