import type { Page, ViewportSize } from '@playwright/test';

const IDLE_DURATION_MS = 400;

interface CaptureOptions {
  outputPath: string;
  viewport: ViewportSize;
  /** Limits the image of a list that loads more rows as it grows. */
  maxHeight?: number;
}

/** Enlarges the viewport until nothing scrolls: `fullPage` ignores inner scroll views. */
export async function captureWholeScreen(
  page: Page,
  { outputPath, viewport, maxHeight = Infinity }: CaptureOptions,
): Promise<void> {
  await waitUntilIdle(page);
  const overflowHeight = await page.evaluate(measureOverflowHeight);
  if (overflowHeight > 0) {
    const height = Math.min(viewport.height + overflowHeight, maxHeight);
    await page.setViewportSize({ ...viewport, height });
    await waitUntilIdle(page);
  }
  await page.screenshot({ path: outputPath });
  await page.setViewportSize(viewport);
}

/** Waits until the DOM has not changed for `IDLE_DURATION_MS`. */
export async function waitUntilIdle(page: Page): Promise<void> {
  await page.evaluate(async (idleDurationMs) => {
    let hasChanged = true;
    const observer = new MutationObserver(() => (hasChanged = true));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    while (hasChanged) {
      hasChanged = false;
      await new Promise((resolve) => setTimeout(resolve, idleDurationMs));
    }
    observer.disconnect();
  }, IDLE_DURATION_MS);
}

function measureOverflowHeight(): number {
  const overflowHeights = [...document.querySelectorAll('div:not([aria-hidden="true"] *)')]
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...overflowHeights);
}
