import { setTextScale } from './textScale';

const OUTPUT_DIRECTORY = 'build/screenshots';
const SETTLE_MS = 350;
const MAX_FULL_HEIGHT = 3200;
const LARGE_FONT_SCALE = 2;
const PHONES = [
  { name: 'small', width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { name: 'large', width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];

function measureScrollOverflow(page) {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden="true"]'),
    );
    return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
  });
}

async function saveScreenshot(page, fileName) {
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}.png` });
}

async function saveLargeTextScreenshot(page, fileName) {
  const { width, height } = page.viewportSize();
  await setTextScale(page, LARGE_FONT_SCALE);
  const fullHeight = Math.min(height + (await measureScrollOverflow(page)), MAX_FULL_HEIGHT);
  await page.setViewportSize({ width, height: fullHeight });
  await page.waitForTimeout(SETTLE_MS);
  // The taller window renders more rows of a list.
  await setTextScale(page, LARGE_FONT_SCALE);
  await saveScreenshot(page, fileName);
  await setTextScale(page, 1);
  await page.setViewportSize({ width, height });
}

/** Waits until `text` is visible, which proves the state, and captures the screen as `name`. */
export async function captureState({ app, page }, name, text) {
  await app.getByText(text).first().waitFor();
  await captureScreen(page, name);
}

/**
 * Saves the current screen as `name`, in both themes on a small and a large phone. A screen that scrolls
 * is also saved at its full length: dark on the large phone and light on the small one. The last image
 * shows 200% text on the large phone.
 */
export async function captureScreen(page, name) {
  const session = await page.context().newCDPSession(page);
  for (const { name: phoneName, width, height, insets } of PHONES) {
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize({ width, height });
    const colorSchemes = phoneName === 'small' ? ['dark', 'light'] : ['light', 'dark'];
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, `${name}-${phoneName}-${colorScheme}`);
    }
    const overflow = await measureScrollOverflow(page);
    if (overflow > 0) {
      await page.setViewportSize({ width, height: Math.min(height + overflow, MAX_FULL_HEIGHT) });
      await saveScreenshot(page, `${name}-${phoneName}-full`);
      await page.setViewportSize({ width, height });
    }
  }
  await saveLargeTextScreenshot(page, `${name}-large-text`);
}
