// Steps on the Activities tab that browser tests and screenshot scenes share.
import { readFile } from 'node:fs/promises';

const SWIPE_STEP_COUNT = 8;
const SWIPE_STEP_PX = 20;
const SWIPE_HOLD_MS = 150;

export async function openManualForm(app) {
  await app.openTab('Activities');
  await app.tapButton('Add activity');
  await app.tapButton(/^Add manually/);
}

/** Opens the detail screen of the first row whose label matches `rowName`. */
export async function openActivity(app, rowName) {
  await app.openTab('Activities');
  await app.getByLabel(rowName).first().tap();
}

export async function openEditForm(app, rowName) {
  await openActivity(app, rowName);
  await app.tapButton('More actions');
  await app.tapButton('Edit');
}

/** Drags a finger from the centre of `locator` to the left. */
export async function swipeLeft(page, locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= SWIPE_STEP_COUNT; stepIndex += 1) {
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width / 2 - stepIndex * SWIPE_STEP_PX, y: y + height / 2 }],
    });
  }
  // Chromium treats a release in motion as a fling, and suppresses the tap that follows it.
  await page.waitForTimeout(SWIPE_HOLD_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Taps Share and resolves `{ fileName, bytes }` of the file that the share sheet's stand-in received. */
export async function shareCardImage(app, page) {
  const [download] = await Promise.all([page.waitForEvent('download'), app.tapButton('Share')]);
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}
