import { resolve } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { VIEWPORTS } from './appPage';
import { expectAccessible } from './expectAccessible';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../screenshots');
const LOADING_INDICATOR = '[role=progressbar]:not([aria-valuenow]):visible';

interface CaptureOptions {
  viewports?: (keyof typeof VIEWPORTS)[];
  colorSchemes?: ('light' | 'dark')[];
  /** Overrides each viewport's height, to show a long screen whole. */
  height?: number;
  /** Captures a loading state instead of waiting for it to end. */
  isLoading?: boolean;
}

function waitForPaint(page: Page) {
  return page.evaluate(async () => {
    // Lists and charts measure themselves, and render again, over several frames.
    for (let frameIndex = 0; frameIndex < 5; frameIndex++) {
      await new Promise(requestAnimationFrame);
    }
    await Promise.allSettled([
      document.fonts.ready,
      ...[...document.images].map(image => image.decode()),
    ]);
  });
}

/** Writes screenshots/<name>-<viewport>-<scheme>.png, and runs axe on each. */
export async function captureScreen(
  page: Page,
  name: string,
  {
    viewports = ['phone', 'desktop'],
    colorSchemes = ['light', 'dark'],
    height,
    isLoading = false,
  }: CaptureOptions = {},
) {
  const initialViewport = page.viewportSize()!;
  for (const viewport of viewports) {
    const size = VIEWPORTS[viewport];
    await page.setViewportSize({ ...size, height: height ?? size.height });
    for (const [schemeIndex, colorScheme] of colorSchemes.entries()) {
      const label = `${name}-${viewport}-${colorScheme}`;
      await page.emulateMedia({ colorScheme });
      await waitForPaint(page);
      if (!isLoading && (await page.locator(LOADING_INDICATOR).count()) > 0) {
        await expect(page.locator(LOADING_INDICATOR)).toHaveCount(0);
        await waitForPaint(page);
      }
      await page.screenshot({
        path: `${OUTPUT_DIRECTORY}/${label}.png`,
        animations: 'disabled',
      });
      // A further scheme changes only colours, so the other rules need no rerun.
      const ruleIds = schemeIndex > 0 ? ['color-contrast'] : undefined;
      await expectAccessible(page, label, ruleIds);
    }
  }
  await page.setViewportSize(initialViewport);
  await page.emulateMedia({ colorScheme: 'light' });
}
